import type { OrderFailureReason } from "@lapwing/core";
import type { Payment } from "../../adapters/paymentProcessor";
import type { ServerContext } from "../../context";
import { changeOrder, type OrderChanges, type OrderRow } from "./orders.repository";
import { requireProcessor } from "./shopErrors";

/** An order that a decline has already failed keeps that reason, which tells the buyer more. */
function getClosingChanges(order: OrderRow, reason: OrderFailureReason): OrderChanges {
    return { status: "failed", failureReason: order.failureReason ?? reason, reservedUntil: null };
}

/** Stores what the processor answered about an open order's payment. Only a webhook marks the order paid. */
export function recordPayment(
    { database }: ServerContext,
    orderId: string,
    payment: Payment,
    cancellationReason: OrderFailureReason = "abandoned",
): Promise<OrderRow> {
    return changeOrder(database, orderId, (order) => {
        if (!order.reservedUntil) return null;
        if (payment.state === "canceled") return getClosingChanges(order, cancellationReason);
        const failureReason = payment.state === "payable" && payment.declineReason;
        return {
            paymentRef: payment.paymentRef,
            isConfirming: payment.state === "charged",
            ...(failureReason && { status: "failed", failureReason }),
        };
    });
}

export async function checkOrderPayment(context: ServerContext, order: OrderRow): Promise<OrderRow> {
    if (!order.reservedUntil || !order.paymentRef) return order;
    return recordPayment(context, order.id, await requireProcessor(context).getPayment(order.paymentRef));
}

/** Closes the order unless it has a payment. Without a stored one, no client secret has left the server. */
export function closeOrderWithoutPayment(
    { database }: ServerContext,
    orderId: string,
    reason: OrderFailureReason,
): Promise<OrderRow> {
    return changeOrder(database, orderId, (order) => (order.paymentRef ? null : getClosingChanges(order, reason)));
}

/** Cancels the payment, and only then releases the stock. A charged order stays open until its webhook arrives. */
export async function closeOrder(
    context: ServerContext,
    knownOrder: OrderRow,
    reason: OrderFailureReason,
): Promise<OrderRow> {
    const order = knownOrder.paymentRef ? knownOrder : await closeOrderWithoutPayment(context, knownOrder.id, reason);
    if (!order.reservedUntil || !order.paymentRef) return order;
    return recordPayment(context, order.id, await requireProcessor(context).cancelPayment(order.paymentRef), reason);
}
