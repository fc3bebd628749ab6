import { MAX_LINE_QUANTITY, type CartItem } from "@lapwing/core";
import { sql, type Expression, type RawBuilder } from "kysely";
import type { Database } from "../../database/connection";

/** The stock of the `product_variants` row in scope, less what orders other than `ownOrderId` have reserved. */
function selectUnreservedStock(ownOrderId: string | Expression<string>): RawBuilder<number> {
    return sql`(product_variants.stock - (
        SELECT coalesce(sum(quantity), 0) FROM stock_reservations
        WHERE variant_id = product_variants.id AND order_id IS DISTINCT FROM ${ownOrderId}))`;
}

/** How many units of the `product_variants` row in scope `userId` can order. A new order replaces their open one. */
export function selectAvailableQuantity(userId: string): RawBuilder<number> {
    const openOrderId = sql<string>`(SELECT id FROM orders WHERE user_id = ${userId} AND reserved_until IS NOT NULL)`;
    return sql`greatest(0, least(${sql.lit(MAX_LINE_QUANTITY)}, ${selectUnreservedStock(openOrderId)}))`;
}

export function getVariantIds(items: CartItem[]): string[] {
    return items.map((item) => item.variantId);
}

/**
 * Locks in id order, so that carts with the same variants in another order cannot deadlock. Read reservations in a
 * later statement: this one's snapshot predates the transactions that it waited for.
 */
export async function lockVariants(transaction: Database, items: CartItem[]): Promise<void> {
    await transaction
        .selectFrom("productVariants")
        .select("id")
        .where("id", "in", getVariantIds(items))
        .orderBy("id")
        .forNoKeyUpdate()
        .execute();
}

async function addToStock(transaction: Database, items: CartItem[], sign: 1 | -1): Promise<void> {
    const changes = items.map((item) => sign * item.quantity);
    await sql`
        UPDATE product_variants SET stock = stock + item.change
        FROM unnest(${getVariantIds(items)}::uuid[], ${changes}::integer[]) AS item (variant_id, change)
        WHERE id = item.variant_id`.execute(transaction);
}

/** Returns false, and changes nothing, when a line lacks stock. An order without a reservation yields to those with one. */
export async function decrementStock(
    transaction: Database,
    { id, lines, reservedUntil }: { id: string; lines: CartItem[]; reservedUntil: Date | null },
): Promise<boolean> {
    await lockVariants(transaction, lines);
    const variants = await transaction
        .selectFrom("productVariants")
        .select(["id", (reservedUntil ? sql<number>`stock` : selectUnreservedStock(id)).as("usableStock")])
        .where("id", "in", getVariantIds(lines))
        .execute();
    const hasStock = lines.every((line) =>
        variants.some((variant) => variant.id === line.variantId && variant.usableStock >= line.quantity),
    );
    if (hasStock) await addToStock(transaction, lines, -1);
    return hasStock;
}

export async function restoreStock(transaction: Database, lines: CartItem[]): Promise<void> {
    await lockVariants(transaction, lines);
    await addToStock(transaction, lines, 1);
}
