import { getDistanceM } from "../../geo/geometry";
import { getPathLengthM } from "../../geo/path";
import { SECOND_MS } from "../../time/durations";
import { MAX_SPEED_MPS, type ActivityStats, type Pause, type Track, type TrackPoint, type TrackSample } from "../track";
import { ElevationMeter } from "./ElevationMeter";
import { FixFilter } from "./FixFilter";
import { SpeedMeter } from "./SpeedMeter";
import { StopDetector } from "./StopDetector";
import { TurnDetector } from "./TurnDetector";

export type LiveStats = Pick<ActivityStats, "distanceM" | "movingSeconds" | "avgSpeedMps"> & {
    currentSpeedMps: number;
    isAutoPaused: boolean;
    /** The time of the fix at which `distanceM` was reached, or null before the first kept fix. */
    timeMs: number | null;
    /** The last classified fix and the kept fixes after it. The totals above include them. */
    tail: TrackPoint[];
};

/** `isSpanStart` marks the first sample, and the first after a pause or a long gap. */
export type SampleListener = (sample: TrackSample, isSpanStart: boolean) => void;

/** Computes every statistic of a track one point at a time, in constant time and memory per point. */
export class TrackAccumulator {
    private readonly elevationMeter = new ElevationMeter();
    private readonly speedMeter = new SpeedMeter();
    private readonly turnDetector = new TurnDetector();
    private readonly stopDetector: StopDetector;
    private readonly fixFilter: FixFilter;
    private readonly isAutoPauseEnabled: boolean;
    private pauses: readonly Pause[];
    private pauseIndex = 0;
    private previousFix: TrackPoint | undefined;
    private distanceM = 0;
    private movingMs = 0;
    private previousSteps: number | undefined;
    private stepCount = 0;

    constructor(
        { type, pauses, isAutoPauseEnabled = true }: Omit<Track, "points">,
        private readonly onSample?: SampleListener,
    ) {
        this.pauses = [...pauses].sort((left, right) => left.startTimeMs - right.startTimeMs);
        this.isAutoPauseEnabled = isAutoPauseEnabled;
        this.stopDetector = new StopDetector({
            addFix: (fix, isMoving) => this.addClassifiedFix(fix, isMoving || !isAutoPauseEnabled),
            endSpan: () => {
                this.previousFix = undefined;
                this.turnDetector.endSpan();
            },
        });
        this.fixFilter = new FixFilter(MAX_SPEED_MPS[type], this.stopDetector);
    }

    /** Adds a batch in any order. A point older than an earlier batch is dropped. */
    addPoints(points: readonly TrackPoint[]): void {
        for (const point of [...points].sort((left, right) => left.t - right.t)) {
            if (this.advancePauses(point.t)) continue;
            if (typeof point.steps === "number") {
                this.stepCount += Math.max(0, point.steps - (this.previousSteps ?? point.steps));
                this.previousSteps = point.steps;
            }
            this.fixFilter.addFix(point);
        }
    }

    /** Replaces the pauses after the last one was closed or another was appended. */
    setPauses(pauses: readonly Pause[]): void {
        this.pauses = pauses;
    }

    /** Settles the fixes that were waiting for later ones. Call it at the end of the track. */
    endSpan(): void {
        this.fixFilter.endSpan();
        this.previousSteps = undefined;
    }

    getStats(): ActivityStats {
        const movingSeconds = this.movingMs / SECOND_MS;
        const avgSpeedMps = getRate(this.distanceM, movingSeconds);
        return {
            distanceM: this.distanceM,
            movingSeconds,
            elevGainM: this.elevationMeter.getGainM(this.distanceM),
            maxSpeedMps: Math.max(this.speedMeter.maxSpeedMps, avgSpeedMps),
            avgSpeedMps,
            cadenceSpm: Math.round(getRate(this.stepCount, movingSeconds) * 60) || null,
            sharpTurns: this.turnDetector.getTurns(),
        };
    }

    getLiveStats(): LiveStats {
        const isAutoPaused = this.isAutoPauseEnabled && this.stopDetector.isStopped;
        const pendingFixes = isAutoPaused ? [] : this.stopDetector.getUnclassifiedFixes();
        const tail = this.previousFix ? [this.previousFix, ...pendingFixes] : pendingFixes;
        const [first, last] = [tail[0], tail.at(-1)];
        const tailSeconds = first && last ? (last.t - first.t) / SECOND_MS : 0;
        const tailLengthM = getPathLengthM(tail);
        const distanceM = this.distanceM + tailLengthM;
        const movingSeconds = this.movingMs / SECOND_MS + tailSeconds;
        return {
            distanceM,
            movingSeconds,
            avgSpeedMps: getRate(distanceM, movingSeconds),
            currentSpeedMps: getRate(tailLengthM, tailSeconds),
            isAutoPaused,
            timeMs: last?.t ?? null,
            tail,
        };
    }

    /** Ends the span at each pause that started before `timeMs`, and returns whether `timeMs` is inside one. */
    private advancePauses(timeMs: number): boolean {
        const { pauses } = this;
        for (
            let pause = pauses[this.pauseIndex];
            pause && pause.startTimeMs < timeMs;
            pause = pauses[++this.pauseIndex]
        ) {
            this.endSpan();
            if (timeMs < pause.endTimeMs) return true;
        }
        return false;
    }

    private addClassifiedFix(fix: TrackPoint, isMoving: boolean): void {
        const { previousFix } = this;
        this.previousFix = fix;
        if (previousFix) {
            if (!isMoving) return;
            this.distanceM += getDistanceM(previousFix, fix);
            this.movingMs += fix.t - previousFix.t;
        }
        const sample = { ...fix, distanceM: this.distanceM, movingSeconds: this.movingMs / SECOND_MS };
        this.elevationMeter.addSample(sample);
        this.speedMeter.addSample(sample);
        this.turnDetector.addSample(sample);
        this.onSample?.(sample, !previousFix);
    }
}

function getRate(amount: number, durationS: number): number {
    return durationS > 0 ? amount / durationS : 0;
}
