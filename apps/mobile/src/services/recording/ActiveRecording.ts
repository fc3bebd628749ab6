import {
    MINUTE_MS,
    quantizePoints,
    SECOND_MS,
    TrackAccumulator,
    type ActivityHeader,
    type LatLng,
    type LiveStats,
    type TrackPoint,
} from "@lapwing/core";
import type { PlatformAdapters } from "../../adapters/PlatformAdapters";
import { readTrackChunks, removeTrackChunks, TrackWriter } from "../activities/trackChunks";
import { getUserKey, openStoredValue, type StoredValue } from "../storage/storedValue";
import { LiveRoute } from "./LiveRoute";
import {
    isPaused,
    recordingHeaderSchema,
    reduceRecording,
    type RecordingAction,
    type RecordingHeader,
} from "./recordingHeader";
import { StepCounter } from "./StepCounter";

const FLUSH_INTERVAL_MS = 5 * SECOND_MS;
/** A relaunch within this time of the last point continues the line. A later one starts after a pause. */
const MAX_RELAUNCH_GAP_MS = 30 * SECOND_MS;
const MAX_FIX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

type Adapters = Pick<PlatformAdapters, "storage" | "pedometer" | "clock">;

export type RecordingSnapshot = {
    header: RecordingHeader;
    isPaused: boolean;
    stats: LiveStats;
    paths: LatLng[][];
    /** True from a relaunch until the athlete answers the resume prompt. */
    isRecovered: boolean;
    /** True while points are held in memory because the storage refused them. */
    hasStorageFailure: boolean;
};

function openHeader({ storage }: Adapters, userId: string): StoredValue<RecordingHeader> {
    return openStoredValue(storage, getUserKey(userId, "recording"), recordingHeaderSchema);
}

/** One unfinished activity, in memory and in storage. Its methods must not overlap. */
export class ActiveRecording {
    readonly points: TrackPoint[] = [];
    isRecovered = false;
    private readonly accumulator: TrackAccumulator;
    private readonly route = new LiveRoute();
    private readonly writer: TrackWriter;
    private readonly stepCounter: StepCounter;
    private storedHeader: RecordingHeader;
    private flushedTimeMs = 0;
    private hasStorageFailure = false;
    /** True from a relaunch until the time that the closed app missed has been accounted for. */
    private hasOpenGap = false;

    private constructor(
        private readonly adapters: Adapters,
        public header: RecordingHeader,
        chunkCount: number,
    ) {
        this.storedHeader = header;
        this.accumulator = new TrackAccumulator(header, (sample, isSpanStart) =>
            this.route.addPosition(sample, isSpanStart),
        );
        this.writer = new TrackWriter(adapters.storage, { userId: header.userId, activityId: header.id }, chunkCount);
        this.stepCounter = new StepCounter(adapters.pedometer);
    }

    static async create(adapters: Adapters, header: RecordingHeader): Promise<ActiveRecording> {
        await openHeader(adapters, header.userId).write(header);
        return new ActiveRecording(adapters, header, 0).startSensors();
    }

    static async restore(adapters: Adapters, userId: string): Promise<ActiveRecording | null> {
        const header = await openHeader(adapters, userId).read();
        if (!header) return null;
        const { points, chunkCount } = await readTrackChunks(adapters.storage, { userId, activityId: header.id });
        const recording = new ActiveRecording(adapters, header, chunkCount);
        recording.accumulatePoints(points);
        recording.isRecovered = true;
        recording.hasOpenGap = true;
        if (isPaused(header)) recording.accumulator.endSpan();
        return recording.startSensors();
    }

    getSnapshot(): RecordingSnapshot {
        const { header, isRecovered, hasStorageFailure } = this;
        return {
            header,
            isRecovered,
            hasStorageFailure,
            isPaused: isPaused(header),
            stats: this.accumulator.getLiveStats(),
            paths: this.route.getPaths(),
        };
    }

    async addFixes(fixes: TrackPoint[]): Promise<void> {
        const maxTimeMs = this.adapters.clock.now() + MAX_FIX_CLOCK_SKEW_MS;
        const newFixes = isPaused(this.header)
            ? []
            : fixes.filter(({ t }) => t >= this.header.startedAtMs && t <= maxTimeMs);
        if (newFixes[0]) this.closeGap(newFixes[0].t);
        this.appendPoints(newFixes);
        if (this.hasStorageFailure || this.getLastTimeMs() - this.flushedTimeMs >= FLUSH_INTERVAL_MS)
            await this.flushOrDefer();
    }

