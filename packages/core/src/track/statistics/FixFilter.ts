import { getDistanceM } from "../../geo/geometry";
import { MINUTE_MS, SECOND_MS } from "../../time/durations";
import { MAX_ACCURACY_M, type TrackPoint } from "../track";

const MAX_GAP_MS = 10 * MINUTE_MS;
const SPIKE_DETOUR_M = 20;

export type FixSink = { addFix(fix: TrackPoint): void; endSpan(): void };

/** Drops inaccurate, repeated and implausible fixes, and passes the others on with a delay of one fix. */
export class FixFilter {
    private lastTimeMs = -Infinity;
    private reference: TrackPoint | undefined;
    /** The fixes after `reference`, or the candidates for it, that later fixes have yet to confirm. */
    private unconfirmed: TrackPoint[] = [];

    constructor(
        private readonly maxSpeedMps: number,
        private readonly sink: FixSink,
    ) {}

    addFix(fix: TrackPoint): void {
        if ((fix.accuracyM ?? 0) > MAX_ACCURACY_M || fix.t <= this.lastTimeMs) return;
        this.lastTimeMs = fix.t;
        if (fix.t - (this.unconfirmed.at(-1)?.t ?? fix.t) > MAX_GAP_MS) this.endSpan();

        const held = this.unconfirmed[0];
        if (!this.reference || !held) {
            this.addCandidate(fix);
        } else if (isSpike(this.reference, held, fix)) {
            this.unconfirmed[0] = fix;
        } else if (this.isReachable(held, fix)) {
            this.confirmFix(held);
            this.unconfirmed[0] = fix;
        }
    }

    endSpan(): void {
        const [first, second] = this.unconfirmed;
        if (this.reference || (first && second && this.isReachable(first, second))) {
            for (const fix of this.unconfirmed) this.confirmFix(fix);
        }
        this.reference = undefined;
        this.unconfirmed = [];
        this.sink.endSpan();
    }

    /** A fix becomes the reference only once the next two agree with it; a bad one would lock good ones out. */
    private addCandidate(fix: TrackPoint): void {
        const [first, second] = this.unconfirmed;
        if (!first || !second) {
            this.unconfirmed.push(fix);
            return;
        }
        const isNear = getDistanceM(first, second) <= MAX_ACCURACY_M + 3 * getDistanceM(second, fix);
        if (isNear && this.isReachable(first, second) && this.isReachable(second, fix)) {
            this.confirmFix(first);
            this.confirmFix(second);
            this.unconfirmed = [fix];
        } else {
            this.unconfirmed = [second, fix];
        }
    }

    private confirmFix(fix: TrackPoint): void {
        this.reference = fix;
        this.sink.addFix(fix);
    }

    private isReachable(from: TrackPoint, to: TrackPoint): boolean {
        return getDistanceM(from, to) <= (this.maxSpeedMps * (to.t - from.t)) / SECOND_MS;
    }
}

function isSpike(before: TrackPoint, fix: TrackPoint, after: TrackPoint): boolean {
    if (after.t - before.t > 5 * SECOND_MS) return false;
    return getDistanceM(before, fix) + getDistanceM(fix, after) > 2 * getDistanceM(before, after) + SPIKE_DETOUR_M;
}
