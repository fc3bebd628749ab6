import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { HOUR_MS, MINUTE_MS, RACE_COUNTDOWN_MS, SECOND_MS } from "@lapwing/core";
import { buildDuelInvite, type TestSocket } from "@lapwing/dev/server/testSocket";
import { DevClock } from "@lapwing/dev/shared/DevClock";
import { buildStraightPath, generateTrack } from "@lapwing/dev/shared/generateTrack";
import { test } from "@lapwing/dev/test/duelTest";
import { startRacingPhone } from "@lapwing/dev/test/racingPhone";
import { startLossyProxy } from "@lapwing/dev/test/startLossyProxy";
import { expect, onTestFinished, vi } from "vitest";
import type { RacingService } from "./racing.service";

/** Unlike `expect.poll`, it never advances fake timers. The test's timeout bounds it. */
async function waitUntil(isMet: () => unknown) {
    while (!(await isMet())) await delay(10);
}

const waitForConnection = ({ socket }: RacingService) => waitUntil(() => socket.store.getState().isConnected);

/** Has Ben invite the phone's athlete to a 1 km run, and accepts. */
async function acceptDuel(racing: RacingService, benSocket: TestSocket, anaId: string) {
    await waitForConnection(racing);
    const { duel } = await benSocket.call("duel:invite", buildDuelInvite(anaId));
    await racing.duels.acceptInvite(duel.id);
    const readBenView = async () => (await benSocket.call("duel:sync", { raceIds: [duel.id] }))[0]!;
    return { raceId: duel.id, readBenView };
}

test("a duel starts, runs and ends in the inviter's pocket, and not on the inviter's other phone", async ({
    backend,
    ana,
    benSocket,
}) => {
    const { phone, racing, moveNorth, getNotificationTitles } = await startRacingPhone(backend);
    const other = await startRacingPhone(backend);
    await Promise.all([waitForConnection(racing), waitForConnection(other.racing)]);
    const { duel } = await racing.duels.inviteFriend(buildDuelInvite(benSocket.userId));
    await waitUntil(() => phone.device.store.getState().isLocationTaskRunning);
    phone.device.store.setState({ isScreenLocked: true });
    vi.spyOn(phone.base.adapters.location, "startUpdates").mockRejectedValue(new Error("app is in the background"));

    await benSocket.call("duel:accept", { raceId: duel.id });
    await waitUntil(() => racing.tracker.store.getState().race);
    backend.clock.advanceTime(RACE_COUNTDOWN_MS);
    await moveNorth(1020, 4);
    await benSocket.call("duel:progress", { raceId: duel.id, distanceM: 800, t: backend.clock.now() });
    await expect.poll(getNotificationTitles).toEqual(["Get ready", "Go!", "Finished", "You won"]);
    await expect.poll(() => other.racing.duels.cache.findDuel(duel.id)?.winnerId).toBe(ana.id);
    expect(other.racing.tracker.store.getState().race).toBeNull();

    const id = await phone.recorder.finishRecording();
    expect(phone.device.store.getState().isLocationTaskRunning).toBe(false);
    await expect.poll(() => ana.call("getActivity", { params: { id } })).toMatchObject({ unrankedReason: null });
});

test("a duel survives a 20 s outage and an expired token while JavaScript timers are frozen", async ({
    backend,
    ana,
    benSocket,
}) => {
    const proxy = await startLossyProxy(backend.apiUrl);
    vi.useFakeTimers({ toFake: ["setTimeout", "setInterval"] });
    const getUptimeMs = performance.now.bind(performance);
    const uptimeSpy = vi.spyOn(performance, "now").mockImplementation(() => getUptimeMs() + backend.clock.offsetMs);
    onTestFinished(() => {
        uptimeSpy.mockRestore();
        vi.useRealTimers();
    });
    const { phone, racing } = await startRacingPhone({ ...backend, apiUrl: proxy.url });
    await waitForConnection(racing);
    backend.clock.advanceTime(20 * MINUTE_MS);
    const { raceId, readBenView } = await acceptDuel(racing, benSocket, ana.id);
    phone.device.store.setState({ isScreenLocked: true });

    const startTimeMs = backend.clock.now() + RACE_COUNTDOWN_MS;
    const fixes = generateTrack({ path: buildStraightPath(900), speedMps: 4, startTimeMs });
    const runFor = async (durationS: number) => {
        for (const fix of fixes.splice(0, durationS)) {
            backend.clock.setTime(fix.t);
            await phone.device.emitFixes([fix]);
            await delay(50);
        }
    };
    await runFor(10);
    proxy.loseSignal();
    await runFor(20);
    expect(racing.socket.store.getState().isConnected).toBe(false);
    expect((await readBenView()).opponentProgress.distanceM).toBeLessThan(40);
    await benSocket.call("duel:progress", { raceId, distanceM: 90, t: backend.clock.now() });

    proxy.regainSignal();
    await waitUntil(async () => {
        await runFor(1);
        await delay(SECOND_MS / 2);
        const { status, opponentProgress } = await readBenView();
        return status !== "live" || opponentProgress.distanceM > 110;
    });
    expect((await readBenView()).status).toBe("live");
    expect(racing.duels.cache.findDuel(raceId)?.opponentProgress.distanceM).toBe(90);
});

