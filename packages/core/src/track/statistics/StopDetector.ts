import { getDistanceM } from "../../geo/geometry";
import { SECOND_MS } from "../../time/durations";
import type { TrackPoint } from "../track";
import type { FixSink } from "./FixFilter";

const STOP_SPEED_MPS = 0.5;
const MIN_STOP_MS = 10 * SECOND_MS;
const HALF_WINDOW_MS = 7 * SECOND_MS;

/** `isMoving` describes the edge that ends at `fix`. */
type MovementSink = { addFix(fix: TrackPoint, isMoving: boolean): void; endSpan(): void };

/** Classifies fixes by the displacement over a centered window, because jitter inflates point-to-point speed. */
export class StopDetector implements FixSink {
    isStopped = false;
    private window: TrackPoint[] = [];
    private centerIndex = 0;
    /** Slow fixes that become a stop if they last `MIN_STOP_MS`. */
    private slowFixes: TrackPoint[] = [];

    constructor(private readonly sink: MovementSink) {}

    addFix(fix: TrackPoint): void {
        this.window.push(fix);
        this.classifyUntil(fix.t - HALF_WINDOW_MS, fix);
    }

    endSpan(): void {
        const lastFix = this.window.at(-1);
        if (lastFix) this.classifyUntil(lastFix.t, lastFix);
        this.flushSlowFixes();
        this.isStopped = false;
        this.window = [];
        this.centerIndex = 0;
        this.sink.endSpan();
    }

    getUnclassifiedFixes(): TrackPoint[] {
        return [...this.slowFixes, ...this.window.slice(this.centerIndex)];
    }

    private classifyUntil(timeMs: number, last: TrackPoint): void {
        const { window } = this;
        for (let center = window[this.centerIndex]; center && center.t <= timeMs; center = window[++this.centerIndex]) {
            while ((window[1]?.t ?? Infinity) <= center.t - HALF_WINDOW_MS) {
                window.shift();
                this.centerIndex--;
            }
            const first = window[0] ?? center;
            const limitM = (STOP_SPEED_MPS * (last.t - first.t)) / SECOND_MS;
            const isSlow =
                getDistanceM(first, last) < limitM &&
                getDistanceM(first, center) < limitM &&
                getDistanceM(center, last) < limitM;
            this.isStopped = isSlow && (this.isStopped || center.t - (this.slowFixes[0] ?? center).t >= MIN_STOP_MS);
            this.slowFixes.push(center);
            if (!isSlow || this.isStopped) this.flushSlowFixes();
        }
    }

    private flushSlowFixes(): void {
        for (const fix of this.slowFixes) this.sink.addFix(fix, !this.isStopped);
        this.slowFixes.length = 0;
    }
}
