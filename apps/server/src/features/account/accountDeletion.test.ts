import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { DAY_MS, MINUTE_MS, routeContracts, type RouteName } from "@lapwing/core";
import { seedDemoData } from "@lapwing/dev/server/demo/seedDemoData";
import { signInAthlete, type TestAthlete } from "@lapwing/dev/server/testClient";
import { uploadLandscape } from "@lapwing/dev/server/testPhotos";
import { buyProducts, insertProduct } from "@lapwing/dev/server/testShop";
import { connectTestSocket, startDuel } from "@lapwing/dev/server/testSocket";
import { TOWN_CENTER } from "@lapwing/dev/shared/demoTown";
import { DEMO_ATHLETE_NAMES } from "@lapwing/dev/shared/testLogins";
import { test } from "@lapwing/dev/test/backendTest";
import { sql } from "kysely";
import { expect, vi } from "vitest";
import type { Database } from "../../database/connection";

/** Every other table must cascade from `users`. Add a table here only if no row of it belongs to an account. */
const UNOWNED_TABLES = [
    // Written by the operator.
    "events",
    "product_categories",
    "product_prices",
    "product_variants",
    "products",
    "shipping_rates",
    "shop_currencies",
    "shop_settings",
    "unserved_destinations",
    "way_sections",
    // Written by libraries.
    "kysely_migration",
    "kysely_migration_lock",
    "rate_limits",
    "socket_io_attachments",
    // Counts of athletes, without their ids.
    "xp_buckets",
    // Keyed by an address that may have no account. The deletion removes the athlete's row.
    "sign_in_codes",
];
const CONTACT = { id: randomUUID(), name: "Mum", phone: "+4915123456789" };

async function listTableNames(database: Database) {
    const { rows } = await sql<{ name: string }>`
        SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`.execute(database);
    return rows.map(({ name }) => name);
}

/** Returns the tables in which any column of any row contains one of `texts`. */
async function findTablesContaining(database: Database, texts: string[]) {
    const tableNames: string[] = [];
    for (const name of await listTableNames(database)) {
        const { rows } = await sql`
            SELECT FROM ${sql.table(name)} AS record
            WHERE record::text ILIKE ANY (${texts.map((text) => `%${text}%`)}) LIMIT 1`.execute(database);
        if (rows.length > 0) tableNames.push(name);
    }
    return tableNames;
}

/** Returns the GET routes that mention `athlete` to `viewer`, for any of `ids`. */
async function findRoutesShowing(viewer: TestAthlete, athlete: TestAthlete, ids: string[]) {
    const query = { ...TOWN_CENTER, period: "allTime", name: athlete.displayName };
    const routeNames = new Set<string>();
    for (const [name, { method, path }] of Object.entries(routeContracts)) {
        if (method !== "get") continue;
        for (const id of path.includes(":id") ? ids : [""]) {
            const { body } = await viewer.send(name as RouteName, { params: { id }, query });
            if (JSON.stringify(body).match(`${athlete.id}|${athlete.displayName}`)) routeNames.add(name);
        }
    }
    return [...routeNames];
}

function startLiveShare(athlete: TestAthlete, id = randomUUID()) {
    const position = { ...TOWN_CENTER, accuracyM: 5, ageMs: 0 };
    return athlete.call("startLiveShare", { body: { id, stopKey: randomUUID(), position } });
}

test("every table cascades from users through indexed, required columns, or is listed as unowned", async ({
    backend,
}) => {
    const { rows } = await sql<{ name: string }>`
        WITH RECURSIVE owned_tables (id) AS (
            SELECT 'users'::regclass::oid
            UNION
            SELECT conrelid FROM pg_constraint
                JOIN owned_tables ON confrelid = id AND confdeltype = 'c'
                JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1] AND attnotnull
                JOIN pg_index ON indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
        )
        SELECT id::regclass::text AS name FROM owned_tables`.execute(backend.database);
    const expectedNames = [...rows.map(({ name }) => name), ...UNOWNED_TABLES];
    expect((await listTableNames(backend.database)).sort()).toEqual(expectedNames.sort());
});

