import { randomUUID } from "node:crypto";
import { createEmptyAddress, type Address, type CartItem, type Order, type OrderRequest } from "@lapwing/core";
import type { DevBackend } from "./startDevBackend";
import type { TestAthlete } from "./testClient";

export const TEST_ADDRESS: Address = {
    ...createEmptyAddress("DE"),
    name: "Ana Ribeiro",
    line1: "Kiebitzweg 12",
    city: "Leipzig",
    postalCode: "04109",
};

/** Minor units by currency. */
export type Prices = Record<string, number>;

type ProductOptions = {
    name?: string;
    category?: string;
    description?: string;
    imageKeys?: string[];
    prices?: Prices;
    stockBySize?: Record<string, number>;
};

/** `variantId` is the first size's. With `quantity`, the product serves as a cart item. */
export type TestProduct = CartItem & { id: string; variantIds: string[] };

/** Opens the shop in the currencies of `rates`, the first as its base, and ships to `countryCodes`. Existing rows stay. */
export async function openShop({ database }: DevBackend, rates: Prices, countryCodes = ["DE"]): Promise<void> {
    const currencies = Object.keys(rates);
    const rateRows = countryCodes.flatMap((countryCode) =>
        Object.entries(rates).map(([currency, priceMinor]) => ({ countryCode, currency, priceMinor })),
    );
    await database
        .insertInto("shopCurrencies")
        .values(currencies.map((currency) => ({ currency })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await database
        .insertInto("shopSettings")
        .values({
            baseCurrency: currencies[0] ?? "",
            contactEmail: "shop@example.com",
            postalAddress: "Lapwing Gear, Am Auwald 4, 04105 Leipzig, Germany",
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await database
        .insertInto("shippingRates")
        .values(rateRows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** Inserts a product, by default 5 units at EUR 25. A shop that is not open yet ships to Germany for EUR 5. */
export async function insertProduct(backend: DevBackend, options: ProductOptions = {}): Promise<TestProduct> {
    const { database } = backend;
    const { category = "Clothing", prices = { EUR: 2500 }, stockBySize = { M: 5 }, ...details } = options;
    await openShop(backend, { EUR: 500 });
    await database
        .insertInto("productCategories")
        .values({ name: category })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    const { id: productId } = await database
        .insertInto("products")
        .values({ name: `Tee ${randomUUID()}`, description: "", imageKeys: ["products/tee.jpg"], category, ...details })
        .returning("id")
        .executeTakeFirstOrThrow();
    await database
        .insertInto("productPrices")
        .values(Object.entries(prices).map(([currency, priceMinor]) => ({ productId, currency, priceMinor })))
        .execute();
    const variants = Object.entries(stockBySize).map(([size, stock]) => ({ id: randomUUID(), productId, size, stock }));
    await database.insertInto("productVariants").values(variants).execute();
    const variantIds = variants.map(({ id }) => id);
    return { id: productId, variantIds, variantId: variantIds[0] ?? "", quantity: 1 };
}

/** Returns the request that the app would send for `items`, at today's total. */
export async function buildOrderRequest(
    athlete: TestAthlete,
    items: CartItem[],
    address = TEST_ADDRESS,
): Promise<OrderRequest> {
    const body = { currency: athlete.currency, items, destination: address };
    const { currency, totalMinor } = await athlete.call("quoteCart", { body });
    return { id: randomUUID(), currency, totalMinor, items, address };
}

/** Creates an order, and stops where the card sheet would open. */
export async function startOrder(
    athlete: TestAthlete,
    items: CartItem[],
): Promise<{ id: string; request: OrderRequest; clientSecret: string }> {
    const request = await buildOrderRequest(athlete, items);
    const { paymentSession } = await athlete.call("createOrder", { body: request });
    if (!paymentSession) throw new Error(`orderId=${request.id} has no payment session`);
    return { id: request.id, request, clientSecret: paymentSession.clientSecret };
}

/** Orders `items`, submits a card (by default an approved one), and returns the order after its webhook. */
export async function buyProducts(
    { stripe }: DevBackend,
    athlete: TestAthlete,
    items: CartItem[],
    cardNumber?: string,
): Promise<Order> {
    const { id, clientSecret } = await startOrder(athlete, items);
    stripe.account.confirmIntent(clientSecret, cardNumber);
    await stripe.webhooks.waitUntilIdle();
    return athlete.call("getOrder", { params: { id } });
}
