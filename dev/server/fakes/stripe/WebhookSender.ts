import { routeContracts, SECOND_MS } from "@lapwing/core";
import Stripe from "stripe";
import { createStripeId } from "./StripeAccount";
import { FAKE_STRIPE_KEYS } from "./stripeKeys";

const RETRY_DELAY_MS = 5 * SECOND_MS;

export type FakeEvent = { type: string; object: object };
type SignatureOptions = { secret?: string; timestamp?: number };

/** Signs events with the real time and posts them to the API. */
export class WebhookSender {
    /** While it is set, new events collect in `heldEvents` for a test to deliver. */
    isHolding = false;
    readonly heldEvents: FakeEvent[] = [];
    private readonly deliveries = new Set<Promise<void>>();

    constructor(public apiUrl: string) {}

    /** Delivers in the background, and again until the API accepts the event. */
    emitEvent(event: FakeEvent): void {
        if (this.isHolding) return void this.heldEvents.push(event);
        const delivery = this.deliverEvent(event)
            .catch(() => null)
            .then((status) => {
                this.deliveries.delete(delivery);
                if (status !== 200) setTimeout(() => this.emitEvent(event), RETRY_DELAY_MS).unref();
            });
        this.deliveries.add(delivery);
    }

    /** Posts `event` once, under a new event id, and returns the response's status. */
    async deliverEvent({ type, object }: FakeEvent, signatureOptions?: SignatureOptions): Promise<number> {
        const payload = JSON.stringify({ id: createStripeId("evt"), object: "event", type, data: { object } }, null, 2);
        const signature = Stripe.webhooks.generateTestHeaderString({
            payload,
            secret: FAKE_STRIPE_KEYS.webhookSecret,
            ...signatureOptions,
        });
        const response = await fetch(this.apiUrl + routeContracts.receivePaymentWebhook.path, {
            method: "POST",
            headers: { "Content-Type": "application/json; charset=utf-8", "Stripe-Signature": signature },
            body: payload,
        });
        await response.arrayBuffer();
        return response.status;
    }

    async deliverHeldEvents(): Promise<void> {
        for (const event of this.heldEvents.splice(0)) await this.deliverEvent(event);
    }

    async waitUntilIdle(): Promise<void> {
        while (this.deliveries.size > 0) await Promise.all(this.deliveries);
    }
}
