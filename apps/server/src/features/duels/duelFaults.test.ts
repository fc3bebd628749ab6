import { MINUTE_MS, SECOND_MS } from "@lapwing/core";
import { createTemporaryDatabase } from "@lapwing/dev/server/databases";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import { startDevBackend, type DevBackend } from "@lapwing/dev/server/startDevBackend";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import { connectTestSocket, startDuel } from "@lapwing/dev/server/testSocket";
import { DevClock } from "@lapwing/dev/shared/DevClock";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { createLogger } from "../../logger";

const readDuelRow = ({ database }: DevBackend) => database.selectFrom("duels").selectAll().executeTakeFirstOrThrow();

/** Starts a 1 km ride between athletes who are connected to two servers that share only a database. */
async function startClusterDuel() {
    const database = await createTemporaryDatabase();
    const clock = new DevClock();
    const servers: DevBackend[] = [];
    const startServer = async () => {
        const server = await startDevBackend({ databaseUrl: database.url, clock, logger: createLogger("silent") });
        servers.push(server);
        return server;
    };
    const stopServers = () => Promise.all(servers.splice(0).map((server) => server.close()));
    onTestFinished(() => stopServers().then(database.drop));

    const [anaServer, benServer] = [await startServer(), await startServer()];
    const [ana, ben] = [await signInAthlete(anaServer, "Ana"), await signInAthlete(benServer, "Ben")];
    await makeFriends(ana, ben);
    const anaSocket = await connectTestSocket(anaServer.apiUrl, ana);
    const benSocket = await connectTestSocket(benServer.apiUrl, ben);
    await expect.poll(() => anaServer.context.realtime.isUserOnline(ben.id)).toBe(true);
    const { raceId, startsAtMs } = await startDuel(anaSocket, benSocket, { type: "ride", distanceM: 1000 });
    clock.setTime(startsAtMs + 40 * SECOND_MS);
    const buildReport = (distanceM: number) => ({ raceId, distanceM, t: clock.now() });
    return { clock, anaServer, ana, ben, anaSocket, benSocket, raceId, buildReport, startServer, stopServers };
}

test("athletes on different servers who finish together get exactly one winner", async () => {
    const { ana, ben, anaSocket, benSocket, raceId, buildReport } = await startClusterDuel();
    const winnerIds: string[] = [];
    const report = buildReport(1000);
    for (const { socket } of [anaSocket, benSocket]) socket.on("duel:end", ({ winnerId }) => winnerIds.push(winnerId));
    await Promise.all(
        [anaSocket, benSocket, anaSocket, benSocket].map((socket) => socket.call("duel:progress", report)),
    );

    const { winnerId } = await ana.call("getDuel", { params: { id: raceId } });
    expect([ana.id, ben.id]).toContain(winnerId);
    await expect.poll(() => winnerIds).toEqual([winnerId, winnerId]);
});

test("a duel survives a restart that takes longer than the disconnect limit", async () => {
    const { clock, ana, ben, benSocket, buildReport, startServer, stopServers } = await startClusterDuel();
    await benSocket.call("duel:progress", buildReport(300));
    await stopServers();
    clock.advanceTime(2 * MINUTE_MS);
    const restartTimeMs = clock.now();
    const server = await startServer();
    await expect
        .poll(async () => (await readDuelRow(server)).progress.invitee.seenAtMs)
        .toBeGreaterThanOrEqual(restartTimeMs);

    const anaSocket = await connectTestSocket(server.apiUrl, ana);
    expect(await anaSocket.call("duel:sync", { raceIds: [] })).toMatchObject([
        { status: "live", opponentProgress: { distanceM: 300 } },
    ]);
    await anaSocket.call("duel:progress", buildReport(1000));
    await (await connectTestSocket(server.apiUrl, ben)).call("duel:progress", buildReport(900));
    expect(await readDuelRow(server)).toMatchObject({ winnerId: ana.id, endReason: "finish" });
});

test("a duel survives a stall of the servers that takes longer than the disconnect limit", async () => {
    const { clock, anaServer } = await startClusterDuel();
    const getUptimeMs = performance.now.bind(performance);
    const uptimeSpy = vi.spyOn(performance, "now").mockImplementation(() => getUptimeMs() + 2 * MINUTE_MS);
    onTestFinished(() => uptimeSpy.mockRestore());
    clock.advanceTime(2 * MINUTE_MS);
    const recoveryTimeMs = clock.now();
    await expect
        .poll(async () => (await readDuelRow(anaServer)).progress.invitee.seenAtMs)
        .toBeGreaterThanOrEqual(recoveryTimeMs);
    expect((await readDuelRow(anaServer)).status).toBe("live");
});

test("the first athlete to report after a restart does not win by the opponent's absence", async () => {
    const { clock, ana, buildReport, startServer, stopServers } = await startClusterDuel();
    await stopServers();
    clock.advanceTime(2 * MINUTE_MS);
    const anaSocket = await connectTestSocket((await startServer()).apiUrl, ana);
    expect((await anaSocket.call("duel:progress", buildReport(500))).status).toBe("live");
});

test("a duel survives more dropped database connections than the relay's pool has slots", async () => {
    const { anaServer, ana, anaSocket, benSocket, raceId, buildReport } = await startClusterDuel();
    let relayedDistanceM = 0;
    benSocket.socket.on("duel:progress", ({ distanceM }) => (relayedDistanceM = distanceM));
    for (const distanceM of [10, 20, 30, 40, 50]) {
        await sql`
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
        `.execute(anaServer.database);
        await expect
            .poll(() => anaSocket.send("duel:progress", buildReport(distanceM)).then(() => relayedDistanceM))
            .toBe(distanceM);
    }

    anaServer.clock.advanceTime(40 * SECOND_MS);
    await anaSocket.call("duel:progress", buildReport(1000));
    await benSocket.call("duel:progress", buildReport(600));
    expect(await ana.call("getDuel", { params: { id: raceId } })).toMatchObject({
        winnerId: ana.id,
        endReason: "finish",
    });
});
