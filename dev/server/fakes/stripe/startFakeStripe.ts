import { Server } from "node:http";
import type { PaymentProcessor } from "@lapwing/server/adapters/paymentProcessor";
import { Router } from "express";
import { z } from "zod";
import { closeHttpServer, listenOnPort } from "../../listen";
import { createStripeApi, type StripeFaults } from "./createStripeApi";
import { StripeAccount } from "./StripeAccount";
import { connectToFakeStripe } from "./stripeKeys";
import { WebhookSender } from "./WebhookSender";

export type FakeStripe = {
    url: string;
    processor: PaymentProcessor;
    account: StripeAccount;
    webhooks: WebhookSender;
    faults: StripeFaults;
    /** Serves the fake card sheet and the dev panel. */
    controlRouter: Router;
    close(): Promise<void>;
};

const sheetRequestSchema = z.object({
    clientSecret: z.string(),
    cardNumber: z.string().optional(),
    isAuthenticated: z.boolean().optional(),
});

function createControlRouter(account: StripeAccount, webhooks: WebhookSender): Router {
    const router = Router();
    router.get("/hold", (_request, response) => response.json(webhooks.isHolding));
    router.post("/hold", async (request, response) => {
        webhooks.isHolding = z.object({ isHolding: z.boolean() }).parse(request.body).isHolding;
        await webhooks.deliverHeldEvents();
        response.json(webhooks.isHolding);
    });
    return router.post("/sheet", (request, response) => {
        const { clientSecret, cardNumber, isAuthenticated } = sheetRequestSchema.parse(request.body);
        const intent = account.getIntent(clientSecret);
        if (intent.status.startsWith("requires_")) {
            if (cardNumber !== undefined) account.confirmIntent(clientSecret, cardNumber);
            if (isAuthenticated !== undefined) account.authenticateIntent(clientSecret, isAuthenticated);
        }
        response.json(intent);
    });
}

/** Starts a stand-in that speaks Stripe's HTTP API and posts signed webhooks to `apiUrl`. */
export async function startFakeStripe(apiUrl: string): Promise<FakeStripe> {
    const webhooks = new WebhookSender(apiUrl);
    const account = new StripeAccount((type, object) => webhooks.emitEvent({ type, object: structuredClone(object) }));
    const faults: StripeFaults = { isFailing: false };
    const httpServer = new Server(createStripeApi(account, faults));
    const url = await listenOnPort(httpServer);
    return {
        url,
        account,
        webhooks,
        faults,
        processor: connectToFakeStripe(url),
        controlRouter: createControlRouter(account, webhooks),
        async close() {
            webhooks.isHolding = true;
            await webhooks.waitUntilIdle();
            await closeHttpServer(httpServer);
        },
    };
}
