import { z } from "zod";
import { currencySchema, idSchema, timeMsSchema } from "../api/schemas";
import { addressDraftSchema, addressSchema } from "./address";
import { cartItemsSchema, orderLineSchema } from "./cart";
import { amountMinorSchema } from "./money";

export const STOCK_RESERVATION_MINUTES = 15;

const DECLINE_REASONS = [
    "cardDeclined",
    "insufficientFunds",
    "expiredCard",
    "incorrectCvc",
    "incorrectNumber",
    "authenticationFailed",
    "processingError",
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const orderSchema = z.object({
    id: idSchema,
    /** What the buyer and the operator call the order. */
    number: z.int(),
    status: z.enum(["created", "paid", "failed", "shipped", "refunded"]),
    /** Why the order failed. On a refunded order, `soldOut` marks a payment that found no stock. */
    failureReason: z.enum([...DECLINE_REASONS, "abandoned", "replaced", "expired", "soldOut"]).nullable(),
    /** `due` lasts until the processor has accepted the refund. */
    refundStatus: z.enum(["due", "pending", "succeeded", "failed"]).nullable(),
    /** The order holds its stock and can be paid, also after a decline. */
    isOpen: z.boolean(),
    /** The processor reports a payment whose webhook has not arrived yet. */
    isConfirming: z.boolean(),
    lines: z.array(orderLineSchema),
    currency: currencySchema,
    shippingMinor: amountMinorSchema,
    totalMinor: amountMinorSchema,
    address: addressDraftSchema,
    carrier: z.string().nullable(),
    trackingNumber: z.string().nullable(),
    trackingUrl: z.string().nullable(),
    createdAtMs: timeMsSchema,
});
export type Order = z.infer<typeof orderSchema>;
export type OrderFailureReason = NonNullable<Order["failureReason"]>;

/** `currency` and `totalMinor` are what the buyer saw. The server refuses the order unless it computes the same. */
export const orderRequestSchema = orderSchema
    .pick({ id: true, currency: true, totalMinor: true })
    .extend({ items: cartItemsSchema, address: addressSchema });
export type OrderRequest = z.infer<typeof orderRequestSchema>;

/** What the card sheet needs to take one order's payment. */
export const paymentSessionSchema = z.object({ clientSecret: z.string(), publishableKey: z.string() });
export type PaymentSession = z.infer<typeof paymentSessionSchema>;

export function isOrderUnpaid({ status }: Pick<Order, "status">): boolean {
    return status === "created" || status === "failed";
}
