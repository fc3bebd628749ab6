import {
    addressDraftSchema,
    isOrderUnpaid,
    orderRequestSchema,
    SECOND_MS,
    type Address,
    type CartQuote,
    type Order,
    type OrderRequest,
    type RouteOutput,
} from "@lapwing/core";
import { Mutex } from "async-mutex";
import { getRefusal } from "../api/ApiError";
import type { BaseServices } from "../createBaseServices";
import { addToQuantity } from "./Cart";
import type { ShopStore } from "./shopStore";

/** The server waits for the card processor during these requests. */
const REQUEST_OPTIONS = { timeoutMs: 45 * SECOND_MS };

type OpenedOrder = RouteOutput<"createOrder">;

function isCharged(order: Order): boolean {
    return order.isConfirming || !isOrderUnpaid(order);
}

/** Turns the cart into at most one charge, across double taps, lost responses and restarts. */
export class Checkout {
    private readonly mutex = new Mutex();
    private runningPayment: Promise<Order | null> | null = null;

    constructor(
        private readonly base: BaseServices,
        private readonly store: ShopStore,
    ) {}

    /** Skips a draft with an overlong field, which could not be read back. */
    async rememberAddress(draft: Address): Promise<void> {
        const address = addressDraftSchema.safeParse(draft).data;
        if (address) await this.store.update({ address });
    }

    /**
     * Orders `quote` and opens the card sheet. Concurrent calls share one payment. Returns null when the sheet has
     * closed and the server cannot be asked what happened. When it rejects, this call has charged nothing.
     */
    payQuote(quote: CartQuote, address: Address): Promise<Order | null> {
        // Read before waiting: a running sync may find this request charged, and `quote` must then not be bought again.
        const { pendingRequest } = this.store.getState();
        return (this.runningPayment ??= this.mutex
            .runExclusive(async () => this.collectPayment(await this.openOrder(quote, address, pendingRequest)))
            .finally(() => (this.runningPayment = null)));
    }

    /** Learns the outcome of a payment that was interrupted. */
    async syncPendingOrder(): Promise<void> {
        await this.mutex.runExclusive(() => this.resolvePendingOrder("checkOrderPayment"));
    }

    /** Releases the stock of an order that the athlete leaves unpaid. */
    async abandonPendingOrder(): Promise<void> {
        await this.mutex.runExclusive(() => this.resolvePendingOrder("abandonOrder"));
    }

    private async collectPayment({ order, paymentSession }: OpenedOrder): Promise<Order | null> {
        if (!paymentSession) return order;
        const sheetResult = await this.base.adapters.cardSheet.presentSheet(paymentSession);
        const checkedOrder = await this.resolvePendingOrder("checkOrderPayment").catch(() => null);
        if (sheetResult === "failed" && checkedOrder?.status === "created" && !checkedOrder.isConfirming) {
            throw new Error(`card sheet failed for orderId=${order.id}`);
        }
        return checkedOrder;
    }

    /** Reuses the pending order if it is for the same purchase. A new one starts only once that one is closed unpaid. */
    private async openOrder(
        quote: CartQuote,
        address: Address,
        pendingRequest: OrderRequest | null,
    ): Promise<OpenedOrder> {
        const buildRequest = (id: string): OrderRequest =>
            orderRequestSchema.parse({ ...quote, id, address, items: quote.lines });
        if (pendingRequest && JSON.stringify(pendingRequest) === JSON.stringify(buildRequest(pendingRequest.id))) {
            const checkout = await this.sendRequest(pendingRequest);
            if (checkout.order.isOpen || isCharged(checkout.order)) return checkout;
        } else {
            const order = await this.resolvePendingOrder("abandonOrder", pendingRequest?.id);
            if (order && isCharged(order)) return { order, paymentSession: null };
        }
        const request = buildRequest(this.base.adapters.system.createUuid());
        await this.store.update({ pendingRequest: request });
        return this.sendRequest(request);
    }

    private async sendRequest(body: OrderRequest): Promise<OpenedOrder> {
        const checkout = await this.base.api.call("createOrder", { body }, REQUEST_OPTIONS);
        await this.applyOrder(checkout.order);
        return checkout;
    }

    /** Returns null when no request is pending, or when it never became an order. */
    private async resolvePendingOrder(
        routeName: "checkOrderPayment" | "abandonOrder",
        id = this.store.getState().pendingRequest?.id,
    ): Promise<Order | null> {
        if (!id) return null;
        try {
            const order = await this.base.api.call(routeName, { params: { id } }, REQUEST_OPTIONS);
            await this.applyOrder(order);
            return order;
        } catch (error) {
            if (getRefusal(error)?.status !== 404) throw error;
            await this.store.update(({ pendingRequest }) =>
                pendingRequest?.id === id ? { pendingRequest: null } : {},
            );
            return null;
        }
    }

    private applyOrder(order: Order): Promise<void> {
        return this.store.update(({ lines, pendingRequest }) => {
            if (pendingRequest?.id !== order.id) return {};
            if (!isCharged(order)) return order.isOpen ? {} : { pendingRequest: null };
            return {
                pendingRequest: null,
                placedOrderId: order.id,
                lines: order.lines.reduce((rest, line) => addToQuantity(rest, line.variantId, -line.quantity), lines),
            };
        });
    }
}
