import {
    MINUTE_MS,
    quantizePoints,
    SECOND_MS,
    type ActivityHeader,
    type LatLng,
    type LiveStats,
    type TrackPoint,
} from "@lapwing/core";
import type { PlatformAdapters } from "../../adapters/PlatformAdapters";
import { readTrackChunks, TrackWriter } from "../activities/trackChunks";
import { LiveTrack } from "./LiveTrack";
import {
    isPaused,
    isRecordedTime,
    openRecordingHeader,
    reduceRecording,
    type RecordingAction,
    type RecordingHeader,
} from "./recordingHeader";
import { StepCounter } from "./StepCounter";

const MAX_UNWRITTEN_MS = 5 * SECOND_MS;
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

/** One unfinished activity, in memory and in storage. Its methods must not overlap. */
export class ActiveRecording {
    private readonly track: LiveTrack;
    private readonly writer: TrackWriter;
    private readonly stepCounter: StepCounter;
    private storedHeader: RecordingHeader;
    private flushedTimeMs = 0;
    private isRecovered = false;
    private hasStorageFailure = false;
    /** True from a relaunch until the time that the closed app missed has been accounted for. */
    private hasOpenGap = false;

    private constructor(
        private readonly adapters: Adapters,
        public header: RecordingHeader,
        readonly points: TrackPoint[],
        chunkCount: number,
    ) {
        this.storedHeader = header;
        this.track = new LiveTrack(header, points);
        this.writer = new TrackWriter(adapters.storage, { userId: header.userId, activityId: header.id }, chunkCount);
        this.stepCounter = new StepCounter(adapters.pedometer);
    }

    static async create(adapters: Adapters, header: RecordingHeader): Promise<ActiveRecording> {
        await openRecordingHeader(adapters.storage, header.userId).write(header);
        return new ActiveRecording(adapters, header, [], 0).startSensors();
    }

    static async restore(adapters: Adapters, userId: string): Promise<ActiveRecording | null> {
        const header = await openRecordingHeader(adapters.storage, userId).read();
        if (!header) return null;
        const { points, chunkCount } = await readTrackChunks(adapters.storage, { userId, activityId: header.id });
        const recording = new ActiveRecording(adapters, header, points, chunkCount);
        recording.isRecovered = true;
        recording.hasOpenGap = !isPaused(header);
        return recording.startSensors();
    }

    getSnapshot(): RecordingSnapshot {
        const { header, isRecovered, hasStorageFailure } = this;
        return { header, isRecovered, hasStorageFailure, isPaused: isPaused(header), ...this.track.getSnapshot() };
    }

    /** A fix counts by its own time, not by when it arrives. */
    async addFixes(fixes: TrackPoint[]): Promise<void> {
        const nowMs = this.adapters.clock.now();
        const previousTimeMs = this.getLastTimeMs();
        const validFixes = fixes.filter(
            ({ t, lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && t <= nowMs + MAX_FIX_CLOCK_SKEW_MS,
        );
        for (const point of quantizePoints(validFixes).sort((left, right) => left.t - right.t)) this.addPoint(point);

        const nextFixTimeMs = 2 * this.getLastTimeMs() - previousTimeMs;
        if (!this.hasStorageFailure && nextFixTimeMs - this.flushedTimeMs <= MAX_UNWRITTEN_MS) return;
        void this.stepCounter.refreshReading(nowMs);
        await this.flushOrDefer();
    }

    async pause(): Promise<void> {
        this.dispatchAction({ type: "pause", timeMs: await this.prepareStop() });
        this.hasOpenGap = false;
        await this.flushOrDefer();
    }

    async resume(): Promise<void> {
        const timeMs = this.adapters.clock.now();
        await this.stepCounter.refreshReading(timeMs);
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
        const timeMs = await this.prepareStop();
        await this.flushOrDefer();
        const { userId, guidePolyline, ...header } = this.header;
        if (this.hasStorageFailure) throw new Error(`storage refused the points of activityId=${header.id}`);
        const pauses = [...header.pauses];
        const finalPause = isPaused(header) ? pauses.pop() : undefined;
        return { ...header, pauses, endedAtMs: finalPause?.startTimeMs ?? timeMs };
    }

    stopSensors(): void {
        this.stepCounter.stopCounting();
    }

    /** Writes what changed. After a failure it stays in memory, and the next fix retries. */
    async flushOrDefer(): Promise<void> {
        const { header } = this;
        try {
            if (this.storedHeader !== header)
                await openRecordingHeader(this.adapters.storage, header.userId).write(header);
            this.storedHeader = header;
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

    private addPoint(point: TrackPoint): void {
        if (!isRecordedTime(this.header, point.t)) return;
        const isLate = point.t <= this.getLastTimeMs();
        if (!isLate) this.closeGap(point.t);
        // The present reading on an earlier point would count its steps twice.
        point.steps = isLate ? null : this.stepCounter.reading;
        if (!this.track.addPoint(point)) return;
        this.writer.appendPoints([point]);
        if (isLate) this.flushedTimeMs = 0;
    }

    /**
     * Returns the time at which recording stops. Steps taken in a pocket are reported only on return to the app, often
     * indoors with no fix to follow, so the last point takes the present reading.
     */
    private async prepareStop(): Promise<number> {
        if (this.hasOpenGap) return this.getLastTimeMs();
        const nowMs = this.adapters.clock.now();
        await this.stepCounter.refreshReading(nowMs);
        const lastPoint = this.points.at(-1);
        if (!isPaused(this.header) && lastPoint?.t === this.getLastTimeMs()) {
            this.writer.amendSteps(lastPoint, this.stepCounter.reading);
        }
        return Math.max(nowMs, this.getLastTimeMs());
    }

    private closeGap(timeMs: number): void {
        if (this.hasOpenGap && timeMs - this.getLastTimeMs() > MAX_RELAUNCH_GAP_MS) {
            this.dispatchAction({ type: "pause", timeMs: this.getLastTimeMs() });
            this.dispatchAction({ type: "resume", timeMs });
        }
        this.hasOpenGap = false;
    }

    private dispatchAction(action: RecordingAction): void {
        this.header = reduceRecording(this.header, action);
        this.track.setHeader(this.header);
    }

    /** Returns the time of the last point, or of the last Start, Pause or Resume if that is later. */
    private getLastTimeMs(): number {
        const { header } = this;
        const commandTimeMs = header.pauses.at(-1)?.[isPaused(header) ? "startTimeMs" : "endTimeMs"];
        return Math.max(this.points.at(-1)?.t ?? 0, commandTimeMs ?? header.startedAtMs);
    }
}
