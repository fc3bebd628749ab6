import {
    foldText,
    idSchema,
    type Page,
    type Product,
    type ProductSummary,
    type RouteOutput,
    type ShopContact,
} from "@lapwing/core";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { Database } from "../../database/connection";
import { escapeLikePattern } from "../../database/escapeLikePattern";
import type { Tables } from "../../database/tables";
import { createNotFoundError } from "../../http/HttpError";
import { buildPage, PAGE_QUERY_LIMIT, parseCursor } from "../../http/pagination";
import { selectAvailableQuantity } from "./stock.repository";

/** `currency` is the athlete's own, which the shop may not sell in. */
export type Shopper = { userId: string; currency: string };
type ProductFilter = { category?: string; search?: string; cursor?: string };

const positionCursorSchema = z.tuple([z.int32(), idSchema]);

/** `preferredCurrency` where the shop sells in it, otherwise the base currency. Null until the shop is set up. */
export function selectShopCurrency(preferredCurrency: string): RawBuilder<string> {
    return sql`(SELECT coalesce(currency, base_currency)
        FROM shop_settings LEFT JOIN shop_currencies ON currency = ${preferredCurrency} WHERE is_singleton LIMIT 1)`;
}

function selectProducts(
    database: Database,
    { userId, currency }: Shopper,
): SelectQueryBuilder<Tables, "products" | "productPrices", ProductSummary> {
    return database
        .selectFrom("products")
        .innerJoin("productPrices", "productId", "id")
        .select(["id", "name", "category", "priceMinor", "currency"])
        .select([sql<string>`image_keys[1]`.as("imageKey"), selectIsInStock(userId).as("isInStock")])
        .where("isListed", "=", sql.lit(true))
        .where("currency", "=", selectShopCurrency(currency));
}

/** An aggregate and not EXISTS, which the planner may answer by hashing every variant of the catalogue. */
function selectIsInStock(userId: string): RawBuilder<boolean> {
    return sql`(SELECT count(*) > 0 FROM product_variants
        WHERE product_id = products.id AND ${selectAvailableQuantity(userId)} > 0)`;
}

export async function listProducts(
    database: Database,
    { category, search = "", cursor, ...shopper }: Shopper & ProductFilter,
): Promise<Page<ProductSummary>> {
    const sortKey = parseCursor(cursor, positionCursorSchema);
    let query = selectProducts(database, shopper).select("position").orderBy("position").orderBy("id");
    if (sortKey) query = query.where(sql<boolean>`(position, id) > (${sql.join(sortKey)})`);
    if (category) query = query.where("category", "=", category);
    for (const word of foldText(search).split(" ").filter(Boolean)) {
        query = query.where("searchText", "like", `%${escapeLikePattern(word)}%`);
    }
    return buildPage(await query.limit(PAGE_QUERY_LIMIT).execute(), ({ position, id }) => [position, id]);
}

/** @throws HttpError 404 unless the product is listed and priced. */
export async function getProduct(database: Database, shopper: Shopper, productId: string): Promise<Product> {
    const product = await selectProducts(database, shopper)
        .select(["description", "imageKeys"])
        .where("id", "=", productId)
        .executeTakeFirstOrThrow(() => createNotFoundError("product", productId));
    const variants = await database
        .selectFrom("productVariants")
        .select(["id", "size", selectAvailableQuantity(shopper.userId).as("availableQuantity")])
        .where("productId", "=", productId)
        .orderBy("position")
        .execute();
    return { ...product, variants };
}

export async function getStorefront(database: Database, shopper: Shopper): Promise<RouteOutput<"getStorefront">> {
    const categories = await database
        .selectFrom("productCategories")
        .select("name")
        .where(
            sql<boolean>`(SELECT true FROM products
                WHERE category = product_categories.name AND is_listed ORDER BY position, id LIMIT 1)`,
        )
        .orderBy("position")
        .execute();
    const advertisedProduct = await selectProducts(database, shopper)
        .where(selectIsInStock(shopper.userId))
        .orderBy("isAdvertised", "desc")
        .orderBy("position")
        .limit(1)
        .executeTakeFirst();
    return { categories: categories.map(({ name }) => name), advertisedProduct: advertisedProduct ?? null };
}

export function getShopContact(database: Database): Promise<ShopContact> {
    return database.selectFrom("shopSettings").select(["contactEmail", "postalAddress"]).executeTakeFirstOrThrow();
}
