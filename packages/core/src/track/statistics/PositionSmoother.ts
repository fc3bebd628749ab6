import { getDistanceM, wrapDegrees } from "../../geo/geometry";
import { SECOND_MS } from "../../time/durations";
import type { TrackPoint } from "../track";
import type { FixSink } from "./FixFilter";
import type { JitterMeter } from "./JitterMeter";

/** The average reaches as far to each side as the athlete needs to cover this many times the jitter. */
const RADIUS_PER_JITTER = 12;
const MAX_RADIUS_MS = 12 * SECOND_MS;
const MIN_SPEED_MPS = 1;
/** The first fixes wait until the jitter estimate rests on this many. */
const WARM_UP_FIX_COUNT = 8;

/** Averages positions over a window that grows with the jitter, which adds distance. A clean track passes unchanged. */
export class PositionSmoother implements FixSink {
    private window: TrackPoint[] = [];
    private pendingIndex = 0;
    private radiusMs = 0;

    constructor(
        private readonly jitterMeter: JitterMeter,
        private readonly sink: FixSink,
    ) {}

    addFix(fix: TrackPoint): void {
        const { window, jitterMeter } = this;
        const first = window[0];
        if (first) {
            jitterMeter.addEdge(window[window.length - 1] ?? first, fix);
            const speedMps = Math.max(MIN_SPEED_MPS, (getDistanceM(first, fix) * SECOND_MS) / (fix.t - first.t));
            const radiusS = (RADIUS_PER_JITTER * jitterMeter.getJitterM()) / speedMps;
            this.radiusMs = Math.min(MAX_RADIUS_MS, radiusS * SECOND_MS);
        }
        window.push(fix);
        this.passFixesUntil(fix.t - (jitterMeter.fixCount < WARM_UP_FIX_COUNT ? MAX_RADIUS_MS : this.radiusMs));

        const minTimeMs = (window[this.pendingIndex] ?? fix).t - MAX_RADIUS_MS;
        for (; (window[0] ?? fix).t < minTimeMs; this.pendingIndex--) window.shift();
    }

    endSpan(): void {
        this.passFixesUntil(Infinity);
        this.window = [];
        this.pendingIndex = 0;
        this.sink.endSpan();
    }

    /** Returns the fixes that wait for later ones, as they would be passed on if the span ended now. */
    getPendingFixes(): TrackPoint[] {
        return this.window.slice(this.pendingIndex).map((fix, index) => this.smoothFix(fix, this.pendingIndex + index));
    }

    private passFixesUntil(timeMs: number): void {
        const { window } = this;
        for (let fix = window[this.pendingIndex]; fix && fix.t <= timeMs; fix = window[++this.pendingIndex]) {
            this.sink.addFix(this.smoothFix(fix, this.pendingIndex));
        }
    }

    /** Averages the chords around `fix` at its time, so that steady movement is unchanged at any fix interval. */
    private smoothFix(fix: TrackPoint, index: number): TrackPoint {
        const { window, radiusMs } = this;
        const { t, lat, lng } = fix;
        let weightSum = 1;
        let latSum = 0;
        let lngSum = 0;
        for (let offset = 1; offset <= index; offset++) {
            const before = window[index - offset];
            const after = window[index + offset];
            if (!before || !after) break;
            const durationMs = after.t - before.t;
            const weight = 2 - durationMs / radiusMs;
            if (weight <= 0) break;
            const fraction = (t - before.t) / durationMs;
            weightSum += weight;
            latSum += weight * (before.lat - lat + (after.lat - before.lat) * fraction);
            lngSum += weight * (wrapDegrees(before.lng - lng) + wrapDegrees(after.lng - before.lng) * fraction);
        }
        if (weightSum === 1) return fix;
        const { altM, accuracyM, speedMps, steps } = fix;
        return {
            t,
            lat: lat + latSum / weightSum,
            lng: wrapDegrees(lng + lngSum / weightSum),
            altM,
            accuracyM,
            speedMps,
            steps,
        };
    }
}
