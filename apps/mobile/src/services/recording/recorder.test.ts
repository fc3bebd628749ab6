import { HOUR_MS } from "@lapwing/core";
import fc from "fast-check";
import { beforeEach, expect, test, vi } from "vitest";
import { FIXES, launchWithRun } from "./test/OfflinePhone";

beforeEach(() => void vi.spyOn(console, "warn").mockReturnValue());

test("live and saved figures are identical whatever the order and repetition of batches", async () => {
    const expectedStats = (await (await launchWithRun(200)).finishRecording()).stats;
    const { distanceM, movingSeconds } = expectedStats;
    const batches = [0, 20, 20, 40, 50, 60, 80, 100, 120, 140, 160, 180].map((index) => FIXES.slice(index, index + 20));
    const orderArbitrary = fc.shuffledSubarray(batches, { minLength: batches.length });
    await fc.assert(
        fc.asyncProperty(orderArbitrary, fc.nat(batches.length - 1), async (orderedBatches, pauseIndex) => {
            const phone = await launchWithRun(0);
            phone.clock.setTime(FIXES[199]!.t);
            for (const [index, batch] of orderedBatches.entries()) {
                await phone.deliverFixes(batch);
                if (index === pauseIndex) await phone.app.recorder.pauseRecording();
            }
            expect(phone.getRecording()!.stats).toMatchObject({ distanceM, movingSeconds });
            expect((await phone.finishRecording()).stats).toEqual(expectedStats);
        }),
    );
});

test("fixes from a pause, from after Finish, or without a valid position or time are not stored", async () => {
    const phone = await launchWithRun(60);
    await phone.app.recorder.pauseRecording();
    phone.clock.setTime(FIXES[100]!.t);
    await phone.app.recorder.resumeRecording();
    const invalidFixes = [{ lat: NaN }, { lng: 200 }, { t: 0 }, { t: FIXES[100]!.t + HOUR_MS }].map((fault) => ({
        ...FIXES[150]!,
        ...fault,
    }));
    await phone.app.base.location.dispatchFixes([...invalidFixes, ...FIXES.slice(60, 120)]);
    const activity = await phone.finishRecording();
    expect(activity.points).toHaveLength(80);
    await phone.deliverFixes(FIXES.slice(110, 130));
    expect(await phone.app.activities.loadActivity(activity.id)).toEqual(activity);
});

test("a repeated fix after a relaunch does not hide the time that the closed app missed", async () => {
    const phone = await (await launchWithRun(60)).launchApp();
    await phone.deliverFixes([FIXES[59]!]);
    await phone.deliverFixes(FIXES.slice(300, 360));
    expect((await phone.finishRecording()).stats.movingSeconds).toBe(118);
});

test("steps reported after the last fix count, and steps during a pause do not", async () => {
    const phone = await launchWithRun(301);
    phone.app.device.store.setState({ stepCount: 850 });
    await phone.app.recorder.pauseRecording();
    phone.app.device.store.setState({ stepCount: 2000 });
    const { stats, points } = await phone.finishRecording();
    expect(stats.cadenceSpm).toBe(170);
    expect(points).toHaveLength(301);
    expect(await phone.listHistory()).toMatchObject([{ stats }]);
});

test("a full storage is reported, fails Finish, and loses nothing once there is space", async () => {
    const phone = await launchWithRun(60);
    phone.app.device.store.setState({ isStorageFull: true });
    await phone.deliverFixes(FIXES.slice(60, 4000));
    await expect(phone.finishRecording()).rejects.toThrow("storage refused");
    expect(phone.getRecording()).toMatchObject({ hasStorageFailure: true, isPaused: false });

    phone.app.device.store.setState({ isStorageFull: false });
    await phone.deliverFixes([FIXES[4000]!]);
    expect(phone.getRecording()).toMatchObject({ hasStorageFailure: false });
    expect((await (await phone.launchApp()).finishRecording()).points).toHaveLength(4001);
});

test("a recording can be discarded on a full phone", async () => {
    const phone = await launchWithRun(60);
    phone.app.device.store.setState({ isStorageFull: true });
    await phone.app.recorder.discardRecording();
    expect((await phone.launchApp()).getRecording()).toBeNull();
});

test.each([
    ["truncated", (chunk: string) => chunk.slice(0, 5000)],
    ["altered", (chunk: string) => chunk.slice(0, 5000) + chunk.slice(5000).replace("A", "C")],
    ["missing", () => null],
])("a chunk that is %s costs only its own points", async (_, damageChunk) => {
    const phone = await launchWithRun(4000);
    const key = phone.listKeys(/track.*\/1$/)[0]!;
    const chunk = damageChunk(phone.values.get(key)!);
    if (chunk) phone.values.set(key, chunk);
    else phone.values.delete(key);

    await (await phone.launchApp()).deliverFixes(FIXES.slice(4000, 4010));
    const { points } = await phone.finishRecording();
    const gapIndex = points.findIndex(({ t }, index) => t !== FIXES[index]!.t);
    const lostCount = 4010 - points.length;
    expect(lostCount).toBeLessThan(1700);
    const expectedFixes = [...FIXES.slice(0, gapIndex), ...FIXES.slice(gapIndex + lostCount, 4010)];
    expect(points).toEqual(expectedFixes.map((fix) => ({ ...fix, steps: 0 })));
});

test("any other corrupt value costs nothing", async () => {
    const phone = await launchWithRun(60);
    const activity = await phone.finishRecording();
    await phone.startRun(120);
    const keys = phone.listKeys(/^(?!.*\/track\/)/);
    expect(keys.length).toBeGreaterThan(10);
    for (const key of keys) {
        const value = phone.values.get(key)!;
        phone.values.set(key, value.slice(0, -9));
        await phone.launchApp();
        expect(phone.getRecording()?.stats.distanceM, key).toBeGreaterThan(150);
        expect(await phone.listHistory(), key).toMatchObject([{ id: activity.id }]);
        expect(await phone.app.activities.loadActivity(activity.id), key).toEqual(activity);
        expect(phone.app.activities.outbox.store.getState().entries, key).toHaveLength(1);
        phone.values.set(key, value);
    }
});
