import { getDistanceM } from "../../geo/geometry";
import { SECOND_MS } from "../../time/durations";
import { MAX_ACCURACY_M, MAX_FIX_GAP_MS, type TrackPoint } from "../track";

/** Denser fixes add only noise, and would make every later window arbitrarily large. */
const MIN_INTERVAL_MS = 200;
/** How many fixes must agree to start a line, and to move it to a position that the athlete cannot have reached. */
const START_FIX_COUNT = 3;
const JUMP_FIX_COUNT = 10;
/** A first fix is a cached one when its edge is this many times as long as the next. */
const STALE_EDGE_RATIO = 3;
const SPIKE_DETOUR_RATIO = 1.25;
const SPIKE_DETOUR_M = 10;

export type FixSink = { addFix(fix: TrackPoint): void; endSpan(): void };

/** Drops inaccurate, repeated and implausible fixes, and passes the others on with a delay of one fix. */
export class FixFilter implements FixSink {
    private lastTimeMs = -Infinity;
    private passedFix: TrackPoint | undefined;
    private passedSpeedMps = 0;
    /** The end of the line. The next fix tells whether it is a spike. */
    private heldFix: TrackPoint | undefined;
    private heldEdgeM = 0;
    /** Consecutive fixes that agree with each other, but do not continue the line. */
    private candidates: TrackPoint[] = [];

    constructor(
        private readonly maxSpeedMps: number,
        private readonly sink: FixSink,
    ) {}

    addFix(fix: TrackPoint): void {
        const hasPosition = fix.lat !== 0 || fix.lng !== 0;
        if (!hasPosition || (fix.accuracyM ?? 0) > MAX_ACCURACY_M || fix.t - this.lastTimeMs < MIN_INTERVAL_MS) return;
        if (fix.t - (this.heldFix?.t ?? this.lastTimeMs) > MAX_FIX_GAP_MS) this.endSpan();
        this.lastTimeMs = fix.t;

        const { heldFix } = this;
        const edgeM = heldFix ? getDistanceM(heldFix, fix) : Infinity;
        const candidate = this.candidates.at(-1);
        const candidateEdgeM = candidate ? getDistanceM(candidate, fix) : Infinity;
        if (candidateEdgeM < edgeM && this.isReachable(candidate, fix, candidateEdgeM)) {
            this.addCandidate(fix);
        } else if (this.isReachable(heldFix, fix, edgeM)) {
            if (candidate) this.candidates = [];
            this.extendLine(fix, edgeM);
        } else {
            this.candidates = [fix];
        }
    }

    endSpan(): void {
        if (!this.heldFix && this.candidates.length > 1) this.acceptCandidates();
        if (this.heldFix) this.sink.addFix(this.heldFix);
        this.passedFix = this.heldFix = undefined;
        this.candidates = [];
        this.sink.endSpan();
    }

    private addCandidate(fix: TrackPoint): void {
        const { candidates, heldFix, passedFix } = this;
        if (candidates.push(fix) === START_FIX_COUNT && hasStaleStart(candidates)) candidates.shift();
        const [first = fix] = candidates;
        const isJump = heldFix && !this.isReachable(passedFix, first, getDistanceM(passedFix ?? first, first));
        if (candidates.length >= (isJump ? JUMP_FIX_COUNT : START_FIX_COUNT)) this.acceptCandidates();
    }

    /** Drops the held fix, which the candidates contradict. A jump that remains ends the span and adds no distance. */
    private acceptCandidates(): void {
        this.heldFix = undefined;
        for (const fix of this.candidates.splice(0)) {
            const previous = this.heldFix ?? this.passedFix;
            const edgeM = getDistanceM(previous ?? fix, fix);
            if (!this.isReachable(previous, fix, edgeM)) {
                this.passedFix = undefined;
                this.sink.endSpan();
            }
            this.extendLine(fix, edgeM);
        }
    }

    private extendLine(fix: TrackPoint, edgeM: number): void {
        const { passedFix, heldFix, heldEdgeM } = this;
        this.heldFix = fix;
        this.heldEdgeM = edgeM;
        if (!heldFix) return;
        if (passedFix && this.isSpike(passedFix, fix, heldEdgeM + edgeM)) {
            this.heldEdgeM = getDistanceM(passedFix, fix);
            return;
        }
        this.passedSpeedMps = passedFix ? (heldEdgeM * SECOND_MS) / (heldFix.t - passedFix.t) : 0;
        this.passedFix = heldFix;
        this.sink.addFix(heldFix);
    }

    /** A real corner also makes a detour, but at the speed that the athlete already had. */
    private isSpike(before: TrackPoint, after: TrackPoint, detourM: number): boolean {
        const limitM = (detourM - SPIKE_DETOUR_M) / SPIKE_DETOUR_RATIO;
        const expectedM = (this.passedSpeedMps * (after.t - before.t)) / SECOND_MS;
        return expectedM < limitM && getDistanceM(before, after) < limitM;
    }

    private isReachable(from: TrackPoint | undefined, to: TrackPoint, distanceM: number): boolean {
        return from !== undefined && distanceM <= (this.maxSpeedMps * (to.t - from.t)) / SECOND_MS;
    }
}

function hasStaleStart([first, second, third]: TrackPoint[]): boolean {
    if (!first || !second || !third) return false;
    return getDistanceM(first, second) > MAX_ACCURACY_M + STALE_EDGE_RATIO * getDistanceM(second, third);
}
