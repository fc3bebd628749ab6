import { DAY_MS, MINUTE_MS, SECOND_MS } from "@lapwing/core";
import { forkServer } from "@lapwing/dev/server/forkServer";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import type { DevBackend } from "@lapwing/dev/server/startDevBackend";
import { buildUpload, createTestClient } from "@lapwing/dev/server/testClient";
import { buildOrderRequest, insertProduct } from "@lapwing/dev/server/testShop";
import { connectTestSocket, startDuel } from "@lapwing/dev/server/testSocket";
import { buildStraightPath, generateTrack } from "@lapwing/dev/shared/generateTrack";
import { test } from "@lapwing/dev/test/backendTest";
import { sql } from "kysely";
import pg from "pg";
import { describe, expect, onTestFinished, vi } from "vitest";

const retryUntilAccepted = <Result>(sendRequest: () => Promise<Result>) =>
    vi.waitFor(sendRequest, { timeout: MINUTE_MS, interval: 200 });

describe.for(["SIGKILL", "dropped connections"])("after %s inside a transaction", (fault) => {
    async function startFaultyServer(backend: DevBackend) {
        let server = await forkServer(backend);
        onTestFinished(() => server.kill());
        const { apiUrl } = server;

        /** Locks `tableName`, so that the fault strikes exactly when the request's transaction reaches it. */
        async function interruptAt(tableName: string, sendRequest: () => Promise<unknown>) {
            const client = new pg.Client(backend.context.databaseUrl);
            await client.connect();
            await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
            const request = sendRequest().catch(() => null);
            const waiters = "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))";
            await expect.poll(async () => (await client.query(waiters)).rowCount).toBeGreaterThan(0);
            if (fault === "SIGKILL") await server.kill();
            else
                await client.query(
                    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()",
                );
            await client.end();
            await request;
            if (fault === "SIGKILL") server = await forkServer(backend, new URL(apiUrl).port);
        }
        return { apiUrl, interruptAt, readReport: () => server.readReport() };
    }

    test("a repeated upload is stored and awarded once", async ({ backend, ana }) => {
        const { apiUrl, interruptAt } = await startFaultyServer(backend);
        const body = buildUpload(
            generateTrack({ path: buildStraightPath(3000), speedMps: 3, startTimeMs: Date.now() - DAY_MS }),
        );
        const sendUpload = () => createTestClient(apiUrl, ana.accessToken).call("createActivity", { body });
        await interruptAt("xp_totals", sendUpload);
        await retryUntilAccepted(sendUpload);
        await sendUpload();

        expect(await ana.call("getActivityTrack", { params: body })).toEqual(body);
        const { rows } = await sql<{
            xp: number;
        }>`SELECT sum((entry ->> 'xp')::int) AS xp FROM xp_ledger, jsonb_array_elements(entries) AS entry`.execute(
            backend.database,
        );
        expect(rows[0]!.xp).toBeGreaterThanOrEqual(30);
        expect((await ana.call("getProgress", {})).xp).toBe(rows[0]!.xp);
    });

    test("a checkout ends in one order, one charge, one decrement and one mail", async ({ backend, ana }) => {
        const { apiUrl, interruptAt, readReport } = await startFaultyServer(backend);
        const body = await buildOrderRequest(ana, [await insertProduct(backend)]);
        const sendOrder = () => createTestClient(apiUrl, ana.accessToken).call("createOrder", { body });
        await interruptAt("stock_reservations", sendOrder);
        const { paymentSession } = await retryUntilAccepted(sendOrder);
        // The fake processor repeats the interrupted webhook by itself.
        await interruptAt("order_mails", async () =>
            backend.stripe.account.confirmIntent(paymentSession!.clientSecret),
        );

        await expect
            .poll(() => backend.database.selectFrom("orders").select("status").execute())
            .toEqual([{ status: "paid" }]);
        expect((await sendOrder()).paymentSession).toBeNull();
        expect(await backend.database.selectFrom("productVariants").select("stock").execute()).toEqual([{ stock: 4 }]);
        expect(await backend.database.selectFrom("stockReservations").selectAll().execute()).toEqual([]);
        await expect.poll(readReport).toMatchObject({ sentMailCount: 1 });
    });

    test("a duel goes on and gets one winner", async ({ backend, ana, ben }) => {
        const { apiUrl, interruptAt } = await startFaultyServer(backend);
        await makeFriends(ana, ben);
        const { raceId } = await startDuel(await connectTestSocket(apiUrl, ana), await connectTestSocket(apiUrl, ben));
        const reportProgress = async () =>
            (await connectTestSocket(apiUrl, ana)).call("duel:progress", { raceId, distanceM: 3, t: Date.now() });
        const { startsAtMs } = await ana.call("getDuel", { params: { id: raceId } });
        await expect.poll(Date.now).toBeGreaterThan(startsAtMs! + SECOND_MS);
        await interruptAt("duels", reportProgress);
        await retryUntilAccepted(reportProgress);
        await retryUntilAccepted(async () => (await connectTestSocket(apiUrl, ben)).call("duel:forfeit", { raceId }));

        const duel = await ben.call("getDuel", { params: { id: raceId } });
        expect(duel).toMatchObject({ status: "done", winnerId: ana.id });
        expect(JSON.stringify(duel)).toContain('"distanceM":3');
    });
});
