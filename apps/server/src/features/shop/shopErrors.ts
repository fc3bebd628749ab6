import { AmountOutOfRangeError, type PaymentProcessor } from "../../adapters/paymentProcessor";
import type { ServerContext } from "../../context";
import { HttpError } from "../../http/HttpError";

/** Refuses a valid request that the state of the shop or of an order does not allow. */
export function createConflictError(code: string, message: string, userMessage: string): HttpError {
    return new HttpError(message, { status: 409, code, userMessage });
}

export function createShopClosedError(message: string): HttpError {
    return createConflictError("shop_closed", message, "The shop isn't taking orders at the moment.");
}

/** @throws HttpError 409 until the operator has set the processor's keys. */
export function requireProcessor({ paymentProcessor }: ServerContext): PaymentProcessor {
    if (!paymentProcessor) throw createShopClosedError("no payment processor is configured");
    return paymentProcessor;
}

export function convertProcessorError(error: unknown): unknown {
    if (!(error instanceof AmountOutOfRangeError)) return error;
    return createConflictError(
        "amount_out_of_range",
        error.message,
        "This total is too small or too large for a card payment. Please change your cart.",
    );
}
