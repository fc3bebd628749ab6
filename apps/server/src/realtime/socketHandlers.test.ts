import { MINUTE_MS, socketContracts, type SocketRequestName } from "@lapwing/core";
import { makeFriends } from "@lapwing/dev/server/makeFriends";
import type { DevBackend } from "@lapwing/dev/server/startDevBackend";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import {
    buildDuelInvite,
    connectTestSocket,
    sendWithoutHandshake,
    startDuel,
    type TestSocket,
} from "@lapwing/dev/server/testSocket";
import { test } from "@lapwing/dev/test/duelTest";
import fc from "fast-check";
import { expect } from "vitest";

const EVENT_NAMES = Object.keys(socketContracts) as SocketRequestName[];

/** Calls `sendEvent` with each event and a valid input, for an invite and then for a live duel, which must not change. */
async function expectEventsWithoutEffect(
    backend: DevBackend,
    [inviter, invitee]: [TestSocket, TestSocket],
    sendEvent: (name: SocketRequestName, input: object) => Promise<void>,
) {
    const invite = buildDuelInvite(invitee.userId);
    for (const status of ["invited", "live"]) {
        await (status === "invited" ? inviter.call("duel:invite", invite) : invitee.call("duel:accept", invite));
        backend.clock.advanceTime(MINUTE_MS / 2);
        for (const name of EVENT_NAMES) {
            const distanceM = name === "duel:progress" ? 20 : invite.distanceM;
            await sendEvent(name, { ...invite, distanceM, t: backend.clock.now(), raceIds: [invite.raceId] });
        }
        expect(await inviter.call("duel:sync", { raceIds: [] })).toMatchObject([
            { status, ownProgress: { distanceM: 0 }, opponentProgress: { distanceM: 0 } },
        ]);
    }
}

test("the handshake refuses a missing, malformed or expired token", async ({ backend, ana }) => {
    backend.clock.advanceTime(16 * MINUTE_MS);
    for (const accessToken of [undefined, "not-a-token", ana.accessToken]) {
        await expect(connectTestSocket(backend.apiUrl, { id: ana.id, accessToken })).rejects.toMatchObject({
            data: { status: 401 },
        });
    }
});

test("every event closes a connection that has no token", ({ backend, anaSocket, benSocket }) =>
    expectEventsWithoutEffect(backend, [anaSocket, benSocket], async (name, input) => {
        expect(await sendWithoutHandshake(backend.apiUrl, name, input), name).toEqual([]);
    }));

test("every event refuses the ids of other athletes", async ({ backend, ben, anaSocket, benSocket }) => {
    const cleo = await signInAthlete(backend, "Cleo");
    const cleoSocket = await connectTestSocket(backend.apiUrl, cleo);
    expect(await cleoSocket.send("duel:invite", buildDuelInvite(ben.id))).toMatchObject({ status: 404 });
    const dora = await signInAthlete(backend, "Dora");
    await makeFriends(cleo, dora);

    await expectEventsWithoutEffect(backend, [anaSocket, benSocket], async (name, input) => {
        const expectedResponse = name === "duel:sync" ? { output: [] } : { status: 404 };
        expect(await cleoSocket.send(name, { ...input, friendId: dora.id }), name).toMatchObject(expectedResponse);
    });
});

test("malformed input to any event is refused without a server error", async ({ anaSocket, benSocket }) => {
    const { raceId } = await startDuel(anaSocket, benSocket);
    const validFields = { ...buildDuelInvite(benSocket.userId), raceId, raceIds: [raceId], t: 0 };
    const value = fc.jsonValue({ maxDepth: 1 });
    const changes = fc.dictionary(fc.constantFrom(...Object.keys(validFields)), value, { minKeys: 1 });
    const input = fc.oneof(
        value,
        changes.map((fields) => ({ ...validFields, ...fields })),
    );
    await fc.assert(
        fc.asyncProperty(fc.constantFrom(...EVENT_NAMES), input, async (name, payload) => {
            anaSocket.socket.emit(name, payload, "not-a-callback");
            expect((await anaSocket.send(name, payload)).status).toBeLessThan(500);
        }),
    );
});

test("a socket outlives its access token, and closes when its session is revoked", async ({
    backend,
    ana,
    anaSocket,
    benSocket,
}) => {
    backend.clock.advanceTime(16 * MINUTE_MS);
    await ana.call("signOut", { body: { refreshToken: ana.refreshToken } });
    await expect.poll(() => anaSocket.socket.connected).toBe(false);
    expect(await benSocket.call("duel:sync", { raceIds: [] })).toEqual([]);
});
