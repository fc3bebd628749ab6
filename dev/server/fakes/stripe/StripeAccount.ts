import { randomBytes } from "node:crypto";
import { TEST_CARDS, type TestCard } from "../../../shared/testCards";

/** Stripe's minimum is about USD 0.50. The fake does not convert currencies. */
const MIN_AMOUNT = 50;
const UNKNOWN_CARD_ERROR = { code: "incorrect_number", message: "Your card number is incorrect." };
const AUTHENTICATION_ERROR = {
    code: "payment_intent_authentication_failure",
    message: "We are unable to authenticate your payment method.",
};

export type IntentParams = { amount: number; currency: string; metadata: Record<string, string> };

export type FakeIntent = IntentParams & {
    id: string;
    object: "payment_intent";
    client_secret: string;
    status: "requires_payment_method" | "requires_action" | "succeeded" | "canceled";
    amount_received: number;
    last_payment_error: NonNullable<TestCard["error"]> | null;
};

export type FakeRefund = {
    id: string;
    object: "refund";
    payment_intent: string;
    amount: number;
    status: "succeeded" | "failed";
};

export class StripeRequestError extends Error {
    constructor(
        readonly code: string,
        message: string,
        readonly status = 400,
    ) {
        super(message);
    }
}

export function createStripeId(prefix: string): string {
    return `${prefix}_${randomBytes(12).toString("hex")}`;
}

/** The payment intents and refunds of one account, and the rules by which they change. */
export class StripeAccount {
    readonly intents = new Map<string, FakeIntent>();
    readonly refunds: FakeRefund[] = [];
    private readonly unrefundableIntentIds = new Set<string>();

    constructor(private readonly emitEvent: (type: string, object: FakeIntent | FakeRefund) => void) {}

    createIntent(params: IntentParams, id = createStripeId("pi")): FakeIntent {
        if (params.amount < MIN_AMOUNT) {
            throw new StripeRequestError("amount_too_small", `amount=${params.amount} is below ${MIN_AMOUNT}`);
        }
        const intent: FakeIntent = {
            ...params,
            id,
            object: "payment_intent",
            client_secret: createStripeId(`${id}_secret`),
            status: "requires_payment_method",
            amount_received: 0,
            last_payment_error: null,
        };
        this.intents.set(id, intent);
        return intent;
    }

    /** Takes an intent's id or its client secret. */
    getIntent(reference: string): FakeIntent {
        const id = reference.replace(/_secret_.*/, "");
        const intent = this.intents.get(id);
        if (!intent) throw new StripeRequestError("resource_missing", `no payment_intent has id=${id}`, 404);
        return intent;
    }

    listCharges(): FakeIntent[] {
        return [...this.intents.values()].filter((intent) => intent.status === "succeeded");
    }

    cancelIntent(id: string): FakeIntent {
        return this.changeIntent(id, "canceled", { status: "canceled" });
    }

    /** Does what the card sheet does when the buyer submits a card. */
    confirmIntent(clientSecret: string, cardNumber: string = TEST_CARDS.approved.number): FakeIntent {
        const card = Object.values<TestCard>(TEST_CARDS).find(({ number }) => number === cardNumber.replace(/\D/g, ""));
        const error = card ? card.error : UNKNOWN_CARD_ERROR;
        if (error) return this.declineIntent(clientSecret, error);
        if (card === TEST_CARDS.threeDSecure) {
            return this.changeIntent(clientSecret, "requires_action", { status: "requires_action" });
        }
        if (card === TEST_CARDS.refundFails) this.unrefundableIntentIds.add(this.getIntent(clientSecret).id);
        return this.chargeIntent(clientSecret);
    }

    /** Ends the bank's 3-D Secure challenge. */
    authenticateIntent(clientSecret: string, isApproved: boolean): FakeIntent {
        return isApproved ? this.chargeIntent(clientSecret) : this.declineIntent(clientSecret, AUTHENTICATION_ERROR);
    }

    listRefunds(intentId: string): FakeRefund[] {
        return this.refunds.filter((refund) => refund.payment_intent === intentId);
    }

    /** Without `amount`, it refunds whatever remains. */
    createRefund(intentId: string, amount?: number): FakeRefund {
        const remainingAmount = this.listRefunds(intentId)
            .filter(({ status }) => status !== "failed")
            .reduce((remainder, refund) => remainder - refund.amount, this.getIntent(intentId).amount_received);
        if (remainingAmount === 0) {
            throw new StripeRequestError("charge_already_refunded", `payment_intent=${intentId} has nothing to refund`);
        }
        const refund: FakeRefund = {
            id: createStripeId("re"),
            object: "refund",
            payment_intent: intentId,
            amount: amount ?? remainingAmount,
            status: "succeeded",
        };
        this.emitEvent("refund.created", refund);
        const failedRefund = this.unrefundableIntentIds.has(intentId) && ({ ...refund, status: "failed" } as const);
        if (failedRefund) this.emitEvent("refund.failed", failedRefund);
        this.refunds.push(failedRefund || refund);
        return refund;
    }

    private chargeIntent(reference: string): FakeIntent {
        const { amount } = this.getIntent(reference);
        return this.changeIntent(reference, "succeeded", { status: "succeeded", amount_received: amount });
    }

    private declineIntent(reference: string, error: FakeIntent["last_payment_error"]): FakeIntent {
        const changes = { status: "requires_payment_method", last_payment_error: error } as const;
        return this.changeIntent(reference, "payment_failed", changes);
    }

    private changeIntent(reference: string, eventName: string, changes: Partial<FakeIntent>): FakeIntent {
        const intent = this.getIntent(reference);
        if (intent.status === "succeeded" || intent.status === "canceled") {
            throw new StripeRequestError("payment_intent_unexpected_state", `status=${intent.status} is terminal`);
        }
        Object.assign(intent, { last_payment_error: null }, changes);
        this.emitEvent(`payment_intent.${eventName}`, intent);
        return intent;
    }
}
