import { bisectLeft, least, min } from "d3-array";
import { RouteMatcher } from "../challenges/RouteMatcher";
import { TrackIndex, type Approach } from "../challenges/TrackIndex";
import type { LatLng } from "../geo/geometry";
import { SECOND_MS } from "../time/durations";
import type { TrackPoint } from "../track/track";

const ENDPOINT_RADIUS_M = 20;
/** A pass lasts until the track leaves this radius, so that noise at `ENDPOINT_RADIUS_M` does not split it. */
const PASS_RADIUS_M = 40;
/** An athlete who is nearly as close this long after the closest approach has waited or turned around there. */
const MIN_WAIT_MS = 10 * SECOND_MS;
const WAIT_TOLERANCE_M = 10;
/** Among overlapping matches, 1% more coverage is worth this many percent more time. */
const COVERAGE_WEIGHT = 4;

export type SegmentEffortTime = { startTimeMs: number; elapsedS: number };

type Match = { startTimeMs: number; endTimeMs: number; cost: number };

/** Returns each traversal of `route` by `points`, in time order. */
export function findSegmentEfforts(route: readonly LatLng[], points: readonly TrackPoint[]): SegmentEffortTime[] {
    return findIndexedSegmentEfforts(route, TrackIndex.fromFixes(points));
}

/** `findSegmentEfforts` for a track that is indexed once and matched with many segments. */
export function findIndexedSegmentEfforts(route: readonly LatLng[], track: TrackIndex): SegmentEffortTime[] {
    const [startPosition, endPosition] = [route[0], route.at(-1)];
    if (!startPosition || !endPosition) return [];
    const starts = track
        .findVisits(startPosition, PASS_RADIUS_M)
        .flatMap((pass) => findCrossing(pass.approaches) ?? []);
    const ends = track
        .findVisits(endPosition, PASS_RADIUS_M)
        .flatMap((pass) => findCrossing(pass.approaches.reverse()) ?? []);
    if (starts.length === 0 || ends.length === 0) return [];

    const matcher = new RouteMatcher(route, track);
    const startOffsets = starts.map((start) => start.offset);
    // On a route that returns to its own start, the last pass before an end is not where the effort began.
    const candidateCount = starts.length > 1 ? countPasses(route, startPosition) : 1;
    const matches: Match[] = [];
    for (const end of ends) {
        const startCount = bisectLeft(startOffsets, end.offset);
        const candidates = starts
            .slice(Math.max(0, startCount - candidateCount), startCount)
            .flatMap((start) => findMatch(matcher, start, end) ?? []);
        const match = least(candidates, (candidate) => candidate.cost);
        if (!match) continue;
        const previous = matches.at(-1);
        if (!previous || !isSameTraversal(previous, match)) matches.push(match);
        else if (match.cost < previous.cost) matches[matches.length - 1] = match;
    }
    return matches.map(({ startTimeMs, endTimeMs }) => ({
        startTimeMs: Math.round(startTimeMs),
        elapsedS: (endTimeMs - startTimeMs) / SECOND_MS,
    }));
}

/**
 * Returns the approach at which a pass crosses an endpoint: the closest one, or the one that ends a wait there.
 * `approaches` run from outside the segment into it. Undefined when the pass misses the endpoint.
 */
function findCrossing(approaches: Approach[]): Approach | undefined {
    const minDistanceM = min(approaches, (approach) => approach.distanceM);
    const closest = approaches.filter((approach) => approach.distanceM === minDistanceM).at(-1);
    if (!closest || closest.distanceM > ENDPOINT_RADIUS_M) return undefined;

    const isAfterWait = (from: Approach, to: Approach): boolean => Math.abs(to.timeMs - from.timeMs) >= MIN_WAIT_MS;
    let [crossing, previous] = [closest, closest];
    for (const approach of approaches.slice(approaches.indexOf(closest) + 1)) {
        const isNear = approach.distanceM <= closest.distanceM + WAIT_TOLERANCE_M;
        const isLeaving = approach.distanceM > previous.distanceM && !isAfterWait(previous, approach);
        if (isNear && !isLeaving && isAfterWait(closest, approach)) crossing = approach;
        previous = approach;
    }
    return crossing;
}

function countPasses(route: readonly LatLng[], position: LatLng): number {
    const routeIndex = new TrackIndex([route.map(({ lat, lng }) => ({ lat, lng, t: 0 }))]);
    return routeIndex.findVisits(position, PASS_RADIUS_M).length;
}

function findMatch(matcher: RouteMatcher, start: Approach, end: Approach): Match | null {
    const coverage = matcher.findCoverage({ entryOffset: start.offset, exitOffset: end.offset });
    if (coverage === null) return null;
    const cost = (end.timeMs - start.timeMs) * (1 + COVERAGE_WEIGHT * (1 - coverage));
    return { startTimeMs: start.timeMs, endTimeMs: end.timeMs, cost };
}

/** Consecutive laps overlap slightly when a segment ends past its own start, so a small overlap is not a repeat. */
function isSameTraversal(earlier: Match, later: Match): boolean {
    return earlier.endTimeMs - later.startTimeMs > (earlier.endTimeMs - earlier.startTimeMs) / 4;
}