    async pause(): Promise<void> {
        const timeMs = await this.settleLastPoint();
        this.dispatchAction({ type: "pause", timeMs });
        this.accumulator.endSpan();
        await this.flushOrDefer();
    }

    async resume(): Promise<void> {
        const timeMs = this.adapters.clock.now();
        await this.stepCounter.refreshReading(timeMs);
        this.hasOpenGap &&= !isPaused(this.header);
        this.dispatchAction({ type: "resume", timeMs });
        await this.flushOrDefer();
    }

    async acknowledgeRecovery(): Promise<void> {
        this.isRecovered = false;
        this.closeGap(this.adapters.clock.now());
        await this.flushOrDefer();
    }

    /** Writes every point, and returns the header of the finished activity. Rejects when the storage fails. */
    async prepareFinish(): Promise<ActivityHeader> {
        const timeMs = await this.settleLastPoint();
        await this.writer.flushChunks();
        const pauses = [...this.header.pauses];
        const finalPause = isPaused(this.header) ? pauses.pop() : undefined;
        const endedAtMs = this.points.reduce((maxMs, { t }) => Math.max(maxMs, t), finalPause?.startTimeMs ?? timeMs);
        return { ...this.header, pauses, endedAtMs };
    }

    removeTrack(): Promise<void> {
        return removeTrackChunks(this.adapters.storage, { userId: this.header.userId, activityId: this.header.id });
    }

    removeHeader(): Promise<void> {
        return openHeader(this.adapters, this.header.userId).remove();
    }

    stopSensors(): void {
        this.stepCounter.stopCounting();
    }

    /** Writes what changed. After a failure it stays in memory, and the next fix retries. */
    async flushOrDefer(): Promise<void> {
        try {
            if (this.storedHeader !== this.header)
                await openHeader(this.adapters, this.header.userId).write(this.header);
            this.storedHeader = this.header;
            await this.writer.flushChunks();
            this.flushedTimeMs = this.getLastTimeMs();
            this.hasStorageFailure = false;
        } catch {
            this.hasStorageFailure = true;
        }
    }

    private async startSensors(): Promise<this> {
        if (this.header.type === "run") await this.stepCounter.startCounting(this.adapters.clock.now());
        return this;
    }

    /** Repeats the last fix if the step reading has advanced since, and returns the time at which recording stops. */
    private async settleLastPoint(): Promise<number> {
        if (this.hasOpenGap) return this.getLastTimeMs();
        const nowMs = this.adapters.clock.now();
        await this.stepCounter.refreshReading(nowMs);
        const lastPoint = this.points.at(-1);
        const spanStartMs = this.header.pauses.at(-1)?.endTimeMs ?? 0;
        if (lastPoint && lastPoint.t >= spanStartMs && lastPoint.steps !== this.stepCounter.reading)
            this.appendPoints([lastPoint]);
        return Math.max(nowMs, this.getLastTimeMs());
    }

    private closeGap(timeMs: number): void {
        if (this.hasOpenGap && !isPaused(this.header) && timeMs - this.getLastTimeMs() > MAX_RELAUNCH_GAP_MS) {
            this.dispatchAction({
                type: "pause",
                timeMs: Math.max(this.getLastTimeMs(), this.header.pauses.at(-1)?.endTimeMs ?? 0),
            });
            this.dispatchAction({ type: "resume", timeMs });
        }
        this.hasOpenGap = false;
    }

    private dispatchAction(action: RecordingAction): void {
        this.header = reduceRecording(this.header, action);
        this.accumulator.setPauses(this.header.pauses);
    }

    private appendPoints(fixes: TrackPoint[]): void {
        const points = quantizePoints(fixes.map((fix) => ({ ...fix, steps: this.stepCounter.reading })));
        this.writer.appendPoints(points);
        this.accumulatePoints(points);
    }

    private accumulatePoints(points: TrackPoint[]): void {
        for (const point of points) this.points.push(point);
        this.accumulator.addPoints(points);
    }

    private getLastTimeMs(): number {
        return this.points.at(-1)?.t ?? this.header.startedAtMs;
    }
}
