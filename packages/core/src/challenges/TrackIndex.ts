import Flatbush from "flatbush";
import { METERS_PER_DEGREE, projectPosition, wrapDegrees, type LatLng } from "../geo/geometry";
import { MAX_FIX_GAP_MS, type TrackPoint } from "../track/track";

/** The closest point of one edge. A track offset is the index of an edge plus a fraction of that edge. */
export type Approach = { offset: number; timeMs: number; distanceM: number };

/** An unbroken part of the track inside a circle, with one approach for each of its edges. */
export type Visit = { entryOffset: number; exitOffset: number; approaches: Approach[] };

type Fix = Pick<TrackPoint, "lat" | "lng" | "t">;
type Edge = { from: Fix; to: Fix };

/** A spatial index of the line through a track's fixes. The line is broken between spans. */
export class TrackIndex {
    private readonly edges: Edge[] = [];
    private readonly tree: Flatbush | undefined;
    /** Longitudes are indexed relative to this one, which keeps them continuous across 180. */
    private readonly originLng: number;

    constructor(spans: readonly (readonly Fix[])[]) {
        for (const span of spans) {
            span.forEach((to, index) => {
                const from = span[index - 1];
                if (from) this.edges.push({ from, to });
            });
        }
        this.originLng = this.edges[0]?.from.lng ?? 0;
        if (this.edges.length === 0) return;

        this.tree = new Flatbush(this.edges.length);
        for (const { from, to } of this.edges) {
            const [fromX, toX] = [this.getRelativeLng(from), this.getRelativeLng(to)];
            this.tree.add(
                Math.min(fromX, toX),
                Math.min(from.lat, to.lat),
                Math.max(fromX, toX),
                Math.max(from.lat, to.lat),
            );
        }
        this.tree.finish();
    }

    /** Indexes fixes in time order, with a span boundary at each long gap. */
    static fromFixes(fixes: readonly Fix[]): TrackIndex {
        const spans: Fix[][] = [];
        fixes.forEach((fix, index) => {
            if (fix.t - (fixes[index - 1]?.t ?? -Infinity) > MAX_FIX_GAP_MS) spans.push([]);
            spans.at(-1)?.push(fix);
        });
        return new TrackIndex(spans);
    }

    /** Returns the visits to the circle of `radiusM` around `center`, in track order. */
    findVisits(center: LatLng, radiusM: number): Visit[] {
        const visits: Visit[] = [];
        for (const edgeIndex of this.findEdgeIndexes(center, radiusM)) {
            const edge = this.edges[edgeIndex];
            const chord = edge && intersectCircle(edge, center, radiusM);
            if (!chord) continue;
            const approach = {
                offset: edgeIndex + chord.closestFraction,
                timeMs: edge.from.t + (edge.to.t - edge.from.t) * chord.closestFraction,
                distanceM: chord.distanceM,
            };
            const [entryOffset, exitOffset] = [edgeIndex + chord.entryFraction, edgeIndex + chord.exitFraction];
            const lastVisit = visits.at(-1);
            if (lastVisit?.exitOffset === entryOffset) {
                lastVisit.exitOffset = exitOffset;
                lastVisit.approaches.push(approach);
            } else {
                visits.push({ entryOffset, exitOffset, approaches: [approach] });
            }
        }
        return visits;
    }

    private findEdgeIndexes(center: LatLng, radiusM: number): Uint32Array {
        const x = this.getRelativeLng(center);
        const latRadius = radiusM / METERS_PER_DEGREE;
        const lngRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);
        const edgeIndexes = this.tree?.search(
            x - lngRadius,
            center.lat - latRadius,
            x + lngRadius,
            center.lat + latRadius,
        );
        return new Uint32Array(edgeIndexes ?? []).sort();
    }

    private getRelativeLng({ lng }: LatLng): number {
        return wrapDegrees(lng - this.originLng);
    }
}

type Chord = { entryFraction: number; closestFraction: number; exitFraction: number; distanceM: number };

/** Returns the part of an edge inside a circle, or null when there is none. */
function intersectCircle(edge: Edge, center: LatLng, radiusM: number): Chord | null {
    const from = projectPosition(center, edge.from);
    const to = projectPosition(center, edge.to);
    const deltaX = to.x - from.x;
    const deltaY = to.y - from.y;
    // An edge between two equal fixes has no length to divide by.
    const lengthSquared = Math.max(Number.EPSILON, deltaX * deltaX + deltaY * deltaY);
    const perpendicularFraction = -(from.x * deltaX + from.y * deltaY) / lengthSquared;
    const closestFraction = Math.min(1, Math.max(0, perpendicularFraction));
    const closestX = from.x + deltaX * closestFraction;
    const closestY = from.y + deltaY * closestFraction;
    const distanceM = Math.sqrt(closestX * closestX + closestY * closestY);
    if (distanceM > radiusM) return null;

    const overshoot = perpendicularFraction - closestFraction;
    const halfChord = Math.sqrt(overshoot * overshoot + (radiusM * radiusM - distanceM * distanceM) / lengthSquared);
    return {
        entryFraction: Math.max(0, perpendicularFraction - halfChord),
        exitFraction: Math.min(1, perpendicularFraction + halfChord),
        closestFraction,
        distanceM,
    };
}