test("deletion revokes every token, socket and live link at once", async ({ ana, backend }) => {
    const secondSession = await signInAthlete(backend, "Ana");
    const { socket } = await connectTestSocket(backend.apiUrl, secondSession);
    const { url } = await startLiveShare(ana);
    const readLivePage = async () => (await fetch(url)).text();
    expect(await readLivePage()).toContain(String(TOWN_CENTER.lng));

    await ana.call("deleteAccount", {});
    for (const session of [ana, secondSession]) {
        expect((await session.send("getProfile", {})).status).toBe(401);
        expect((await session.send("refreshAccessToken", { body: session })).status).toBe(401);
    }
    expect(await readLivePage()).not.toContain(String(TOWN_CENTER.lng));
    await expect.poll(() => socket.connected).toBe(false);

    const newAccount = await signInAthlete(backend, "Ana");
    await backend.runPeriodicTasks();
    expect((await newAccount.call("getProfile", {})).id).not.toBe(ana.id);
});

test(
    "a deleted athlete is in no response, and after the purge in no table or file",
    { timeout: 5 * MINUTE_MS },
    async ({ backend }) => {
        const { database, apiUrl, context } = backend;
        await seedDemoData(backend);
        const [demoName, ...otherNames] = DEMO_ATHLETE_NAMES;
        const ana = await signInAthlete(backend, demoName);
        const others = await Promise.all(otherNames.map((name) => signInAthlete(backend, name)));
        const ben = others[0]!;
        const shareId = randomUUID();
        await ana.call("replaceContacts", { body: { contacts: [CONTACT] } });
        await startLiveShare(ana, shareId);
        await ana.call("textLiveLink", { params: { id: shareId }, body: { phones: [CONTACT.phone] } });
        await ana.call("setAvatar", { body: { photoKey: await uploadLandscape(ana) } });
        await ana.call("requestSignInCode", { body: ana });
        await startDuel(await connectTestSocket(apiUrl, ana), await connectTestSocket(apiUrl, ben));
        const { rows } = await sql<{ id: string }>`
        SELECT id FROM users UNION SELECT id FROM posts UNION SELECT id FROM segments
        UNION SELECT id FROM events UNION SELECT id FROM duels`.execute(database);
        const ids = rows.map(({ id }) => id);
        const personalTexts = [ana.id, ana.email, ana.displayName, CONTACT.phone];
        const listFiles = async () => (await readdir(context.mediaDirectory.path, { recursive: true })).join();
        expect((await findRoutesShowing(ben, ana, ids)).length).toBeGreaterThan(8);
        expect((await findTablesContaining(database, personalTexts)).length).toBeGreaterThan(20);
        expect(await listFiles()).toContain(ana.id);

        await ana.call("deleteAccount", {});
        expect(await findRoutesShowing(ben, ana, ids)).toEqual([]);

        await backend.runPeriodicTasks();
        expect(await findTablesContaining(database, personalTexts)).toEqual([]);
        expect(await listFiles()).not.toContain(ana.id);
        const { items: posts } = await ben.call("listPosts", { query: {} });
        expect(posts.find(({ author }) => author.id === ben.id)).toMatchObject({ likeCount: 2 });

        for (const athlete of others) await athlete.call("deleteAccount", {});
        await backend.runPeriodicTasks();
        expect(UNOWNED_TABLES).toEqual(expect.arrayContaining(await findTablesContaining(database, [""])));
    },
);

test("the purge waits for the refund of an unshipped order, for at most 21 days", async ({ ana, ben, backend }) => {
    const { database, stripe, clock, context } = backend;
    const logError = vi.spyOn(context.logger, "error").mockReturnValue();
    const listUsersAfterPurge = async () => {
        await backend.runPeriodicTasks();
        await stripe.webhooks.waitUntilIdle();
        await backend.runPeriodicTasks();
        return database.selectFrom("users").select("id").execute();
    };
    const product = await insertProduct(backend);
    for (const athlete of [ana, ben]) await buyProducts(backend, athlete, [product]);

    await ana.call("deleteAccount", {});
    expect(await listUsersAfterPurge()).toEqual([{ id: ben.id }]);
    expect([...stripe.account.refunds.values()]).toMatchObject([{ amount: 3000 }]);

    stripe.faults.isFailing = true;
    await ben.call("deleteAccount", {});
    clock.advanceTime(20 * DAY_MS);
    expect(await listUsersAfterPurge()).toEqual([{ id: ben.id }]);
    clock.advanceTime(DAY_MS);
    expect(await listUsersAfterPurge()).toEqual([]);
    expect(logError).toHaveBeenCalledWith(
        { orders: [expect.objectContaining({ refundStatus: "due" })] },
        expect.any(String),
    );
});
