import { projectPosition } from "../../geo/geometry";
import type { SharpTurn, TrackSample } from "../track";

const MIN_ANGLE_DEG = 60;
const LEG_LENGTH_M = 15;
const MERGE_DISTANCE_M = 30;
const MAX_TURN_COUNT = 5;

function getTurnAngleDeg(entry: TrackSample, apex: TrackSample, exit: TrackSample): number {
    const before = projectPosition(apex, entry);
    const after = projectPosition(apex, exit);
    const crossProduct = before.x * after.y - before.y * after.x;
    const dotProduct = before.x * after.x + before.y * after.y;
    // A leg without length has no heading. `0 - 0` is +0 and gives no turn, where -0 would give 180°.
    return (Math.atan2(Math.abs(crossProduct), 0 - dotProduct) * 180) / Math.PI;
}

/** Compares the headings over a leg before and after each sample, and keeps the sharpest apex of each turn. */
export class TurnDetector {
    private window: TrackSample[] = [];
    private apexIndex = 0;
    private closedTurns: SharpTurn[] = [];
    private openTurn: { apex: TrackSample; angleDeg: number } | undefined;

    addSample(sample: TrackSample): void {
        const { window } = this;
        window.push(sample);
        const maxApexDistanceM = sample.distanceM - LEG_LENGTH_M;
        for (
            let apex = window[this.apexIndex];
            apex && apex.distanceM <= maxApexDistanceM;
            apex = window[++this.apexIndex]
        ) {
            while (apex.distanceM - (window[1] ?? apex).distanceM >= LEG_LENGTH_M) {
                window.shift();
                this.apexIndex--;
            }
            const entry = window[0] ?? apex;
            if (apex.distanceM - entry.distanceM < LEG_LENGTH_M) continue;
            const angleDeg = getTurnAngleDeg(entry, apex, sample);
            if (angleDeg > MIN_ANGLE_DEG) this.addCandidate(apex, angleDeg);
        }
    }

    endSpan(): void {
        this.window = [];
        this.apexIndex = 0;
    }

    /** Returns the sharpest turns, sharpest first. */
    getTurns(): SharpTurn[] {
        if (!this.openTurn) return this.closedTurns;
        const { apex, angleDeg } = this.openTurn;
        return [...this.closedTurns, { lat: apex.lat, lng: apex.lng, angleDeg }]
            .sort((left, right) => right.angleDeg - left.angleDeg)
            .slice(0, MAX_TURN_COUNT);
    }

    private addCandidate(apex: TrackSample, angleDeg: number): void {
        if (this.openTurn && apex.distanceM - this.openTurn.apex.distanceM <= MERGE_DISTANCE_M) {
            if (angleDeg <= this.openTurn.angleDeg) return;
        } else {
            this.closedTurns = this.getTurns();
        }
        this.openTurn = { apex, angleDeg };
    }
}
