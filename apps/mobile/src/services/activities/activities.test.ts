import { DAY_MS, HOUR_MS } from "@lapwing/core";
import type { DevBackend } from "@lapwing/dev/server/startDevBackend";
import { uploadActivity } from "@lapwing/dev/server/testClient";
import { DevClock } from "@lapwing/dev/shared/DevClock";
import { buildStraightPath } from "@lapwing/dev/shared/generateTrack";
import { test } from "@lapwing/dev/test/backendTest";
import { TestPhone } from "@lapwing/dev/test/TestPhone";
import { beforeEach, expect, onTestFinished, vi } from "vitest";
import { ApiError } from "../api/ApiError";

const POLL_OPTIONS = { timeout: 60_000 };

beforeEach(() => void vi.spyOn(console, "warn").mockReturnValue());

/** Being offline keeps the sync tasks from running. Requests that a test makes still reach the server. */
async function signInOffline(backend: DevBackend) {
    return (await new TestPhone(backend, { state: { isOnline: false } }).start()).signIn();
}

async function recordRun(phone: TestPhone) {
    await phone.recorder.startRecording("run");
    await phone.playPath(buildStraightPath(150));
    return (await phone.activities.loadActivity(await phone.recorder.finishRecording()))!;
}

function flushOutbox(phone: TestPhone) {
    phone.base.connection.store.setState({ isOnline: true });
    return phone.activities.outbox
        .flushEntries()
        .finally(() => phone.base.connection.store.setState({ isOnline: false }));
}

/** Runs `intercept` after the server has answered the phone's next request. */
function interceptResponse({ base: { api } }: TestPhone, intercept: () => Promise<unknown>) {
    const { call } = api;
    vi.spyOn(api, "call").mockImplementationOnce((...parameters) => call(...parameters).finally(intercept));
}

async function listPhoneIds(phone: TestPhone) {
    return (await phone.activities.getRepository().history.listActivitiesSince(0)).map(({ id }) => id);
}

async function listServerIds({ database }: DevBackend) {
    return (await database.selectFrom("activities").select("id").orderBy("startedAt", "desc").execute()).map(
        ({ id }) => id,
    );
}

function listEntries(phone: TestPhone) {
    return phone.activities.outbox.store.getState().entries;
}

test("an activity saved offline is uploaded when the connection returns, with identical statistics", async ({
    backend,
    ana,
}) => {
    const firstLaunch = await signInOffline(backend);
    const { id, stats } = await recordRun(firstLaunch);
    const phone = await firstLaunch.relaunch().start();
    phone.device.store.setState({ isOnline: true });
    await expect.poll(() => listEntries(phone), POLL_OPTIONS).toEqual([]);
    expect((await ana.call("getActivity", { params: { id } })).stats).toEqual(stats);
});

test("a failing upload is retried after 2, 4 and 8 s", async ({ backend }) => {
    const phone = await signInOffline(backend);
    await recordRun(phone);
    const attemptTimesMs: number[] = [];
    vi.spyOn(phone.base.api, "call").mockImplementation(async (name) => {
        attemptTimesMs.push(Date.now());
        throw new ApiError(name, 503, null);
    });
    vi.useFakeTimers({ now: 0, toFake: ["setTimeout", "clearTimeout", "Date"] });
    onTestFinished(() => void vi.useRealTimers());
    phone.base.connection.store.setState({ isOnline: true });
    await expect(phone.activities.outbox.flushEntries()).rejects.toThrow("status=503");
    await vi.advanceTimersByTimeAsync(20_000);
    vi.useRealTimers();
    expect(attemptTimesMs).toEqual([0, 2000, 6000, 14_000]);
});

test("a lost response blocks no other upload and creates no duplicate", async ({ backend }) => {
    const phone = await signInOffline(backend);
    const [first, second] = [await recordRun(phone), await recordRun(phone)];
    interceptResponse(phone, () => Promise.reject(new ApiError("createActivity", null, null)));
    await expect(flushOutbox(phone)).rejects.toThrow("status=null");
    expect(listEntries(phone)).toMatchObject([{ activityId: first.id }]);
    await flushOutbox(phone);
    await phone.activities.downloadChanges();
    expect(await listServerIds(backend)).toEqual([second.id, first.id]);
    expect(await listPhoneIds(phone)).toEqual([second.id, first.id]);
});

test("a rejected activity stays with its reason, blocks no other, and can be sent again", async ({ backend }) => {
    const clock = new DevClock();
    const phone = await signInOffline({ ...backend, clock });
    clock.setOffset(2 * DAY_MS);
    const rejected = await recordRun(phone);
    clock.setOffset(0);
    const accepted = await recordRun(phone);
    await flushOutbox(phone);
    await phone.activities.downloadChanges();
    expect(await listServerIds(backend)).toEqual([accepted.id]);
    expect(await listPhoneIds(phone)).toEqual([rejected.id, accepted.id]);
    expect(listEntries(phone)).toMatchObject([{ rejectionReason: expect.stringContaining("date and time") }]);

    backend.clock.advanceTime(2 * DAY_MS);
    await phone.activities.retryEntry(listEntries(phone)[0]!);
    await flushOutbox(phone);
    expect(await listServerIds(backend)).toEqual([rejected.id, accepted.id]);
});

