import { z } from "zod";
import { defineContracts } from "../api/contract";
import {
    createPageSchema,
    createTextSchema,
    currencySchema,
    emptySchema,
    idParamsSchema,
    idSchema,
    pageQuerySchema,
} from "../api/schemas";
import { addressDraftSchema } from "./address";
import { cartItemsSchema, cartQuoteSchema } from "./cart";
import { amountMinorSchema } from "./money";
import { orderRequestSchema, orderSchema, paymentSessionSchema } from "./order";

export const MAX_PRODUCT_SEARCH_LENGTH = 60;
const MAX_CATEGORY_LENGTH = 40;

/** The athlete's currency. Prices come in it where the shop sells in it, and in the base currency otherwise. */
const currencyQuerySchema = z.object({ currency: currencySchema });

const productSummarySchema = z.object({
    id: idSchema,
    name: z.string(),
    category: z.string(),
    imageKey: z.string(),
    priceMinor: amountMinorSchema,
    currency: currencySchema,
    isInStock: z.boolean(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

const productSchema = productSummarySchema.extend({
    description: z.string(),
    imageKeys: z.array(z.string()),
    /** `availableQuantity` is capped at `MAX_LINE_QUANTITY`. */
    variants: z.array(z.object({ id: idSchema, size: z.string(), availableQuantity: z.int() })),
});
export type Product = z.infer<typeof productSchema>;
export type ProductVariant = Product["variants"][number];

const shopContactSchema = z.object({ contactEmail: z.string(), postalAddress: z.string() });
export type ShopContact = z.infer<typeof shopContactSchema>;

const destinationSchema = addressDraftSchema.pick({ countryCode: true, postalCode: true });
export type ShippingDestination = z.infer<typeof destinationSchema>;

export const shopContracts = defineContracts({
    getStorefront: {
        method: "get",
        path: "/shop",
        summary: "Read the categories and the advertised product",
        query: currencyQuerySchema,
        response: z.object({ categories: z.array(z.string()), advertisedProduct: productSummarySchema.nullable() }),
    },
    listProducts: {
        method: "get",
        path: "/products",
        summary: "List or search the products",
        query: currencyQuerySchema.extend({
            ...pageQuerySchema.shape,
            category: createTextSchema(1, MAX_CATEGORY_LENGTH).optional(),
            search: createTextSchema(0, MAX_PRODUCT_SEARCH_LENGTH).optional(),
        }),
        response: createPageSchema(productSummarySchema),
    },
    getProduct: {
        method: "get",
        path: "/products/:id",
        summary: "Read a product with its sizes and stock",
        params: idParamsSchema,
        query: currencyQuerySchema,
        response: productSchema,
    },
    quoteCart: {
        method: "post",
        path: "/cart/quote",
        summary: "Price a cart. With a destination, add shipping or refuse one that cannot be served",
        body: currencyQuerySchema.extend({ items: cartItemsSchema, destination: destinationSchema.optional() }),
        response: cartQuoteSchema,
    },
    createOrder: {
        method: "post",
        path: "/orders",
        summary: "Reserve stock and start a payment, once per id. The session is null when the order cannot be paid",
        body: orderRequestSchema,
        response: z.object({ order: orderSchema, paymentSession: paymentSessionSchema.nullable() }),
    },
    listOrders: {
        method: "get",
        path: "/orders",
        summary: "List the own orders, newest first",
        query: pageQuerySchema,
        response: createPageSchema(orderSchema),
    },
    getOrder: {
        method: "get",
        path: "/orders/:id",
        summary: "Read an own order and the shop's contact address",
        params: idParamsSchema,
        response: orderSchema.extend({ shop: shopContactSchema }),
    },
    checkOrderPayment: {
        method: "post",
        path: "/orders/:id/check-payment",
        summary: "Ask the card processor about an open order. It never marks the order paid",
        params: idParamsSchema,
        response: orderSchema,
    },
    abandonOrder: {
        method: "post",
        path: "/orders/:id/abandon",
        summary: "Cancel an open order's payment and release its stock. A paid order is unaffected",
        params: idParamsSchema,
        response: orderSchema,
    },
    cancelOrder: {
        method: "post",
        path: "/orders/:id/cancel",
        summary: "Cancel an order that has not shipped, and refund it if it was paid",
        params: idParamsSchema,
        response: orderSchema,
    },
    receivePaymentWebhook: {
        method: "post",
        path: "/webhooks/stripe",
        summary: "Receive an event that the card processor signed",
        isPublic: true,
        response: emptySchema,
    },
});
