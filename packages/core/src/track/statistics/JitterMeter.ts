import { projectPosition, type PlanarOffset } from "../../geo/geometry";
import type { TrackPoint } from "../track";

const AVERAGE_FIX_COUNT = 40;

/**
 * Estimates position noise from each fix's residual: its offset from the chord between its neighbors. Noise flips the
 * residual from one fix to the next, and a bend or an acceleration does not, so only negative covariance counts.
 */
export class JitterMeter {
    fixCount = 0;
    private covariance = 0;
    private edge: PlanarOffset = { x: 0, y: 0 };
    private edgeDurationMs = 0;
    private residualX = 0;
    private residualY = 0;

    addEdge(from: TrackPoint, to: TrackPoint): void {
        const edge = projectPosition(from, to);
        const durationMs = to.t - from.t;
        const fraction = this.edgeDurationMs / (this.edgeDurationMs + durationMs);
        const residualX = this.edge.x - (this.edge.x + edge.x) * fraction;
        const residualY = this.edge.y - (this.edge.y + edge.y) * fraction;
        const product = residualX * this.residualX + residualY * this.residualY;
        this.covariance += (product - this.covariance) / Math.min(++this.fixCount, AVERAGE_FIX_COUNT);
        this.edge = edge;
        this.edgeDurationMs = durationMs;
        this.residualX = residualX;
        this.residualY = residualY;
    }

    getJitterM(): number {
        return this.covariance < 0 ? Math.sqrt(-this.covariance) : 0;
    }
}