test("an activity deleted offline does not come back, and leaves the other phone too", async ({ backend }) => {
    const [firstLaunch, otherPhone] = [await signInOffline(backend), await signInOffline(backend)];
    const activity = await recordRun(firstLaunch);
    await flushOutbox(firstLaunch);
    await otherPhone.activities.downloadChanges();
    expect(await otherPhone.activities.loadActivity(activity.id)).toEqual(activity);

    await firstLaunch.activities.deleteActivity(activity);
    const phone = await firstLaunch.relaunch().start();
    await phone.activities.downloadChanges();
    expect(await listPhoneIds(phone)).toEqual([]);
    expect(await phone.activities.loadActivity(activity.id)).toBeNull();

    await flushOutbox(phone);
    await otherPhone.activities.downloadChanges();
    expect(await listPhoneIds(otherPhone)).toEqual([]);
    expect((await otherPhone.base.adapters.storage.getAllKeys()).join()).not.toContain(activity.id);
});

test("a change list in transit does not bring a deleted activity back", async ({ backend }) => {
    const phone = await signInOffline(backend);
    const activity = await recordRun(phone);
    await flushOutbox(phone);
    interceptResponse(phone, () => phone.activities.deleteActivity(activity).then(() => flushOutbox(phone)));
    await phone.activities.downloadChanges();
    expect(await listPhoneIds(phone)).toEqual([]);
});

test("an interrupted deletion is completed by the outbox", async ({ backend }) => {
    const firstLaunch = await signInOffline(backend);
    const activity = await recordRun(firstLaunch);
    await flushOutbox(firstLaunch);
    vi.spyOn(firstLaunch.base.adapters.storage, "removeItem").mockRejectedValue(new Error("killed"));
    await expect(firstLaunch.activities.deleteActivity(activity)).rejects.toThrow("killed");

    const phone = await firstLaunch.relaunch().start();
    expect(await listPhoneIds(phone)).toEqual([]);
    await flushOutbox(phone);
    expect(await listServerIds(backend)).toEqual([]);
    expect((await phone.base.adapters.storage.getAllKeys()).join()).not.toContain(activity.id);
});

test("a half-saved recording is not uploaded until it is finished", async ({ backend, ana }) => {
    const phone = await signInOffline(backend);
    vi.spyOn(phone.base.adapters.storage, "removeItem").mockRejectedValueOnce(new Error("storage failed"));
    await expect(recordRun(phone)).rejects.toThrow("storage failed");
    await flushOutbox(phone);
    expect(await listServerIds(backend)).toEqual([]);

    await phone.playPath(buildStraightPath(150).reverse());
    const id = await phone.recorder.finishRecording();
    await flushOutbox(phone);
    expect((await ana.call("getActivity", { params: { id } })).stats.distanceM).toBeCloseTo(300, -1);
});

test("a new phone gets the whole history, and afterwards only what changed", async ({ backend, ana }) => {
    const uploadRun = (ageDays: number) =>
        uploadActivity(ana, { startTimeMs: backend.clock.now() - ageDays * DAY_MS, path: buildStraightPath(60) });
    for (let ageDays = 205; ageDays > 1; ageDays--) await uploadRun(ageDays);
    const activityIds = await listServerIds(backend);
    const phone = await signInOffline(backend);
    const repository = phone.activities.getRepository();
    const countPendingTracks = async () => (await repository.readDownloadState()).pendingTrackIds.length;
    await phone.activities.downloadChanges();
    expect(await listPhoneIds(phone)).toEqual(activityIds);
    await expect.poll(countPendingTracks, POLL_OPTIONS).toBe(104);
    expect(await repository.readTrack(activityIds[0]!)).not.toBeNull();
    expect((await phone.activities.loadActivity(activityIds.at(-1)!))?.stats.distanceM).toBeCloseTo(60, 0);

    const { id } = await uploadRun(1);
    const call = vi.spyOn(phone.base.api, "call");
    await phone.activities.downloadChanges();
    expect(call).toHaveNthResolvedWith(1, expect.objectContaining({ activities: [expect.objectContaining({ id })] }));
    await expect.poll(countPendingTracks, POLL_OPTIONS).toBe(5);

    const firstPage = await repository.history.listMonths("run");
    const secondPage = await repository.history.listMonths("run", firstPage.nextCursor!);
    const pagedIds = [...firstPage.items, ...secondPage.items].flatMap((month) =>
        month.activities.map((run) => run.id),
    );
    expect(pagedIds).toEqual([id, ...activityIds].slice(0, pagedIds.length));
    expect(await repository.history.listMonths("ride")).toEqual({ items: [], nextCursor: null });
});

test("a 401 mid-ride keeps the recording and the outbox, and another account sees neither", async ({ backend }) => {
    const firstLaunch = await signInOffline(backend);
    const run = await recordRun(firstLaunch);
    const rideId = await firstLaunch.recorder.startRecording("ride");
    await backend.database.deleteFrom("sessions").execute();
    backend.clock.advanceTime(HOUR_MS);
    await expect(flushOutbox(firstLaunch)).rejects.toThrow("status=401");
    expect(firstLaunch.base.session.getUserId()).toBeNull();

    const phone = await firstLaunch.relaunch().start();
    await phone.playPath(buildStraightPath(600), 6);
    await phone.signIn("Ben");
    await expect.poll(() => phone.recorder.store.getState().recording, POLL_OPTIONS).toBeNull();
    await flushOutbox(phone);
    expect([...(await listPhoneIds(phone)), ...(await listServerIds(backend))]).toEqual([]);

    await phone.base.session.signOut();
    await phone.signIn();
    await phone.recorder.finishRecording();
    await flushOutbox(phone);
    expect(await listServerIds(backend)).toEqual([rideId, run.id]);
    expect((await phone.activities.loadActivity(rideId))?.stats.distanceM).toBeCloseTo(600, 0);
});
