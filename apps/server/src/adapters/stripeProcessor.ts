import { idSchema, SECOND_MS, type Address, type DeclineReason } from "@lapwing/core";
import Stripe from "stripe";
import {
    AmountOutOfRangeError,
    WebhookSignatureError,
    type Payment,
    type PaymentEvent,
    type PaymentProcessor,
    type Refund,
} from "./paymentProcessor";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Any other code, such as `stolen_card`, is told to the buyer as a plain decline. */
const DECLINE_REASON_BY_CODE: Record<string, DeclineReason> = {
    insufficient_funds: "insufficientFunds",
    expired_card: "expiredCard",
    incorrect_cvc: "incorrectCvc",
    invalid_cvc: "incorrectCvc",
    incorrect_number: "incorrectNumber",
    invalid_number: "incorrectNumber",
    authentication_required: "authenticationFailed",
    payment_intent_authentication_failure: "authenticationFailed",
    processing_error: "processingError",
};

type StripeKeys = { secretKey: string; publishableKey: string; webhookSecret: string };

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
    return error instanceof Stripe.errors.StripeError && codes.includes(error.code ?? "");
}

function getDeclineReason({ last_payment_error: error }: Stripe.PaymentIntent): DeclineReason | null {
    return error && (DECLINE_REASON_BY_CODE[error.decline_code ?? error.code ?? ""] ?? "cardDeclined");
}

function convertRefund({ id, amount, status }: Stripe.Refund): Refund {
    const refund = { refundRef: id, amountMinor: amount };
    if (status === "failed" || status === "canceled") return { ...refund, state: "failed" };
    return { ...refund, state: status === "succeeded" ? status : "pending" };
}

function convertEvent({ type, data }: Stripe.Event): PaymentEvent | null {
    switch (type) {
        case "payment_intent.succeeded":
        case "payment_intent.payment_failed": {
            const { id, metadata, amount_received: amountMinor, currency } = data.object;
            const subject = { paymentRef: id, orderId: idSchema.safeParse(metadata.order_id).data };
            return type === "payment_intent.succeeded"
                ? { ...subject, type: "succeeded", amountMinor, currency: currency.toUpperCase() }
                : { ...subject, type: "declined", declineReason: getDeclineReason(data.object) ?? "cardDeclined" };
        }
        case "refund.created":
        case "refund.updated":
        case "refund.failed": {
            const paymentRef = data.object.payment_intent;
            if (typeof paymentRef !== "string") return null;
            return { type: "refundChanged", paymentRef, refund: convertRefund(data.object) };
        }
        default:
            return null;
    }
}

/** Stripe reads an empty string as a request to unset a field, so empty fields are omitted. */
function convertAddress(address: Address): Stripe.PaymentIntentCreateParams["shipping"] {
    return {
        name: address.name,
        address: {
            country: address.countryCode,
            line1: address.line1,
            line2: [address.line2, address.district].filter(Boolean).join(", ") || undefined,
            city: address.city || undefined,
            state: address.region || undefined,
            postal_code: address.postalCode || undefined,
        },
    };
}

export function createStripeProcessor(
    { secretKey, publishableKey, webhookSecret }: StripeKeys,
    clientConfig?: ConstructorParameters<typeof Stripe>[1],
): PaymentProcessor {
    const { v1: api, webhooks } = new Stripe(secretKey, {
        timeout: REQUEST_TIMEOUT_MS,
        maxNetworkRetries: 1,
        telemetry: false,
        ...clientConfig,
    });

    function convertIntent(intent: Stripe.PaymentIntent): Payment {
        const { id: paymentRef, status, client_secret: clientSecret } = intent;
        if (status === "canceled") return { paymentRef, state: "canceled" };
        if (status === "succeeded" || status === "processing") return { paymentRef, state: "charged" };
        if (!clientSecret) throw new Error(`paymentRef=${paymentRef} has no client secret`);
        const session = { clientSecret, publishableKey };
        return { paymentRef, state: "payable", session, declineReason: getDeclineReason(intent) };
    }

    function getPayment(paymentRef: string): Promise<Payment> {
        return api.paymentIntents.retrieve(paymentRef).then(convertIntent, (error: unknown) => {
            // After a change from test keys to live keys, an open order must not block its buyer forever.
            if (hasErrorCode(error, "resource_missing")) return { paymentRef, state: "canceled" };
            throw error;
        });
    }

    return {
        getPayment,
        createPayment: ({ id, number, totalMinor, currency, address }) =>
            api.paymentIntents
                .create(
                    {
                        amount: totalMinor,
                        currency: currency.toLowerCase(),
                        allowed_payment_method_types: ["card"],
                        description: `Lapwing order ${number}`,
                        shipping: convertAddress(address),
                        metadata: { order_id: id },
                    },
                    { idempotencyKey: `order-${number}-${id}` },
                )
                .then(convertIntent, (error: unknown) => {
                    if (!hasErrorCode(error, "amount_too_small", "amount_too_large")) throw error;
                    throw new AmountOutOfRangeError(
                        `totalMinor=${totalMinor} is out of range for currency=${currency}`,
                    );
                }),
        cancelPayment: (paymentRef) =>
            api.paymentIntents.cancel(paymentRef).then(convertIntent, (error: unknown) => {
                if (!hasErrorCode(error, "payment_intent_unexpected_state", "resource_missing")) throw error;
                return getPayment(paymentRef);
            }),
        async refundPayment(paymentRef) {
            // A fixed idempotency key would replay a 500 for 24 hours. Stripe refuses a second full refund anyway.
            try {
                return [convertRefund(await api.refunds.create({ payment_intent: paymentRef }))];
            } catch (error) {
                if (!hasErrorCode(error, "charge_already_refunded")) throw error;
                return (await api.refunds.list({ payment_intent: paymentRef, limit: 100 })).data.map(convertRefund);
            }
        },
        parseWebhook(rawBody, headers) {
            try {
                return convertEvent(webhooks.constructEvent(rawBody, headers["stripe-signature"] ?? "", webhookSecret));
            } catch (error) {
                if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
                throw new WebhookSignatureError("webhook signature is missing, wrong or stale");
            }
        },
    };
}
