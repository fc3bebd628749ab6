import type { Order, Page } from "@lapwing/core";
import type { Selectable, SelectQueryBuilder, Updateable } from "kysely";
import { z } from "zod";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import { createNotFoundError } from "../../http/HttpError";
import { buildPage, PAGE_QUERY_LIMIT, parseCursor } from "../../http/pagination";

export type OrderRow = Selectable<Tables["orders"]>;
/** Null leaves the order as it is. */
export type OrderChanges = Updateable<Tables["orders"]> | null;

export function convertOrderRow(row: OrderRow): Order {
    return { ...row, isOpen: row.reservedUntil !== null, createdAtMs: row.createdAt.getTime() };
}

export function selectOrders(database: Database): SelectQueryBuilder<Tables, "orders", OrderRow> {
    return database.selectFrom("orders").selectAll("orders");
}

/** @throws HttpError 404 unless `userId` placed the order. */
export function getOwnOrder(database: Database, userId: string, orderId: string): Promise<OrderRow> {
    return selectOrders(database)
        .where("id", "=", orderId)
        .where("userId", "=", userId)
        .executeTakeFirstOrThrow(() => createNotFoundError("order", orderId));
}

export async function listOrders(database: Database, userId: string, cursor?: string): Promise<Page<Order>> {
    const lastNumber = parseCursor(cursor, z.int32());
    let query = selectOrders(database).where("userId", "=", userId).orderBy("number", "desc").limit(PAGE_QUERY_LIMIT);
    if (lastNumber !== undefined) query = query.where("number", "<", lastNumber);
    return buildPage((await query.execute()).map(convertOrderRow), (order) => order.number);
}

/** Changes an order under its row lock. `computeChanges` must use only `transaction`, and never the network. */
export function changeOrder(
    database: Database,
    orderId: string,
    computeChanges: (order: OrderRow, transaction: Database) => OrderChanges | Promise<OrderChanges>,
): Promise<OrderRow> {
    return database.transaction().execute(async (transaction) => {
        const order = await selectOrders(transaction)
            .where("id", "=", orderId)
            .forUpdate()
            .executeTakeFirstOrThrow(() => createNotFoundError("order", orderId));
        const changes = await computeChanges(order, transaction);
        if (!changes) return order;
        return transaction
            .updateTable("orders")
            .set(changes)
            .where("id", "=", orderId)
            .returningAll()
            .executeTakeFirstOrThrow();
    });
}
