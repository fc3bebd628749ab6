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

type QuoteTerms = {
    /** Null until the operator has set up the shop. */
    currency: string | null;
    isUnserved: boolean;
    rates: { currency: string; priceMinor: number }[];
};

function getQuoteTerms(database: Database, { currency, destination }: QuoteRequest): Promise<QuoteTerms> {
    const { countryCode = "", postalCode = "" } = destination ?? {};
    return database
        .selectNoFrom([
            selectShopCurrency(currency).as("currency"),
            sql<boolean>`EXISTS (SELECT FROM unserved_destinations
                WHERE country_code = ${countryCode} AND starts_with(${postalCode}, postal_prefix))`.as("isUnserved"),
            sql<QuoteTerms["rates"]>`ARRAY(SELECT json_build_object('currency', currency, 'priceMinor', price_minor)
                FROM shipping_rates WHERE country_code = ${countryCode})`.as("rates"),
        ])
        .executeTakeFirstOrThrow();
}

/** @throws HttpError 409 when the processor or the shop does not serve the destination. */
function getShippingMinor({ currency, isUnserved, rates }: QuoteTerms, { countryCode }: ShippingDestination): number {
    const countryName = getCountryName(countryCode);
    if (isUnserved && rates[0]) {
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
    const terms = await getQuoteTerms(database, request);
    const { currency } = terms;
    if (!currency) throw createShopClosedError("shop_settings is empty");

    const shippingMinor = destination ? getShippingMinor(terms, destination) : 0;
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
