import { RACE_COUNTDOWN_MS } from "@lapwing/core";
import { test } from "@lapwing/dev/test/backendTest";
import { startRacingPhone } from "@lapwing/dev/test/racingPhone";
import { expect } from "vitest";

test("sprints are timed and saved offline with the screen locked, and a deleted one is no personal best", async ({
    backend,
}) => {
    const { phone, racing, moveNorth, listPersonalBests } = await startRacingPhone(backend, { isOnline: false });
    const activityIds: string[] = [];
    for (const speedMps of [6, 7, 5]) {
        phone.device.store.setState({ isScreenLocked: false });
        await racing.sprints.startSprint("run", 100);
        activityIds.push(racing.tracker.store.getState().race!.activityId);
        phone.device.store.setState({ isScreenLocked: true });
        await moveNorth(200, speedMps);
        await expect.poll(() => phone.recorder.store.getState().recording).toBeNull();
    }
    expect(await listPersonalBests("run")).toMatchObject([
        { activityId: activityIds[1], durationMs: expect.closeTo(100_000 / 7, -2) },
    ]);
    expect(await listPersonalBests("ride")).toEqual([]);

    await phone.activities.deleteActivity((await phone.activities.loadActivity(activityIds[1]!))!);
    expect(await listPersonalBests("run")).toMatchObject([{ activityId: activityIds[0] }]);
});

test("the countdown vibrates on its last seconds, and stops with the recording", async ({ backend }) => {
    const { phone, racing, vibration } = await startRacingPhone(backend, { isOnline: false });
    await racing.sprints.startSprint("run", 100);
    const offsetsMs: number[] = vibration.playPulses.mock.lastCall![0].map(({ offsetMs }) => offsetMs);
    const startOffsetMs = offsetsMs.at(-1)!;
    expect(startOffsetMs).toBeLessThanOrEqual(RACE_COUNTDOWN_MS);
    expect(offsetsMs.map((offsetMs) => startOffsetMs - offsetMs)).toEqual([3000, 2000, 1000, 0]);

    vibration.cancelPulses.mockClear();
    await phone.recorder.discardRecording();
    expect(vibration.cancelPulses).toHaveBeenCalledOnce();
});

test("a sprint that finishes on a full storage is saved once there is space", async ({ backend }) => {
    const { phone, racing, moveNorth, listPersonalBests } = await startRacingPhone(backend, { isOnline: false });
    await racing.sprints.startSprint("run", 100);
    phone.device.store.setState({ isStorageFull: true });
    await moveNorth(200, 5);
    phone.device.store.setState({ isStorageFull: false });
    await moveNorth(20, 2);
    await expect.poll(() => listPersonalBests("run")).toMatchObject([{ durationMs: expect.closeTo(20_000, -2) }]);
});
