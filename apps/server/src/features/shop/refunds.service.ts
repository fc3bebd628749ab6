import type { Refund } from "../../adapters/paymentProcessor";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { changeOrder, type OrderChanges, type OrderRow } from "./orders.repository";
import { requireProcessor } from "./shopErrors";
import { restoreStock } from "./stock.repository";

/** Restores the stock of a paid order. The status leaves `paid` in the same transaction, so that happens once. */
export async function markRefunded(
    transaction: Database,
    order: OrderRow,
    refundStatus: NonNullable<OrderRow["refundStatus"]>,
): Promise<OrderChanges> {
    if (order.status === "refunded") return { refundStatus };
    if (order.status === "paid") await restoreStock(transaction, order.lines);
    return { status: "refunded", refundStatus, failureReason: null, reservedUntil: null };
}

/** Stores refunds, also those made in the processor's dashboard. Partial ones leave the order as it is. */
export async function recordRefunds(transaction: Database, order: OrderRow, refunds: Refund[]): Promise<OrderChanges> {
    const changedRefunds = await transaction
        .insertInto("orderRefunds")
        .values(refunds.map((refund) => ({ ...refund, orderId: order.id })))
        .onConflict((conflict) =>
            conflict
                .column("refundRef")
                .doUpdateSet(({ ref }) => ({ state: ref("excluded.state") }))
                .whereRef("excluded.state", ">", "orderRefunds.state"),
        )
        .returning("state")
        .execute();
    if (changedRefunds.length === 0) return null;

    const rows = await transaction.selectFrom("orderRefunds").selectAll().where("orderId", "=", order.id).execute();
    const sumAmounts = (state: Refund["state"]): number =>
        rows.reduce((sumMinor, row) => sumMinor + (row.state === state ? row.amountMinor : 0), 0);
    const unrefundedMinor = order.totalMinor - sumAmounts("succeeded");
    if (unrefundedMinor <= 0) return markRefunded(transaction, order, "succeeded");
    if (unrefundedMinor <= sumAmounts("pending")) return markRefunded(transaction, order, "pending");
    const hasFailed = unrefundedMinor <= sumAmounts("pending") + sumAmounts("failed");
    return hasFailed ? markRefunded(transaction, order, "failed") : null;
}

export async function submitDueRefund(
    context: ServerContext,
    { id, refundStatus, paymentRef }: OrderRow,
): Promise<void> {
    if (refundStatus !== "due" || !paymentRef) return;
    const refunds = await requireProcessor(context).refundPayment(paymentRef);
    await changeOrder(context.database, id, (order, transaction) => recordRefunds(transaction, order, refunds));
}
