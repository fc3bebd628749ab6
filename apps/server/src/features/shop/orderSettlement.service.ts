import { sql } from "kysely";
import type { ServerContext } from "../../context";
import { closeOrder } from "./openOrders.service";
import { sendOrderMails } from "./orderMails.service";
import { changeOrder, selectOrders, type OrderRow } from "./orders.repository";
import { markRefunded, submitDueRefund } from "./refunds.service";

/** Submits the order's due refund and sends its queued mail. It never rejects: a periodic task retries both. */
export async function runOrderEffects(context: ServerContext, order: OrderRow): Promise<void> {
    try {
        await submitDueRefund(context, order);
        await sendOrderMails(context, order.id);
    } catch (error) {
        context.logger.warn({ error, orderNumber: order.number }, "refund or mail failed and will be retried");
    }
}

/** Closes an open order and refunds a paid one. One that has shipped or awaits its webhook is left as it is. */
export async function cancelOrder(context: ServerContext, knownOrder: OrderRow): Promise<void> {
    await closeOrder(context, knownOrder, "abandoned");
    const canceledOrder = await changeOrder(context.database, knownOrder.id, (order, transaction) =>
        order.status === "paid" ? markRefunded(transaction, order, "due") : null,
    );
    await runOrderEffects(context, canceledOrder);
}

/** Cancels the open order and refunds paid, unshipped ones. Returns true once no money is outstanding. Idempotent. */
export async function settleOrdersForDeletion(context: ServerContext, userId: string): Promise<boolean> {
    const unsettledOrders = selectOrders(context.database)
        .where("userId", "=", userId)
        .where(sql<boolean>`(reserved_until IS NOT NULL OR status = 'paid' OR refund_status <> 'succeeded')`);
    for (const order of await unsettledOrders.execute()) {
        await cancelOrder(context, order).catch((error: unknown) =>
            context.logger.warn({ error, orderNumber: order.number }, "order is not settled yet"),
        );
    }
    return (await unsettledOrders.execute()).length === 0;
}
