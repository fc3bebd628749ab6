import { MIN_ACTIVITY_DISTANCE_M, type AlarmRing } from "@lapwing/core";
import { Mutex } from "async-mutex";
import type { PlatformAdapters } from "../../adapters/PlatformAdapters";
import type { Unsubscribe } from "../../adapters/subscription";
import type { RecorderService } from "../recording/recorder.service";

/** Measures the progress of a ringing alarm's steps or distance task. */
export class TaskTracker {
    private readonly mutex = new Mutex();
    private subscription: { ring: AlarmRing; unsubscribe: Unsubscribe } | null = null;

    constructor(
        private readonly adapters: Pick<PlatformAdapters, "pedometer" | "clock">,
        private readonly recorder: RecorderService,
        private readonly getRing: () => AlarmRing | null,
        private readonly onProgress: (progress: number) => void,
    ) {}

    /** Subscribes to the sensor of the current task. It keeps a subscription, because a new one counts from zero. */
    updateSubscription(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            if (this.subscription && !this.isCurrentTask(this.subscription.ring)) {
                this.subscription.unsubscribe();
                this.subscription = null;
            }
            const ring = this.getRing();
            if (ring?.task === "steps") await this.trackSteps(ring);
            if (ring?.task === "distance") this.subscription ??= { ring, unsubscribe: this.watchDistance(ring) };
        });
    }

    /** Gets the recorder running from any state. Foreground only. */
    async ensureRecording(): Promise<void> {
        const { recorder } = this;
        const { recording } = recorder.store.getState();
        const lastTimeMs = recorder.getTrack()?.points.at(-1)?.t ?? recording?.header.startedAtMs ?? 0;
        // Continuing an activity that was abandoned before the alarm would merge two outings.
        const isAbandoned = recording?.isRecovered && lastTimeMs < (this.getRing()?.dueAtMs ?? 0);
        if (isAbandoned) {
            const canSave = recording.stats.distanceM >= MIN_ACTIVITY_DISTANCE_M;
            await (canSave ? recorder.finishRecording() : recorder.discardRecording());
        }
        if (!recording || isAbandoned) {
            await recorder.startRecording("run");
            return;
        }
        if (recording.isRecovered) await recorder.continueRecording();
        if (recording.isPaused) await recorder.resumeRecording();
    }

    private async trackSteps(ring: AlarmRing): Promise<void> {
        const { pedometer, clock } = this.adapters;
        if (!(await pedometer.isUsable())) return;
        const pastStepCount = await pedometer.getStepCount(ring.dueAtMs, clock.now()).catch(() => null);
        const initialCount = Math.max(ring.progress, pastStepCount ?? 0);
        this.subscription ??= {
            ring,
            unsubscribe: pedometer.watchStepCount((stepCount) => this.reportProgress(ring, initialCount + stepCount)),
        };
        this.reportProgress(ring, initialCount);
    }

    /** The distance that a recording already has does not count. */
    private watchDistance(ring: AlarmRing): Unsubscribe {
        const initialRecording = this.recorder.store.getState().recording;
        return this.recorder.store.subscribe(({ recording }) => {
            if (!recording) return;
            const offsetM = recording.header.id === initialRecording?.header.id ? initialRecording.stats.distanceM : 0;
            this.reportProgress(ring, ring.progress + Math.floor(recording.stats.distanceM - offsetM));
        });
    }

    private reportProgress(ring: AlarmRing, progress: number): void {
        if (this.isCurrentTask(ring)) this.onProgress(progress);
    }

    private isCurrentTask({ alarm, task }: AlarmRing): boolean {
        const ring = this.getRing();
        return ring?.alarm === alarm && ring.task === task;
    }
}
