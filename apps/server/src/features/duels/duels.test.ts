import { MINUTE_MS, PAGE_SIZE, SECOND_MS } from "@lapwing/core";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import { buildDuelInvite, connectTestSocket, startDuel } from "@lapwing/dev/server/testSocket";
import { test } from "@lapwing/dev/test/duelTest";
import { expect } from "vitest";

const RIDE = { type: "ride", distanceM: 1000 } as const;

test("an accepted invite starts a shared countdown, relays progress and ends with one result", async ({
    backend,
    ana,
    ben,
    anaSocket,
    benSocket,
}) => {
    const invite = buildDuelInvite(ben.id, RIDE);
    const { raceId } = invite;
    const [invited, accepted] = [benSocket.waitForEvent("duel:invite"), anaSocket.waitForEvent("duel:accept")];
    expect((await anaSocket.call("duel:invite", invite)).isFriendOnline).toBe(true);
    expect((await invited).opponent).toEqual({ id: ana.id, displayName: "Ana", avatarKey: null });
    const { startsAtMs } = await benSocket.call("duel:accept", { raceId });
    expect(await accepted).toMatchObject({ status: "live", startsAtMs });

    backend.clock.setTime(startsAtMs! + 40 * SECOND_MS);
    const relayed = anaSocket.waitForEvent("duel:progress");
    const report = { raceId, distanceM: 700, t: startsAtMs! + 40 * SECOND_MS };
    await benSocket.call("duel:progress", report);
    expect(await relayed).toEqual(report);

    const ended = Promise.all([anaSocket.waitForEvent("duel:end"), benSocket.waitForEvent("duel:end")]);
    await anaSocket.call("duel:progress", { ...report, distanceM: 1000 });
    expect(await ended).toMatchObject([{ winnerId: ana.id }, { winnerId: ana.id }]);
    expect((await ben.call("listPastDuels", { query: {} })).items).toMatchObject([
        { id: raceId, status: "done", ownProgress: { distanceM: 700 }, opponentProgress: { distanceM: 1000 } },
    ]);
});

test("the inviter learns that the friend is offline, and the invite waits for the friend", async ({
    backend,
    ana,
    ben,
    anaSocket,
}) => {
    await makeFriends(ana, ben);
    const invite = buildDuelInvite(ben.id);
    expect((await anaSocket.call("duel:invite", invite)).isFriendOnline).toBe(false);
    anaSocket.socket.disconnect();
    await expect.poll(() => backend.context.realtime.isUserOnline(ana.id)).toBe(false);

    const benSocket = await connectTestSocket(backend.apiUrl, ben);
    expect(await benSocket.call("duel:sync", { raceIds: [] })).toMatchObject([
        { id: invite.raceId, status: "invited" },
    ]);
    expect(await benSocket.send("duel:accept", invite)).toMatchObject({ error: { code: "inviter_offline" } });
});

test("an invite can be declined, withdrawn or left to expire, and then cannot be accepted", async ({
    backend,
    anaSocket,
    benSocket,
}) => {
    const endings = {
        decline: (raceId: string) => benSocket.call("duel:decline", { raceId }),
        withdrawal: (raceId: string) => anaSocket.call("duel:decline", { raceId }),
        timeout: async () => backend.clock.advanceTime(10 * MINUTE_MS),
    };
    for (const [endReason, endInvite] of Object.entries(endings)) {
        const invite = buildDuelInvite(benSocket.userId);
        await anaSocket.call("duel:invite", invite);
        const ended = anaSocket.waitForEvent("duel:end");
        await endInvite(invite.raceId);
        expect(await ended).toMatchObject({ endReason, winnerId: null });
        expect(await benSocket.send("duel:accept", invite)).toMatchObject({ error: { code: "invite_closed" } });
    }
});

test("an athlete has one sent invite and one live duel, even when crossed invites are accepted together", async ({
    backend,
    ana,
    anaSocket,
    benSocket,
}) => {
    const [anaInvite, benInvite] = [buildDuelInvite(benSocket.userId), buildDuelInvite(ana.id)];
    await Promise.all([anaSocket.call("duel:invite", anaInvite), benSocket.call("duel:invite", benInvite)]);
    expect(await benSocket.send("duel:invite", buildDuelInvite(ana.id))).toMatchObject({
        error: { code: "invite_pending" },
    });
    await Promise.all([anaSocket.send("duel:accept", benInvite), benSocket.send("duel:accept", anaInvite)]);
    expect(await anaSocket.call("duel:sync", { raceIds: [] })).toMatchObject([{ status: "live" }]);

    const cleo = await signInAthlete(backend, "Cleo");
    await makeFriends(cleo, ana);
    const cleoSocket = await connectTestSocket(backend.apiUrl, cleo);
    expect(await cleoSocket.send("duel:invite", buildDuelInvite(ana.id))).toMatchObject({
        error: { code: "friend_in_duel" },
    });
});

test("an athlete who stays connected wins after the opponent's 60 s disconnect", async ({
    backend,
    anaSocket,
    benSocket,
}) => {
    const { raceId } = await startDuel(anaSocket, benSocket);
    benSocket.socket.disconnect();
    await expect.poll(() => backend.context.realtime.isUserOnline(benSocket.userId)).toBe(false);
    backend.clock.advanceTime(61 * SECOND_MS);
    await expect
        .poll(() => anaSocket.call("duel:sync", { raceIds: [raceId] }))
        .toMatchObject([{ status: "done", endReason: "disconnect", winnerId: anaSocket.userId }]);
});

test("a duel expires when both athletes vanish", async ({ backend, ana, anaSocket, benSocket }) => {
    const { raceId } = await startDuel(anaSocket, benSocket);
    for (const { userId } of [anaSocket, benSocket]) backend.context.realtime.disconnectUser(userId);
    await expect.poll(() => anaSocket.socket.connected || benSocket.socket.connected).toBe(false);
    backend.clock.advanceTime(61 * SECOND_MS);
    await expect
        .poll(() => ana.call("getDuel", { params: { id: raceId } }))
        .toMatchObject({ status: "expired", winnerId: null });
});

test("a block hides a duel only after its end", async ({ ana, ben, anaSocket, benSocket }) => {
    const { raceId } = await startDuel(anaSocket, benSocket);
    await ben.call("blockAthlete", { params: { id: ana.id } });
    expect(await anaSocket.call("duel:sync", { raceIds: [] })).toMatchObject([{ id: raceId }]);
    await benSocket.send("duel:forfeit", { raceId });
    expect((await ben.call("listPastDuels", { query: {} })).items).toEqual([]);
});

test("past duels are paged, newest first, whoever invited", async ({ ana, anaSocket, benSocket }) => {
    const raceIds: string[] = [];
    for (let index = 0; index < PAGE_SIZE + 2; index++) {
        const { raceId } = await (index % 2 ? startDuel(anaSocket, benSocket) : startDuel(benSocket, anaSocket));
        expect((await benSocket.call("duel:forfeit", { raceId })).winnerId).toBe(ana.id);
        raceIds.unshift(raceId);
    }
    const firstPage = await ana.call("listPastDuels", { query: {} });
    const lastPage = await ana.call("listPastDuels", { query: { cursor: firstPage.nextCursor! } });
    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(raceIds);
    expect(lastPage.nextCursor).toBeNull();
});
