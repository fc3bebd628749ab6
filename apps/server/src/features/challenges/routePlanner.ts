import {
    getDistanceM,
    getPathLengthM,
    MAX_CHALLENGE_LENGTH_M,
    MAX_CHALLENGE_START_DISTANCE_M,
    MIN_CHALLENGE_LENGTH_M,
    type LatLng,
} from "@lapwing/core";
import { min, sum } from "d3-array";
import { isCyclable, joinEdgePaths, type Junction, type WayEdge, type WaySection } from "../ways/wayGraph";
import { findLoop, findOneWayRoute } from "./routeSearch";

/** One entry for each challenge of a week. */
const ROUTE_TARGETS = [
    { lengthM: 1800, isBicyclePreferred: false },
    { lengthM: 3200, isBicyclePreferred: false },
    { lengthM: 5000, isBicyclePreferred: false },
    { lengthM: 8000, isBicyclePreferred: true },
    { lengthM: 12_000, isBicyclePreferred: true },
];
const MAX_ATTEMPT_COUNT = 12;
/** Each attempt may start this much further away than the one before it. */
const START_RADIUS_STEP_M = 450;
/** Allows for the rounding of the start to polyline precision. */
const START_MARGIN_M = 2;
/** A route is a duplicate when it shares more than this with another, measured on the longer one. */
const MAX_SHARED_FRACTION = 0.8;
/** Penalties are in units of relative length error. */
const ONE_WAY_PENALTY = 0.35;
const NO_BICYCLE_PENALTY = 0.3;
const ACCEPTABLE_PENALTY = 0.2;

type RouteTarget = (typeof ROUTE_TARGETS)[number];
type Start = { junction: Junction; distanceM: number };

export type PlannedRoute = {
    edges: WayEdge[];
    sections: Set<WaySection>;
    path: LatLng[];
    lengthM: number;
    isLoop: boolean;
    isBicycleAllowed: boolean;
};

/** Returns a week's routes, shortest first. There are fewer than five only when the ways allow no more distinct ones. */
export async function planRoutes(
    junctions: readonly Junction[],
    position: LatLng,
    getRandom: () => number,
): Promise<PlannedRoute[]> {
    const starts = junctions
        .map((junction) => ({
            junction,
            distanceM: junction.position ? getDistanceM(position, junction.position) : Infinity,
        }))
        .filter(({ distanceM }) => distanceM <= MAX_CHALLENGE_START_DISTANCE_M - START_MARGIN_M);
    const routes: PlannedRoute[] = [];
    for (const target of ROUTE_TARGETS) {
        const route = await planRoute(starts, target, routes, getRandom);
        if (route) routes.push(route);
    }
    return routes.sort((left, right) => left.lengthM - right.lengthM);
}

async function planRoute(
    starts: readonly Start[],
    target: RouteTarget,
    otherRoutes: readonly PlannedRoute[],
    getRandom: () => number,
): Promise<PlannedRoute | undefined> {
    const sharedSections = new Set(otherRoutes.flatMap((route) => [...route.sections]));
    const nearestDistanceM = min(starts, (start) => start.distanceM) ?? 0;
    let best: { route?: PlannedRoute; penalty: number } = { penalty: Infinity };
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
        const nearStarts = starts.filter(
            ({ distanceM }) => distanceM <= nearestDistanceM + attempt * START_RADIUS_STEP_M,
        );
        const start = nearStarts[Math.floor(getRandom() * nearStarts.length)]?.junction;
        if (!start) break;
        const isBicycleRequired = target.isBicyclePreferred && attempt <= MAX_ATTEMPT_COUNT / 2;
        const request = { start, targetLengthM: target.lengthM, isBicycleRequired, sharedSections, getRandom };
        for (const findEdges of [findLoop, findOneWayRoute]) {
            const route = buildRoute(start, await findEdges(request));
            const penalty = getPenalty(route, target, otherRoutes);
            if (penalty <= ACCEPTABLE_PENALTY) return route;
            if (penalty < best.penalty) best = { route, penalty };
            if (best.penalty <= ONE_WAY_PENALTY) break;
        }
    }
    return best.route;
}

function buildRoute(start: Junction, edges: WayEdge[]): PlannedRoute {
    const path = joinEdgePaths(edges);
    return {
        edges,
        path,
        sections: new Set(edges.map((edge) => edge.section)),
        lengthM: getPathLengthM(path),
        isLoop: edges.at(-1)?.target === start,
        isBicycleAllowed: edges.every(isCyclable),
    };
}

/** Returns Infinity for a route that must not be offered. */
function getPenalty(route: PlannedRoute, target: RouteTarget, otherRoutes: readonly PlannedRoute[]): number {
    const { lengthM, sections } = route;
    const isDuplicate = otherRoutes.some((other) => {
        const sharedLengthM = sum(sections, (section) => (other.sections.has(section) ? section.lengthM : 0));
        return sharedLengthM > MAX_SHARED_FRACTION * Math.max(getDistinctLengthM(route), getDistinctLengthM(other));
    });
    if (isDuplicate || lengthM < MIN_CHALLENGE_LENGTH_M || lengthM > MAX_CHALLENGE_LENGTH_M) return Infinity;

    const repeatedFraction = 1 - getDistinctLengthM(route) / lengthM;
    return (
        Math.abs(lengthM / target.lengthM - 1) +
        repeatedFraction +
        (route.isLoop ? 0 : ONE_WAY_PENALTY) +
        (target.isBicyclePreferred && !route.isBicycleAllowed ? NO_BICYCLE_PENALTY : 0)
    );
}

function getDistinctLengthM({ sections }: PlannedRoute): number {
    return sum(sections, (section) => section.lengthM);
}
