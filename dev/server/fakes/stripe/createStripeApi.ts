import { isDeepStrictEqual } from "node:util";
import express, { type Express, type Request, type RequestHandler } from "express";
import { z } from "zod";
import { StripeRequestError, type StripeAccount } from "./StripeAccount";
import { FAKE_STRIPE_KEYS } from "./stripeKeys";

/** Faults that a test can inject. */
export type StripeFaults = {
    /** Answers 500 without acting. */
    isFailing: boolean;
    /** Runs after a request has taken effect. The response waits for it, and is lost when it rejects. */
    beforeResponse?(request: Request): Promise<unknown> | undefined;
};

type Reply = { status: number; body: object };

/** Stripe refuses unknown parameters. The fake also insists on those that some countries' accounts require. */
const intentParamsSchema = z.strictObject({
    amount: z.coerce.number().int(),
    currency: z.string().regex(/^[a-z]{3}$/),
    allowed_payment_method_types: z.tuple([z.literal("card")]),
    description: z.string().min(1),
    shipping: z.strictObject({ name: z.string().min(1), address: z.record(z.string(), z.string().min(1)) }),
    metadata: z.record(z.string(), z.string()).default({}),
});
const refundParamsSchema = z.object({ payment_intent: z.string() });

function createErrorReply(status: number, type: string, message: string, code?: string): Reply {
    return { status, body: { error: { type, message, code } } };
}

/** The part of Stripe's HTTP API that the server's adapter calls. */
export function createStripeApi(account: StripeAccount, faults: StripeFaults): Express {
    const repliesByKey = new Map<string, { params: unknown; reply: Reply }>();

    function runAction(action: () => object): Reply {
        if (faults.isFailing) return createErrorReply(500, "api_error", "fake Stripe has isFailing=true");
        try {
            return { status: 200, body: structuredClone(action()) };
        } catch (error) {
            const { status = 400, code = undefined } = error instanceof StripeRequestError ? error : {};
            return createErrorReply(status, "invalid_request_error", String(error), code);
        }
    }

    /** An idempotency key replays its first reply, even a 500, and refuses other parameters. */
    function getReply(request: Request, action: () => object): Reply {
        if (request.get("Authorization") !== `Bearer ${FAKE_STRIPE_KEYS.secretKey}`) {
            return createErrorReply(401, "invalid_request_error", "API key is invalid");
        }
        const key = request.get("Idempotency-Key");
        if (!key) return runAction(action);
        const params = [request.path, request.body];
        const entry = repliesByKey.get(key) ?? { params, reply: runAction(action) };
        repliesByKey.set(key, entry);
        return isDeepStrictEqual(entry.params, params)
            ? entry.reply
            : createErrorReply(400, "idempotency_error", `key=${key} was used with other parameters`);
    }

    function createHandler(action: (request: Request) => object): RequestHandler {
        return async (request, response) => {
            const { status, body } = getReply(request, () => action(request));
            try {
                await faults.beforeResponse?.(request);
                response.status(status).json(body);
            } catch {
                response.destroy();
            }
        };
    }

    const routes: ["get" | "post", string, (request: Request) => object][] = [
        ["post", "/v1/payment_intents", ({ body }) => account.createIntent(intentParamsSchema.parse(body))],
        ["get", "/v1/payment_intents/:id", ({ params }) => account.getIntent(String(params.id))],
        ["post", "/v1/payment_intents/:id/cancel", ({ params }) => account.cancelIntent(String(params.id))],
        ["post", "/v1/refunds", ({ body }) => account.createRefund(refundParamsSchema.parse(body).payment_intent)],
        [
            "get",
            "/v1/refunds",
            ({ query }) => ({
                object: "list",
                has_more: false,
                data: account.listRefunds(refundParamsSchema.parse(query).payment_intent),
            }),
        ],
    ];
    const app = express().use(express.urlencoded({ extended: true }));
    for (const [method, path, action] of routes) app[method](path, createHandler(action));
    return app;
}
