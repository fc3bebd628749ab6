import { SECOND_MS } from "@lapwing/core";
import type { PeriodicTask } from "../../context";
import { closeOrder } from "./openOrders.service";
import { selectOrders, type OrderRow } from "./orders.repository";
import { runOrderEffects } from "./orderSettlement.service";

const BATCH_SIZE = 5;
/** While the processor or the mail server stalls, the remaining orders wait for the next run. */
const RUN_TIMEOUT_MS = 30 * SECOND_MS;

async function processOrders(orders: OrderRow[], processOrder: (order: OrderRow) => Promise<unknown>): Promise<void> {
    const timeout = AbortSignal.timeout(RUN_TIMEOUT_MS);
    for (let index = 0; index < orders.length && !timeout.aborted; index += BATCH_SIZE) {
        await Promise.all(orders.slice(index, index + BATCH_SIZE).map(processOrder));
    }
}

export const shopTasks: Record<string, PeriodicTask> = {
    async closeExpiredOrders(context) {
        const orders = await selectOrders(context.database)
            .where("reservedUntil", "<=", new Date(context.clock.now()))
            .orderBy("isConfirming")
            .execute();
        await processOrders(orders, (order) =>
            closeOrder(context, order, "expired").catch((error: unknown) =>
                context.logger.warn({ error, orderNumber: order.number }, "expired order is not closed yet"),
            ),
        );
    },
    async runDueOrderEffects(context) {
        const { database, clock } = context;
        const dueMails = database
            .selectFrom("orderMails")
            .select("orderId")
            .where("retryAt", "<=", new Date(clock.now()));
        const orders = await selectOrders(database)
            .where("refundStatus", "=", "due")
            .union(selectOrders(database).where("id", "in", dueMails))
            .execute();
        await processOrders(orders, (order) => runOrderEffects(context, order));
    },
};