test("a relaunched app continues its duel, and ending the recording forfeits it", async ({
    backend,
    ana,
    benSocket,
}) => {
    const firstLaunch = await startRacingPhone(backend);
    const { readBenView } = await acceptDuel(firstLaunch.racing, benSocket, ana.id);
    backend.clock.advanceTime(RACE_COUNTDOWN_MS);
    await firstLaunch.moveNorth(300, 4);

    const { phone, moveNorth } = await firstLaunch.relaunch();
    await moveNorth(300, 4);
    await expect.poll(async () => (await readBenView()).opponentProgress.distanceM).toBeGreaterThan(590);
    await phone.recorder.finishRecording();
    await expect.poll(readBenView).toMatchObject({ endReason: "forfeit", winnerId: benSocket.userId });
});

test("a phone whose clock is an hour behind connects and counts down with the server", async ({
    backend,
    ana,
    benSocket,
}) => {
    const clock = new DevClock();
    const { phone, racing } = await startRacingPhone({ ...backend, clock }, { isOnline: false });
    backend.clock.advanceTime(HOUR_MS);
    phone.device.store.setState({ isOnline: true });
    const earliestTimeMs = clock.now();
    await acceptDuel(racing, benSocket, ana.id);
    const countdownStartMs = racing.tracker.store.getState().race!.startTimeMs - RACE_COUNTDOWN_MS;
    expect(countdownStartMs).toBeGreaterThanOrEqual(earliestTimeMs);
    expect(countdownStartMs).toBeLessThanOrEqual(clock.now());
});

test("an invite that expires while the phone is offline stops using GPS", async ({ backend, benSocket }) => {
    const { phone, racing, moveNorth } = await startRacingPhone(backend);
    await waitForConnection(racing);
    await racing.duels.inviteFriend(buildDuelInvite(benSocket.userId));
    await waitUntil(() => phone.device.store.getState().isLocationTaskRunning);
    phone.device.store.setState({ isOnline: false });
    backend.clock.advanceTime(10 * MINUTE_MS);
    await moveNorth(100, 1);
    await expect.poll(() => phone.device.store.getState().isLocationTaskRunning).toBe(false);
});

test("what arrived while the app was closed is there when it opens, and a new invite raises a notification", async ({
    backend,
    ana,
    benSocket,
}) => {
    const content = { kind: "segmentLost", segmentId: randomUUID(), segmentName: "Canal sprint" } as const;
    await backend.database
        .insertInto("pushMessages")
        .values({ userId: ana.id, athleteId: benSocket.userId, content, createdAt: new Date() })
        .execute();
    const { duel } = await benSocket.call("duel:invite", buildDuelInvite(ana.id));
    const { phone, racing } = await startRacingPhone(backend);
    await expect.poll(() => racing.duels.cache.listOpenDuels()).toMatchObject([{ id: duel.id }]);
    await expect.poll(() => ana.call("listPushMessages", {})).toEqual([]);
    expect(racing.inbox.store.getState().notices).toMatchObject([{ text: "Ben took “Canal sprint” from you." }]);

    await racing.duels.declineInvite(duel.id);
    phone.device.store.setState({ isScreenLocked: true });
    await benSocket.call("duel:invite", buildDuelInvite(ana.id, { type: "ride", distanceM: 5000 }));
    await expect
        .poll(() => phone.device.store.getState().notifications)
        .toEqual([{ title: "Duel invite", body: "Ben challenges you to a 5 km ride." }]);

    await phone.base.session.signOut();
    expect(racing.duels.cache.listOpenDuels()).toEqual([]);
    expect(racing.socket.store.getState().isConnected).toBe(false);
});
