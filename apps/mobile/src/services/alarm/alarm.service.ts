import {
    ALARM_NOTIFICATION_INTERVAL_MS,
    alarmSettingsSchema,
    alarmStateSchema,
    compareScenes,
    EMPTY_ALARM_STATE,
    findNextRing,
    getRemainingSnoozeMs,
    reduceAlarmState,
    SECOND_MS,
    type AlarmAction,
    type AlarmGoal,
    type AlarmSettings,
    type AlarmState,
    type SceneComparison,
} from "@lapwing/core";
import { createStore } from "zustand/vanilla";
import type { BaseServices } from "../createBaseServices";
import type { RecorderService } from "../recording/recorder.service";
import { runInBackground } from "../runInBackground";
import type { PersistedStore, ReadonlyStore } from "../storage/StoreRegistry";
import { requestTaskPermission } from "./alarmPermissions";
import { AlarmRinger } from "./AlarmRinger";
import { decodeThumbnail } from "./decodeThumbnail";
import { TaskTracker } from "./TaskTracker";

/** Keeps the signed-in athlete's alarms, and rings each until its task is done. It needs no network. */
export class AlarmService {
    /** Ahead of `persistedStore`, so that an alarm rings and stops even while the storage fails. */
    readonly store = createStore<AlarmState>(() => EMPTY_ALARM_STATE);
    private readonly persistedStore: PersistedStore<AlarmState>;
    private readonly ringer: AlarmRinger;
    private readonly tracker: TaskTracker;
    private refreshTimeMs = Infinity;
    private timer: ReturnType<typeof setInterval> | undefined;

    constructor(
        private readonly base: BaseServices,
        recorder: RecorderService,
        private readonly sosSheetStore: ReadonlyStore<{ isOpen: boolean }>,
    ) {
        this.persistedStore = base.stores.createUserStore({
            name: "alarms",
            schema: alarmStateSchema,
            initialState: EMPTY_ALARM_STATE,
        });
        this.ringer = new AlarmRinger(base.adapters);
        this.tracker = new TaskTracker(
            base.adapters,
            recorder,
            () => this.store.getState().ring,
            (progress) => this.reportProgress(progress),
        );
    }

    async start(): Promise<void> {
        const { session, location, adapters } = this.base;
        session.onUserChange((userId) => this.loadState(userId));
        adapters.lifecycle.subscribe((isForeground) => isForeground && this.refreshInBackground());
        this.sosSheetStore.subscribe(() => this.refreshInBackground());
        location.addFixHandler(async () => this.refreshIfDue());
        this.loadState(session.getUserId());
    }

    /** Saves and enables an alarm, then asks for its permissions. A refusal does not undo the save. */
    async saveAlarm(id: string, settings: AlarmSettings): Promise<void> {
        await this.commitAction({
            type: "save",
            alarm: { ...alarmSettingsSchema.parse(settings), id, isEnabled: true },
        });
        await this.requestRingPermissions();
        await requestTaskPermission(this.base.adapters, settings.task);
    }

    disableAlarm(alarmId: string): Promise<void> {
        return this.commitAction({ type: "disable", alarmId });
    }

    deleteAlarm(alarmId: string): Promise<void> {
        return this.commitAction({ type: "delete", alarmId });
    }

    /** Schedules again afterwards, because a notification keeps the permissions that it was scheduled with. */
    async requestRingPermissions(): Promise<void> {
        const { notifications, alarmScheduler } = this.base.adapters;
        if (!(await notifications.requestPermission())) return;
        await alarmScheduler.requestExactPermission();
        await this.refreshAlarms();
    }

    snoozeAlarm(): void {
        this.dispatchAction({ type: "snooze" });
        this.refreshInBackground();
    }

    /** Only for when no task can be done on this phone. */
    dismissAlarm(): void {
        this.dispatchAction({ type: "dismiss" });
        this.refreshInBackground();
    }

    /** Returns false, and changes nothing, when the sensor of `goal` is unavailable too. */
    async replaceGoal(goal: AlarmGoal): Promise<boolean> {
        if (!(await requestTaskPermission(this.base.adapters, goal.task))) return false;
        this.dispatchAction({ type: "replaceGoal", goal });
        this.refreshInBackground();
        return true;
    }

    startDistanceTask(): Promise<void> {
        return this.tracker.ensureRecording();
    }

    submitPhoto(jpegBase64: string): SceneComparison {
        const { ring } = this.store.getState();
        if (ring?.task !== "photo" || !ring.alarm.sceneJpegBase64) throw new Error("no photo task is ringing");
        const comparison = compareScenes(decodeThumbnail(ring.alarm.sceneJpegBase64), decodeThumbnail(jpegBase64));
        if (comparison === "match") this.reportProgress(ring.progress + 1);
        return comparison;
    }

    private loadState(userId: string | null): void {
        this.store.setState(userId ? this.persistedStore.getState() : EMPTY_ALARM_STATE);
        this.refreshInBackground();
    }

    private reportProgress(progress: number): void {
        this.dispatchAction({ type: "reportProgress", progress });
        if (!this.store.getState().ring) this.refreshInBackground();
    }

    /** Applies `action` only once it is stored. */
    private async commitAction(action: AlarmAction): Promise<void> {
        const nowMs = this.base.adapters.clock.now();
        await this.persistedStore.update(reduceAlarmState(this.store.getState(), action, nowMs));
        this.dispatchAction(action, nowMs);
        this.refreshInBackground();
    }

    private dispatchAction(action: AlarmAction, nowMs = this.base.adapters.clock.now()): void {
        const state = reduceAlarmState(this.store.getState(), action, nowMs);
        if (state === this.store.getState()) return;
        this.store.setState(state);
        runInBackground("storeAlarms", this.persistedStore.update(state));
    }

    private async refreshAlarms(): Promise<void> {
        const { clock, locale } = this.base.adapters;
        const [nowMs, timeZone] = [clock.now(), locale.getTimeZone()];
        this.dispatchAction({ type: "tick", timeZone }, nowMs);

        const { alarms, ring } = this.store.getState();
        const ringDelayMs = ring ? getRemainingSnoozeMs(ring, nowMs) || ALARM_NOTIFICATION_INTERVAL_MS : Infinity;
        this.scheduleRefresh(Math.min(nowMs + ringDelayMs, findNextRing(alarms, nowMs, timeZone)?.dueAtMs ?? Infinity));

        const isSilenced = this.sosSheetStore.getState().isOpen;
        await Promise.all([
            this.ringer.applyState({ alarms, ring: isSilenced ? null : ring }, nowMs),
            this.tracker.updateSubscription(),
        ]);
    }

    /** Polls the clock, because one long timeout would not follow a change of the phone's time. */
    private scheduleRefresh(timeMs: number): void {
        this.refreshTimeMs = timeMs;
        clearInterval(this.timer);
        if (timeMs < Infinity) this.timer = setInterval(() => this.refreshIfDue(), SECOND_MS);
    }

    private refreshIfDue(): void {
        if (this.base.adapters.clock.now() >= this.refreshTimeMs) this.refreshInBackground();
    }

    private refreshInBackground(): void {
        runInBackground("refreshAlarms", this.refreshAlarms());
    }
}
