import { bisector, bisectRight } from "d3-array";
import type { LatLng } from "../geo/geometry";
import { resamplePath } from "../geo/path";
import type { TrackPoint } from "../track/track";
import { TrackIndex, type Visit } from "./TrackIndex";

export const ROUTE_TOLERANCE_M = 25;
const MIN_ROUTE_COVERAGE = 0.9;
const ROUTE_POINT_SPACING_M = 10;

type OffsetRange = Pick<Visit, "entryOffset" | "exitOffset">;

const WHOLE_TRACK: OffsetRange = { entryOffset: 0, exitOffset: Infinity };
const entryBisector = bisector((range: OffsetRange) => range.entryOffset);
const exitBisector = bisector((range: OffsetRange) => range.exitOffset);

/** Compares one route with one track. It queries the track at most once for each route point. */
export class RouteMatcher {
    private readonly routePoints: { position: LatLng; visits?: OffsetRange[] }[];

    constructor(
        route: readonly LatLng[],
        private readonly track: TrackIndex,
    ) {
        this.routePoints = resamplePath(route, ROUTE_POINT_SPACING_M).map((position) => ({ position }));
    }

    isCompleted(): boolean {
        return this.findCoverage(WHOLE_TRACK) !== null;
    }

    /**
     * Returns the largest share of the route points that `range` of the track visits in order, or null when that is
     * below `MIN_ROUTE_COVERAGE`. This is a longest non-decreasing subsequence over intervals. A greedy match would
     * jump to the return leg of an out-and-back route at the first point that the outward leg missed.
     */
    findCoverage(range: OffsetRange): number | null {
        const pointCount = this.routePoints.length;
        /** At index `n`, the smallest track offset by which `n + 1` route points can be visited in order. */
        const minOffsets: number[] = [];
        for (const [index, routePoint] of this.routePoints.entries()) {
            const visits = (routePoint.visits ??= this.track
                .findVisits(routePoint.position, ROUTE_TOLERANCE_M)
                .map(({ entryOffset, exitOffset }) => ({ entryOffset, exitOffset })));
            const visitsInRange = visits.slice(
                exitBisector.left(visits, range.entryOffset),
                entryBisector.right(visits, range.exitOffset),
            );
            // The latest visit comes first, so that one route point extends a subsequence only once.
            for (const { entryOffset, exitOffset } of visitsInRange.reverse()) {
                minOffsets.splice(bisectRight(minOffsets, exitOffset), 1);
                minOffsets.splice(bisectRight(minOffsets, entryOffset), 0, entryOffset);
            }
            const missedCount = index + 1 - minOffsets.length;
            if ((pointCount - missedCount) / pointCount < MIN_ROUTE_COVERAGE) return null;
        }
        return pointCount === 0 ? null : minOffsets.length / pointCount;
    }
}

/** Returns whether at least 90% of `route` lies within 25 m of the line through `points`, visited in order. */
export function isRouteCompleted(route: readonly LatLng[], points: readonly TrackPoint[]): boolean {
    return new RouteMatcher(route, TrackIndex.fromFixes(points)).isCompleted();
}
