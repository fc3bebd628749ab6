// TODO: implement.
import type { PaymentProcessor } from "./paymentProcessor";

export function createStripeProcessor(_keys: {
    secretKey: string;
    publishableKey: string;
    webhookSecret: string;
}): PaymentProcessor {
    return {};
}
