import type { ActivityType, Track } from "@lapwing/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { ActivitiesService } from "../activities/activities.service";
import type { BaseServices } from "../createBaseServices";
import { runInBackground } from "../runInBackground";
import type { PersistedStore } from "../storage/StoreRegistry";
import { ActiveRecording, type RecordingSnapshot } from "./ActiveRecording";

const LOCATION_CONSUMER = "recorder";

/** Records one activity at a time, without React. Commands and location events run through one queue. */
export class RecorderService {
    readonly store = createStore<{ recording: RecordingSnapshot | null }>(() => ({ recording: null }));
    /** Who recorded last, so that a recording continues through a sign-out and a relaunch. */
    private readonly ownerStore: PersistedStore<{ userId: string | null }>;
    private readonly queue = new Mutex();
    private recording: ActiveRecording | null = null;

    constructor(
        private readonly base: BaseServices,
        private readonly activities: ActivitiesService,
    ) {
        this.ownerStore = base.stores.createDeviceStore({
            name: "recordingOwner",
            schema: z.object({ userId: z.string().nullable() }),
            initialState: { userId: null },
        });
        base.location.addFixHandler((fixes) => this.enqueueCommand(async () => this.recording?.addFixes(fixes)));
    }

    async start(): Promise<void> {
        await this.restoreRecording(this.base.session.getUserId() ?? this.ownerStore.getState().userId);
        this.base.session.onUserChange((userId) => runInBackground("restoreRecording", this.restoreRecording(userId)));
    }

    /** Returns the points so far, in time order: a late fix is inserted. The caller must not change them. */
    getTrack(): Track | null {
        return this.recording && { ...this.recording.header, points: this.recording.points };
    }

    /** Returns the new activity's id. Foreground only. */
    startRecording(type: ActivityType, guidePolyline: string | null = null): Promise<string> {
        const { adapters, session, location, preferences } = this.base;
        return this.enqueueCommand(async () => {
            if (this.recording) throw new Error(`activityId=${this.recording.header.id} is still recording`);
            const id = adapters.system.createUuid();
            const userId = session.requireUserId();
            await this.ownerStore.update({ userId });
            await location.acquireUpdates(LOCATION_CONSUMER);
            try {
                this.recording = await ActiveRecording.create(adapters, {
                    id,
                    userId,
                    type,
                    guidePolyline,
                    startedAtMs: adapters.clock.now(),
                    timeZone: adapters.locale.getTimeZone(),
                    isAutoPauseEnabled: preferences.user.getState().isAutoPauseEnabled,
                    pauses: [],
                });
            } catch (error) {
                await location.releaseUpdates(LOCATION_CONSUMER);
                throw error;
            }
            return id;
        });
    }

    pauseRecording(): Promise<void> {
        return this.enqueueCommand(() => this.requireRecording().pause());
    }

    resumeRecording(): Promise<void> {
        return this.enqueueCommand(() => this.requireRecording().resume());
    }

    /** Answers the resume prompt. A recording that was paused stays paused. */
    continueRecording(): Promise<void> {
        return this.enqueueCommand(async () => {
            const recording = this.requireRecording();
            await this.base.location.acquireUpdates(LOCATION_CONSUMER);
            await recording.acknowledgeRecovery();
        });
    }

    /** Returns the saved activity's id. After a failure or a kill, the activity is still recording. */
    finishRecording(): Promise<string> {
        return this.enqueueCommand(async () => {
            const recording = this.requireRecording();
            await this.activities.saveRecording(await recording.prepareFinish(), recording.points);
            await this.closeRecording();
            return recording.header.id;
        });
    }

    discardRecording(): Promise<void> {
        return this.enqueueCommand(async () => {
            await this.activities.discardRecording(this.requireRecording().header);
            await this.closeRecording();
        });
    }

    /** Another user's recording stays in storage, and is offered when that user signs in again. */
    private restoreRecording(userId: string | null): Promise<void> {
        return this.enqueueCommand(async () => {
            if (!userId || this.recording?.header.userId === userId) return;
            if (this.recording) {
                await this.recording.flushOrDefer();
                await this.closeRecording();
            }
            this.recording = await ActiveRecording.restore(this.base.adapters, userId);
            if (!this.recording) return;
            this.base.location.retainUpdates(LOCATION_CONSUMER);
            if (this.ownerStore.getState().userId !== userId)
                runInBackground("storeOwner", this.ownerStore.update({ userId }));
        });
    }

    private async closeRecording(): Promise<void> {
        this.recording?.stopSensors();
        this.recording = null;
        // The activity is already saved or discarded, and the next launch stops unused updates.
        await this.base.location.releaseUpdates(LOCATION_CONSUMER).catch(() => undefined);
    }

    private requireRecording(): ActiveRecording {
        if (!this.recording) throw new Error("no activity is recording");
        return this.recording;
    }

    private enqueueCommand<Result>(runCommand: () => Promise<Result>): Promise<Result> {
        return this.queue.runExclusive(() =>
            runCommand().finally(() => this.store.setState({ recording: this.recording?.getSnapshot() ?? null })),
        );
    }
}
