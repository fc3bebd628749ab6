import type { PaymentProcessor } from "@lapwing/server/adapters/paymentProcessor";
import { createStripeProcessor } from "@lapwing/server/adapters/stripeProcessor";

export const FAKE_STRIPE_KEYS = { secretKey: "sk_test_dev", publishableKey: "pk_test_dev", webhookSecret: "whsec_dev" };

/** Returns the production adapter, with Stripe's SDK pointed at the fake. */
export function connectToFakeStripe(stripeUrl: string): PaymentProcessor {
    const { hostname, port } = new URL(stripeUrl);
    return createStripeProcessor(FAKE_STRIPE_KEYS, { host: hostname, port, protocol: "http" });
}
