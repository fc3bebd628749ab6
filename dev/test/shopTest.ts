import { MINUTE_MS, STOCK_RESERVATION_MINUTES } from "@lapwing/core";
import { sql } from "kysely";
import type { DevBackend } from "../server/startDevBackend";
import { insertProduct, type TestProduct } from "../server/testShop";
import { test as backendTest } from "./backendTest";

function createShopInspector({ database, mailer, clock, runPeriodicTasks }: DevBackend) {
    const runSql = async (script: string) => (await sql.raw<Record<string, unknown>>(script).execute(database)).rows;
    return {
        runSql,
        getOrder: (id: string) =>
            database.selectFrom("orders").selectAll().where("id", "=", id).executeTakeFirstOrThrow(),
        /** Sums over every variant. */
        getStock: async () =>
            (
                await runSql(`SELECT (SELECT sum(stock) FROM product_variants) AS stock,
                    (SELECT coalesce(sum(quantity), 0) FROM stock_reservations) AS reserved`)
            )[0],
        listProblems: async () =>
            (await runSql("SELECT problem FROM orders_needing_attention")).map((row) => row.problem),
        /** Returns each order mail's subject after the order number. */
        listMails: () => mailer.messages.flatMap(({ subject }) => /order \d+ (.*)/.exec(subject)?.[1] ?? []),
        async expireReservations() {
            clock.advanceTime(STOCK_RESERVATION_MINUTES * MINUTE_MS);
            await runPeriodicTasks();
        },
    };
}

type Fixtures = { product: TestProduct; stripe: DevBackend["stripe"]; shop: ReturnType<typeof createShopInspector> };

/** A backend test whose `product` has 5 units at EUR 25, with shipping at EUR 5. */
export const test = backendTest.extend<Fixtures>({
    product: async ({ backend }, provide) => provide(await insertProduct(backend, { name: "Tempo Tee" })),
    stripe: ({ backend }, provide) => provide(backend.stripe),
    shop: ({ backend }, provide) => provide(createShopInspector(backend)),
});
