import {
    computeTotalMinor,
    getCountryName,
    type CartItem,
    type CartQuote,
    type ShippingDestination,
} from "@lapwing/core";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { selectShopCurrency, type Shopper } from "./catalogue.repository";
import { createConflictError, createShopClosedError } from "./shopErrors";
import { getVariantIds, selectAvailableQuantity } from "./stock.repository";

type QuoteRequest = Shopper & { items: CartItem[]; destination?: ShippingDestination };

/** @throws HttpError 409 when the processor or the shop does not serve the destination. */
async function getShippingMinor(
    database: Database,
    { countryCode, postalCode }: ShippingDestination,
    currency: string,
): Promise<number> {
    const isUnserved = sql<boolean>`EXISTS (SELECT FROM unserved_destinations
        WHERE country_code = ${countryCode} AND starts_with(${postalCode}, postal_prefix))`;
    const rates = await database
        .selectFrom("shippingRates")
        .select(["currency", "priceMinor", isUnserved.as("isUnserved")])
        .where("countryCode", "=", countryCode)
        .execute();
    const countryName = getCountryName(countryCode);
    if (rates[0]?.isUnserved) {
        throw createConflictError(
            "destination_unserved",
            "destination is in unserved_destinations",
            `Sorry, we can't take card payments for this destination (${countryName}).`,
        );
    }
    const rate = rates.find((candidate) => candidate.currency === currency);
    if (rate) return rate.priceMinor;
    throw createConflictError(
        "destination_unshipped",
        `destination has no shipping rate in currency=${currency}`,
        rates[0]
            ? `Orders to ${countryName} can't be paid in ${currency}. Change your currency to ${rates[0].currency} in Settings.`
            : `Sorry, we don't deliver to ${countryName} yet.`,
    );
}

/** Computes every price and total. Creating an order calls it too, so the two cannot disagree. */
export async function quoteCart(database: Database, request: QuoteRequest): Promise<CartQuote> {
    const { userId, items, destination } = request;
    const { currency } = await database
        .selectNoFrom(selectShopCurrency(request.currency).as("currency"))
        .executeTakeFirstOrThrow();
    if (!currency) throw createShopClosedError("shop_settings is empty");

    const shippingMinor = destination ? await getShippingMinor(database, destination, currency) : 0;
    const variants = await database
        .selectFrom("productVariants")
        .innerJoin("products", "products.id", "productVariants.productId")
        .innerJoin("productPrices", "productPrices.productId", "products.id")
        .select(["productVariants.id as variantId", "products.id as productId", "name", "size"])
        .select(["priceMinor as unitPriceMinor", sql<string>`image_keys[1]`.as("imageKey")])
        .select(selectAvailableQuantity(userId).as("availableQuantity"))
        .where("productVariants.id", "in", getVariantIds(items))
        .where("isListed", "=", true)
        .where("currency", "=", currency)
        .execute();
    const lines = items.flatMap(({ variantId, quantity }) =>
        variants.filter((variant) => variant.variantId === variantId).map((variant) => ({ ...variant, quantity })),
    );
    return { currency, lines, shippingMinor, totalMinor: computeTotalMinor(lines, shippingMinor) };
}
