import { promisify } from "node:util";
import type { Order, shopContracts } from "@lapwing/core";
import express, { type Request, type Response } from "express";
import { WebhookSignatureError, type PaymentEvent } from "../../adapters/paymentProcessor";
import type { ServerContext } from "../../context";
import { HttpError } from "../../http/HttpError";
import type { RouteHandlers } from "../../http/routeHandlers";
import { getProduct, getShopContact, getStorefront, listProducts } from "./catalogue.repository";
import { createOrder } from "./checkout.service";
import { checkOrderPayment, closeOrder } from "./openOrders.service";
import { convertOrderRow, getOwnOrder, listOrders } from "./orders.repository";
import { cancelOrder } from "./orderSettlement.service";
import { handlePaymentEvent } from "./paymentEvents.service";
import { quoteCart } from "./quote.service";
import { createConflictError, requireProcessor } from "./shopErrors";

const MAX_WEBHOOK_BYTES = 256_000;
const readRawBody = promisify(express.raw({ type: () => true, limit: MAX_WEBHOOK_BYTES }));

/** @throws HttpError 400 unless the processor signed the exact bytes of the body, recently. */
async function readPaymentEvent(
    context: ServerContext,
    request: Request,
    response: Response,
): Promise<PaymentEvent | null> {
    await readRawBody(request, response);
    try {
        return requireProcessor(context).parseWebhook(request.body ?? Buffer.alloc(0), request.headers);
    } catch (error) {
        if (!(error instanceof WebhookSignatureError)) throw error;
        throw new HttpError(error.message, {
            status: 400,
            code: "invalid_signature",
            userMessage: "Invalid signature.",
        });
    }
}

function assertCanceled({ id, status, isOpen }: Order): void {
    if (status !== "shipped" && !isOpen) return;
    throw createConflictError(
        isOpen ? "payment_in_progress" : "already_shipped",
        `orderId=${id} cannot be canceled with status=${status} isOpen=${isOpen}`,
        isOpen
            ? "We're still confirming your payment. You can cancel as soon as that's done."
            : "This order has already shipped. Please contact the shop to return it.",
    );
}

export function createShopRoutes(context: ServerContext): RouteHandlers<typeof shopContracts> {
    const { database } = context;
    return {
        getStorefront: ({ userId, query }) => getStorefront(database, { ...query, userId }),
        listProducts: ({ userId, query }) => listProducts(database, { ...query, userId }),
        getProduct: ({ userId, query, params }) => getProduct(database, { ...query, userId }, params.id),
        quoteCart({ userId, body }) {
            if (body.destination) requireProcessor(context);
            return quoteCart(database, { ...body, userId });
        },
        async createOrder({ userId, body }) {
            const { order, paymentSession } = await createOrder(context, userId, body);
            return { order: convertOrderRow(order), paymentSession };
        },
        listOrders: ({ userId, query }) => listOrders(database, userId, query.cursor),
        getOrder: async ({ userId, params }) => ({
            ...convertOrderRow(await getOwnOrder(database, userId, params.id)),
            shop: await getShopContact(database),
        }),
        checkOrderPayment: async ({ userId, params }) =>
            convertOrderRow(await checkOrderPayment(context, await getOwnOrder(database, userId, params.id))),
        abandonOrder: async ({ userId, params }) =>
            convertOrderRow(await closeOrder(context, await getOwnOrder(database, userId, params.id), "abandoned")),
        async cancelOrder({ userId, params }) {
            await cancelOrder(context, await getOwnOrder(database, userId, params.id));
            const order = convertOrderRow(await getOwnOrder(database, userId, params.id));
            assertCanceled(order);
            return order;
        },
        async receivePaymentWebhook({ request, response }) {
            const event = await readPaymentEvent(context, request, response);
            if (event) await handlePaymentEvent(context, event);
            return {};
        },
    };
}
