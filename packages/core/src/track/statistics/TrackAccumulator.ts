import { getPathLengthM } from "../../geo/path";
import { SECOND_MS } from "../../time/durations";
import { MAX_SPEED_MPS, type ActivityStats, type Pause, type Track, type TrackPoint, type TrackSample } from "../track";
import { CadenceMeter } from "./CadenceMeter";
import { ElevationMeter } from "./ElevationMeter";
import { FixFilter } from "./FixFilter";
import { JitterMeter } from "./JitterMeter";
import { PositionSmoother } from "./PositionSmoother";
import { getRate, SpeedMeter } from "./SpeedMeter";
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

/** `isSpanStart` marks the first sample, and the first after a pause, a long gap or a jump. */
export type SampleListener = (sample: TrackSample, isSpanStart: boolean) => void;

/**
 * Computes every statistic of a track one point at a time, in constant time and memory per point. A point passes
 * through `FixFilter`, `PositionSmoother` and `StopDetector`, then reaches the meters as a sample.
 */
export class TrackAccumulator {
    private readonly cadenceMeter = new CadenceMeter();
    private readonly elevationMeter = new ElevationMeter();
    private readonly speedMeter = new SpeedMeter();
    private readonly turnDetector = new TurnDetector();
    private readonly stopDetector: StopDetector;
    private readonly smoother: PositionSmoother;
    private readonly fixFilter: FixFilter;
    private readonly isRun: boolean;
    private readonly isAutoPauseEnabled: boolean;
    private pauses: readonly Pause[];
    private pauseIndex = 0;
    private previousFix: TrackPoint | undefined;
    private distanceM = 0;
    private movingMs = 0;

    constructor(
        { type, pauses, isAutoPauseEnabled = true }: Omit<Track, "points">,
        private readonly onSample?: SampleListener,
    ) {
        this.pauses = [...pauses].sort((left, right) => left.startTimeMs - right.startTimeMs);
        this.isRun = type === "run";
        this.isAutoPauseEnabled = isAutoPauseEnabled;
        const jitterMeter = new JitterMeter();
        this.stopDetector = new StopDetector(jitterMeter, {
            addFix: (fix, edgeLengthM, isMoving) => this.addClassifiedFix(fix, edgeLengthM, isMoving),
            endSpan: () => {
                this.previousFix = undefined;
                this.elevationMeter.endSpan();
                this.speedMeter.endSpan();
                this.turnDetector.endSpan();
            },
        });
        this.smoother = new PositionSmoother(jitterMeter, this.stopDetector);
        this.fixFilter = new FixFilter(MAX_SPEED_MPS[type], this.smoother);
    }

    /** Adds a batch in any order. A point older than an earlier batch is dropped. */
    addPoints(points: readonly TrackPoint[]): void {
        for (const point of [...points].sort((left, right) => left.t - right.t)) {
            if (this.advancePauses(point.t)) continue;
            if (typeof point.steps === "number") this.cadenceMeter.addReading(point.steps, this.movingMs / SECOND_MS);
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
        this.cadenceMeter.endSpan();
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
            cadenceSpm: this.isRun ? this.cadenceMeter.getCadenceSpm(movingSeconds) : null,
            sharpTurns: this.turnDetector.getTurns(),
        };
    }

    getLiveStats(): LiveStats {
        const isAutoPaused = this.isAutoPauseEnabled && this.stopDetector.isStopped;
        const tail = this.previousFix ? [this.previousFix] : [];
        if (!isAutoPaused) tail.push(...this.stopDetector.getPendingFixes(), ...this.smoother.getPendingFixes());
        const [first, last] = [tail[0], tail.at(-1)];
        const distanceM = this.distanceM + getPathLengthM(tail);
        const movingSeconds = (this.movingMs + (first && last ? last.t - first.t : 0)) / SECOND_MS;
        return {
            distanceM,
            movingSeconds,
            avgSpeedMps: getRate(distanceM, movingSeconds),
            currentSpeedMps: isAutoPaused ? 0 : this.speedMeter.getCurrentSpeedMps(distanceM, movingSeconds),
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

    private addClassifiedFix(fix: TrackPoint, edgeLengthM: number, isMoving: boolean): void {
        const { previousFix } = this;
        this.previousFix = fix;
        if (!isMoving && this.isAutoPauseEnabled) return;
        this.distanceM += edgeLengthM;
        this.movingMs += fix.t - (previousFix ?? fix).t;

        // A literal is much faster than a spread that adds properties.
        const { t, lat, lng, altM, accuracyM, speedMps, steps } = fix;
        const { distanceM } = this;
        const movingSeconds = this.movingMs / SECOND_MS;
        const sample = { t, lat, lng, altM, accuracyM, speedMps, steps, distanceM, movingSeconds };
        this.speedMeter.addSample(sample);
        if (isMoving) {
            this.elevationMeter.addSample(sample);
            this.turnDetector.addSample(sample);
        }
        this.onSample?.(sample, !previousFix);
    }
}
