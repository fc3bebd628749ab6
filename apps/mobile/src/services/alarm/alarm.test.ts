import {
    ALARM_DAYS,
    DAY_MS,
    findNextRing,
    HOUR_MS,
    SECOND_MS,
    SNOOZE_DURATION_MS,
    type AlarmSettings,
} from "@lapwing/core";
import type { DevBackend } from "@lapwing/dev/server/startDevBackend";
import { FakeAlarmDevice } from "@lapwing/dev/shared/FakeAlarmDevice";
import { buildStraightPath } from "@lapwing/dev/shared/generateTrack";
import { test } from "@lapwing/dev/test/backendTest";
import { renderSceneThumbnail } from "@lapwing/dev/test/renderSceneThumbnail";
import { TestPhone } from "@lapwing/dev/test/TestPhone";
import { afterEach, expect, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { AlarmService } from "./alarm.service";

const DISTANCE_GOAL = { task: "distance", taskTarget: 500 } as const;

// Closing the backend needs a real interval, and this hook runs before the fixtures are torn down.
afterEach(() => void vi.useRealTimers());

/** One process of the app, with the alarm service. */
class AlarmApp {
    readonly device = new FakeAlarmDevice();
    readonly sosSheetStore = createStore(() => ({ isOpen: false }));
    readonly alarm: AlarmService;

    constructor(
        private readonly backend: DevBackend,
        readonly phone: TestPhone,
    ) {
        Object.assign(
            phone.base.adapters,
            this.device.createAdapters(() => true),
        );
        this.alarm = new AlarmService(phone.base, phone.recorder, this.sosSheetStore);
    }

    /** Lets the service poll the clock and finish its work. */
    async readState() {
        await vi.advanceTimersByTimeAsync(SECOND_MS);
        const { isSounding, pendingNotifications } = this.device.store.getState();
        const hasImminentNotification = pendingNotifications.some(
            ({ trigger }) => trigger.type === "date" && Math.abs(trigger.timeMs - this.backend.clock.now()) < HOUR_MS,
        );
        return { ...this.alarm.store.getState(), isSounding, pendingNotifications, hasImminentNotification };
    }

    skipToAlarm() {
        const { clock } = this.backend;
        const { alarms } = this.alarm.store.getState();
        clock.setTime(findNextRing(alarms, clock.now(), this.phone.base.adapters.locale.getTimeZone())!.dueAtMs);
        return this.readState();
    }

    walkSteps(stepCount: number) {
        this.phone.device.store.setState((state) => ({ stepCount: state.stepCount + stepCount }));
        return this.readState();
    }

    async moveNorth(distanceM: number) {
        await this.phone.playPath(buildStraightPath(distanceM, this.phone.device.store.getState().position!));
        return this.readState();
    }

    async relaunch(delayMs = 0) {
        await this.readState();
        vi.clearAllTimers();
        this.backend.clock.advanceTime(delayMs);
        const app = new AlarmApp(this.backend, this.phone.relaunch({ isOnline: false }));
        await app.phone.start(app.alarm);
        await app.readState();
        return app;
    }
}

/** Signs in at noon on a day without a daylight-saving change near it, and saves a daily alarm for 06:30. */
async function launchWithAlarm(backend: DevBackend, overrides?: Partial<AlarmSettings>) {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    backend.clock.setTime(new Date(2027, 5, 7, 12).getTime());
    const app = new AlarmApp(backend, new TestPhone(backend));
    await (await app.phone.start(app.alarm)).signIn();
    await app.alarm.saveAlarm("a", {
        time: "06:30",
        days: ALARM_DAYS,
        task: "steps",
        taskTarget: 200,
        sceneJpegBase64: null,
        ...overrides,
    });
    return app;
}

test("an alarm rings offline after weeks with the app closed, and keeps its steps across a relaunch", async ({
    backend,
}) => {
    let app = await (await launchWithAlarm(backend)).relaunch(21 * DAY_MS - 5 * HOUR_MS);
    expect(await app.walkSteps(120)).toMatchObject({ isSounding: true, ring: { progress: 120 } });
    app = await app.relaunch();
    expect(await app.walkSteps(79)).toMatchObject({ isSounding: true, hasImminentNotification: true });
    expect(await app.walkSteps(1)).toMatchObject({ isSounding: false, hasImminentNotification: false, ring: null });
    expect(await (await app.relaunch()).readState()).toMatchObject({ isSounding: false, ring: null });
});

test("steps from the platform's history count once", async ({ backend }) => {
    const app = await launchWithAlarm(backend);
    const getStepCount = vi.spyOn(app.phone.base.adapters.pedometer, "getStepCount").mockResolvedValue(100);
    await app.skipToAlarm();
    expect(await app.walkSteps(30)).toMatchObject({ ring: { progress: 130 } });
    app.phone.device.store.setState({ isScreenLocked: true });
    getStepCount.mockResolvedValue(170);
    app.phone.device.store.setState({ isScreenLocked: false });
    expect(await app.readState()).toMatchObject({ ring: { progress: 170 } });
});

test("a snooze survives a relaunch, and the alarm then sounds again", async ({ backend }) => {
    let app = await launchWithAlarm(backend);
    await app.skipToAlarm();
    app.alarm.snoozeAlarm();
    app = await app.relaunch();
    expect(await app.readState()).toMatchObject({ isSounding: false, hasImminentNotification: true });
    backend.clock.advanceTime(SNOOZE_DURATION_MS);
    expect(await app.readState()).toMatchObject({ isSounding: true });
});

test("SOS silences the sound and the notifications until it closes", async ({ backend }) => {
    const app = await launchWithAlarm(backend);
    await app.skipToAlarm();
    app.sosSheetStore.setState({ isOpen: true });
    expect(await app.readState()).toMatchObject({ isSounding: false, hasImminentNotification: false });
    app.sosSheetStore.setState({ isOpen: false });
    expect(await app.readState()).toMatchObject({ isSounding: true, hasImminentNotification: true });
});

test("with a full storage, an edit is refused and an alarm still rings and stops", async ({ backend }) => {
    vi.spyOn(console, "warn").mockImplementation(() => undefined);
    const app = await launchWithAlarm(backend);
    app.phone.device.store.setState({ isStorageFull: true });
    await expect(app.alarm.deleteAlarm("a")).rejects.toThrow("storage is full");
    expect(await app.skipToAlarm()).toMatchObject({ isSounding: true });
    expect(await app.walkSteps(200)).toMatchObject({ isSounding: false, ring: null });
});

test("saving schedules before it prompts, and asks for the permission of the task", async ({ backend }) => {
    const app = await launchWithAlarm(backend, DISTANCE_GOAL);
    await app.alarm.disableAlarm("a");
    const { alarms, pendingNotifications } = await app.readState();
    expect(pendingNotifications).toEqual([]);

    app.device.store.setState({ hasExactPermission: false });
    app.phone.device.store.setState({ locationLevel: "undetermined" });
    vi.spyOn(app.phone.base.adapters.notifications, "requestPermission").mockImplementation(async () => {
        expect((await app.readState()).pendingNotifications).toHaveLength(64);
        return true;
    });
    await app.alarm.saveAlarm("a", alarms[0]!);
    expect(app.device.store.getState().hasExactPermission).toBe(true);
    expect(app.phone.device.store.getState().locationLevel).toBe("foreground");
});

test("sign-out cancels everything, and only the same athlete gets the alarms back", async ({ backend }) => {
    const app = await launchWithAlarm(backend);
    await app.skipToAlarm();
    const emptyState = { alarms: [], ring: null, isSounding: false, pendingNotifications: [] };
    await app.phone.base.session.signOut();
    expect(await app.walkSteps(10)).toMatchObject(emptyState);
    await app.phone.signIn("Ben");
    expect(await app.readState()).toMatchObject(emptyState);
    await app.phone.base.session.signOut();
    await app.phone.signIn("Ana");
    expect(await app.readState()).toMatchObject({ alarms: [{ id: "a" }], hasImminentNotification: true });
});

test("the photo task accepts only the registered scene", async ({ backend }) => {
    const sceneJpegBase64 = await renderSceneThumbnail("hall");
    const app = await launchWithAlarm(backend, { task: "photo", taskTarget: 1, sceneJpegBase64 });
    await app.skipToAlarm();
    expect(app.alarm.submitPhoto(await renderSceneThumbnail("bedroom"))).toBe("mismatch");
    expect(app.alarm.submitPhoto(await renderSceneThumbnail("hall", { brightness: 0 }))).toBe("featureless");
    expect(await app.walkSteps(500)).toMatchObject({ isSounding: true });
    expect(app.alarm.submitPhoto(await renderSceneThumbnail("hall", { brightness: 0.4, shiftX: 0.1 }))).toBe("match");
    expect(await app.readState()).toMatchObject({ isSounding: false, ring: null });
});

test("a recording that is already running counts from the alarm on, also after a pause", async ({ backend }) => {
    const app = await launchWithAlarm(backend, DISTANCE_GOAL);
    const { recorder } = app.phone;
    const activityId = await recorder.startRecording("ride");
    await app.moveNorth(600);
    await recorder.pauseRecording();
    await app.skipToAlarm();
    await app.alarm.startDistanceTask();
    expect(await app.moveNorth(450)).toMatchObject({ isSounding: true });
    expect(await app.moveNorth(80)).toMatchObject({ isSounding: false });
    expect(await recorder.finishRecording()).toBe(activityId);
});

test("the distance task saves an abandoned recording first, and continues its own after a relaunch", async ({
    backend,
}) => {
    let app = await launchWithAlarm(backend, DISTANCE_GOAL);
    const abandonedId = await app.phone.recorder.startRecording("ride");
    await app.moveNorth(600);
    app = await app.relaunch();
    await app.skipToAlarm();
    await app.alarm.startDistanceTask();
    expect(await app.phone.activities.getRepository().readActivity(abandonedId)).toMatchObject({ type: "ride" });
    await app.moveNorth(300);

    app = await app.relaunch();
    await app.alarm.startDistanceTask();
    expect(await app.moveNorth(150)).toMatchObject({ isSounding: true });
    expect(await app.moveNorth(100)).toMatchObject({ isSounding: false });
    expect(app.phone.recorder.store.getState().recording).toMatchObject({
        header: { type: "run" },
        isRecovered: false,
        stats: { distanceM: expect.closeTo(550, -2) },
    });
});
