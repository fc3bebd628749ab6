import { getDistanceM } from "../../geo/geometry";
import { SECOND_MS } from "../../time/durations";
import type { TrackPoint } from "../track";
import type { FixSink } from "./FixFilter";
import type { JitterMeter } from "./JitterMeter";

const STOP_SPEED_MPS = 0.5;
const MIN_STOP_MS = 10 * SECOND_MS;
/** The window that ends a stop is longer on a noisy track, so that drift does not look like a departure. */
const DEPARTURE_MS_PER_JITTER_M = 30 * SECOND_MS;
const MAX_DEPARTURE_MS = 60 * SECOND_MS;

/** The line from the previous fix to `fix`. */
type Edge = { fix: TrackPoint; lengthM: number; isSlow: boolean };

type MovementSink = { addFix(fix: TrackPoint, edgeLengthM: number, isMoving: boolean): void; endSpan(): void };

/** Finds stops by the displacement over a window, and their exact start and end by the speed of single edges. */
export class StopDetector implements FixSink {
    isStopped = false;
    private passedFix: TrackPoint | undefined;
    private readonly pendingEdges: Edge[] = [];

    constructor(
        private readonly jitterMeter: JitterMeter,
        private readonly sink: MovementSink,
    ) {}

    addFix(fix: TrackPoint): void {
        const { pendingEdges } = this;
        const previous = pendingEdges.at(-1)?.fix ?? this.passedFix ?? fix;
        const lengthM = getDistanceM(previous, fix);
        const edge = { fix, lengthM, isSlow: isSlow(lengthM, fix.t - previous.t) };
        pendingEdges.push(edge);
        if (this.isStopped) this.detectDeparture(fix);
        else this.detectStop(edge);
    }

    endSpan(): void {
        if (this.isStopped) this.endStop();
        while (this.pendingEdges.length > 0) this.passEdge();
        this.passedFix = undefined;
        this.sink.endSpan();
    }

    getPendingFixes(): TrackPoint[] {
        return this.pendingEdges.map((edge) => edge.fix);
    }

    private detectStop(lastEdge: Edge): void {
        const { pendingEdges } = this;
        const { fix } = lastEdge;
        for (; pendingEdges[0]; this.passEdge()) {
            if (!pendingEdges[0].isSlow) continue;
            const start = this.passedFix ?? fix;
            if (fix.t - start.t < MIN_STOP_MS) return;
            this.isStopped = lastEdge.isSlow && isSlow(getDistanceM(start, fix), fix.t - start.t);
            if (this.isStopped) return;
        }
    }

    private detectDeparture(fix: TrackPoint): void {
        const windowMs = Math.min(
            MAX_DEPARTURE_MS,
            MIN_STOP_MS + DEPARTURE_MS_PER_JITTER_M * this.jitterMeter.getJitterM(),
        );
        while ((this.pendingEdges[0]?.fix ?? fix).t <= fix.t - windowMs) this.passEdge();
        const start = this.passedFix ?? fix;
        if (!isSlow(getDistanceM(start, fix), Math.max(windowMs, fix.t - start.t))) this.endStop();
    }

    /** The stop ends with its last slow edge. */
    private endStop(): void {
        const stoppedEdgeCount = this.pendingEdges.findLastIndex((edge) => edge.isSlow) + 1;
        for (let index = 0; index < stoppedEdgeCount; index++) this.passEdge();
        this.isStopped = false;
    }

    private passEdge(): void {
        const edge = this.pendingEdges.shift();
        if (!edge) return;
        this.passedFix = edge.fix;
        this.sink.addFix(edge.fix, edge.lengthM, !this.isStopped);
    }
}

function isSlow(distanceM: number, durationMs: number): boolean {
    return distanceM < (STOP_SPEED_MPS * durationMs) / SECOND_MS;
}
