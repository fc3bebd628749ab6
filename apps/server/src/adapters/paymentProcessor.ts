import type { IncomingHttpHeaders } from "node:http";
import type { DeclineReason, Order, PaymentSession } from "@lapwing/core";

/** A decline leaves a payment `payable`. A `charged` one has succeeded, or is past the point of cancellation. */
export type Payment = { paymentRef: string } & (
    | { state: "payable"; session: PaymentSession; declineReason: DeclineReason | null }
    | { state: "charged" | "canceled" }
);

export type Refund = { refundRef: string; amountMinor: number; state: "pending" | "succeeded" | "failed" };

type EventSubject = { paymentRef: string; orderId?: string };
export type PaymentSucceededEvent = EventSubject & { type: "succeeded"; amountMinor: number; currency: string };
export type PaymentEvent =
    | PaymentSucceededEvent
    | (EventSubject & { type: "declined"; declineReason: DeclineReason })
    | (EventSubject & { type: "refundChanged"; refund: Refund });

export class WebhookSignatureError extends Error {}
export class AmountOutOfRangeError extends Error {}

/** Every method is idempotent. */
export type PaymentProcessor = {
    /** @throws AmountOutOfRangeError when the total is below or above what a card can be charged. */
    createPayment(order: Pick<Order, "id" | "number" | "totalMinor" | "currency" | "address">): Promise<Payment>;
    getPayment(paymentRef: string): Promise<Payment>;
    /** Returns a `charged` payment when it is too late to cancel. */
    cancelPayment(paymentRef: string): Promise<Payment>;
    /** Refunds whatever has not been refunded yet, and returns the refunds that do so. */
    refundPayment(paymentRef: string): Promise<Refund[]>;
    /** Returns null for an event that the shop does not use. @throws WebhookSignatureError. */
    parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): PaymentEvent | null;
};
