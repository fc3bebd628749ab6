import { isDeepStrictEqual } from "node:util";
import {
    getCartItems,
    MINUTE_MS,
    STOCK_RESERVATION_MINUTES,
    type CartQuote,
    type OrderRequest,
    type PaymentSession,
} from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { createNotFoundError } from "../../http/HttpError";
import { lockUser } from "../profile/users.repository";
import { closeOrder, closeOrderWithoutPayment, recordPayment } from "./openOrders.service";
import { selectOrders, type OrderRow } from "./orders.repository";
import { quoteCart } from "./quote.service";
import { convertProcessorError, createConflictError, requireProcessor } from "./shopErrors";
import { lockVariants } from "./stock.repository";

type Checkout = { order: OrderRow; paymentSession: PaymentSession | null };

function assertQuoteMatches(quote: CartQuote, { items, currency, totalMinor }: OrderRequest): void {
    for (const { variantId, quantity } of items) {
        const { availableQuantity = 0, name = "An item" } =
            quote.lines.find((line) => line.variantId === variantId) ?? {};
        if (quantity <= availableQuantity) continue;
        throw createConflictError(
            "out_of_stock",
            `quantity=${quantity} exceeds availableQuantity=${availableQuantity} for variantId=${variantId}`,
            `${name} ${availableQuantity ? `is down to ${availableQuantity} in stock` : "has just sold out"}. You haven't been charged.`,
        );
    }
    if (quote.currency === currency && quote.totalMinor === totalMinor) return;
    throw createConflictError(
        "total_changed",
        `totalMinor=${totalMinor} ${currency} differs from quoted totalMinor=${quote.totalMinor} ${quote.currency}`,
        "The total has changed, so you haven't been charged. Please check it before you pay.",
    );
}

function assertRequestMatches({ id, currency, totalMinor, lines, address }: OrderRow, request: OrderRequest): void {
    if (isDeepStrictEqual(request, { id, currency, totalMinor, address, items: getCartItems(lines) })) return;
    throw createConflictError(
        "order_id_reused",
        `orderId=${id} exists with other items, address or total`,
        "This order was placed with other details. Please check out again.",
    );
}

async function insertOrder(
    transaction: Database,
    userId: string,
    request: OrderRequest,
    nowMs: number,
): Promise<OrderRow> {
    const { id, items, address, currency, totalMinor } = request;
    await lockVariants(transaction, items);
    const quote = await quoteCart(transaction, { userId, currency, items, destination: address });
    assertQuoteMatches(quote, request);
    const order = await transaction
        .insertInto("orders")
        .values({
            id,
            userId,
            currency,
            totalMinor,
            shippingMinor: quote.shippingMinor,
            lines: JSON.stringify(quote.lines.map(({ availableQuantity, ...line }) => line)),
            address: JSON.stringify(address),
            createdAt: new Date(nowMs),
            reservedUntil: new Date(nowMs + STOCK_RESERVATION_MINUTES * MINUTE_MS),
        })
        .onConflict((conflict) => conflict.column("id").doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(() => createNotFoundError("order", id));
    await transaction
        .insertInto("stockReservations")
        .values(items.map((item) => ({ ...item, orderId: id })))
        .execute();
    return order;
}

/** Returns the requested order, inserting it if needed, or else the buyer's open order that prevents the insert. */
function findOrInsertOrder(
    { database, clock }: ServerContext,
    userId: string,
    request: OrderRequest,
): Promise<OrderRow> {
    return database.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        const ownOrders = selectOrders(transaction).where("userId", "=", userId);
        const orders = await ownOrders
            .where("id", "=", request.id)
            .unionAll(ownOrders.where("reservedUntil", "is not", null))
            .execute();
        const existingOrder = orders.find(({ id }) => id === request.id) ?? orders[0];
        return existingOrder ?? insertOrder(transaction, userId, request, clock.now());
    });
}

async function reserveOrder(context: ServerContext, userId: string, request: OrderRequest): Promise<OrderRow> {
    let order = await findOrInsertOrder(context, userId, request);
    if (order.id !== request.id) {
        await closeOrder(context, order, "replaced");
        order = await findOrInsertOrder(context, userId, request);
    }
    if (order.id === request.id) return order;
    throw createConflictError(
        "payment_in_progress",
        `open orderId=${order.id} cannot be replaced`,
        "We're still confirming your last payment. Please try again in a moment.",
    );
}

async function startPayment(context: ServerContext, openOrder: OrderRow): Promise<Checkout> {
    const processor = requireProcessor(context);
    const payment = openOrder.paymentRef
        ? await processor.getPayment(openOrder.paymentRef)
        : await processor.createPayment(openOrder).catch(async (error: unknown) => {
              // The idempotency key would replay this failure, so the next try needs a new order.
              await closeOrderWithoutPayment(context, openOrder.id, "processingError");
              throw convertProcessorError(error);
          });
    const order = await recordPayment(context, openOrder.id, payment);
    return { order, paymentSession: order.reservedUntil && payment.state === "payable" ? payment.session : null };
}

/** Idempotent by `request.id`. The reservation commits before the processor is called, so the call holds no lock. */
export async function createOrder(context: ServerContext, userId: string, request: OrderRequest): Promise<Checkout> {
    requireProcessor(context);
    await context.rateLimiter.enforceLimit("ordersPerAthlete", userId);
    const order = await reserveOrder(context, userId, request);
    assertRequestMatches(order, request);
    if (order.reservedUntil && order.reservedUntil.getTime() > context.clock.now()) return startPayment(context, order);
    return { order: await closeOrder(context, order, "expired"), paymentSession: null };
}
