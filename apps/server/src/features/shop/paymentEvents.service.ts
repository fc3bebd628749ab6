import { isOrderUnpaid } from "@lapwing/core";
import type { PaymentEvent, PaymentSucceededEvent } from "../../adapters/paymentProcessor";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { changeOrder, type OrderChanges, type OrderRow } from "./orders.repository";
import { runOrderEffects } from "./orderSettlement.service";
import { recordRefunds } from "./refunds.service";
import { decrementStock } from "./stock.repository";

/** An event can precede the response that creates its payment. The order id in its signed metadata identifies it then. */
function isOwnPayment(order: OrderRow, { paymentRef }: PaymentEvent): boolean {
    return order.paymentRef ? order.paymentRef === paymentRef : order.reservedUntil !== null;
}

async function applySuccess(
    transaction: Database,
    order: OrderRow,
    event: PaymentSucceededEvent,
    nowMs: number,
): Promise<OrderChanges> {
    if (!isOwnPayment(order, event) || event.amountMinor !== order.totalMinor || event.currency !== order.currency) {
        return { hasPaymentMismatch: true };
    }
    if (!isOrderUnpaid(order)) return null;
    const payment = { paymentRef: event.paymentRef, paidAt: new Date(nowMs), reservedUntil: null };
    return (await decrementStock(transaction, order))
        ? { ...payment, status: "paid", failureReason: null }
        : { ...payment, status: "refunded", failureReason: "soldOut", refundStatus: "due" };
}

/** Events arrive duplicated, under new ids and in any order, so each is judged against the order's current state. */
export async function handlePaymentEvent(context: ServerContext, event: PaymentEvent): Promise<void> {
    const { database, clock } = context;
    const subject = await database
        .selectFrom("orders")
        .select("id")
        .where(event.orderId ? "id" : "paymentRef", "=", event.orderId ?? event.paymentRef)
        .executeTakeFirst();
    if (!subject) {
        context.logger.warn({ type: event.type, paymentRef: event.paymentRef }, "payment event matches no order");
        return;
    }
    const changedOrder = await changeOrder(database, subject.id, (order, transaction) => {
        if (event.type === "succeeded") return applySuccess(transaction, order, event, clock.now());
        if (event.type === "refundChanged") return recordRefunds(transaction, order, [event.refund]);
        const isDeclinable = order.reservedUntil && !order.isConfirming && isOwnPayment(order, event);
        return isDeclinable ? { status: "failed", failureReason: event.declineReason } : null;
    });
    await runOrderEffects(context, changedOrder);
}
