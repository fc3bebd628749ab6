import { least, sum } from "d3-array";
import {
    findCheapestPaths,
    isCyclable,
    tracePath,
    type Junction,
    type PathEnd,
    type WayEdge,
    type WaySection,
} from "../ways/wayGraph";

/** A loop avoids the sections that it has already used. */
const REPEAT_COST_FACTOR = 8;
/** A route avoids the sections of the week's other routes. */
const SHARED_COST_FACTOR = 1.5;
/** Each share is a fraction of the target length. */
const FIRST_LEG_SHARE = 0.3;
const MAX_LEG_SHARE = 0.42;
const MAX_SIDE_LOOP_SHARE = 0.15;
/** Waypoints whose length error differs by less than this share of the target are equally likely. */
const WAYPOINT_JITTER_SHARE = 0.08;

export type RouteRequest = {
    start: Junction;
    targetLengthM: number;
    isBicycleRequired: boolean;
    sharedSections: ReadonlySet<WaySection>;
    getRandom(): number;
};

/** Returns the edges of a loop through two waypoints, or none when the ways around the start form no cycle. */
export async function findLoop(request: RouteRequest): Promise<WayEdge[]> {
    const { start, targetLengthM } = request;
    const maxLengthM = MAX_LEG_SHARE * targetLengthM;

    const fromStart = await findCheapestPaths(start, { getCost: createCostFunction(request, []), maxLengthM });
    const first = pickWaypoint(request, fromStart, ({ lengthM }) => lengthM - FIRST_LEG_SHARE * targetLengthM);
    if (!first) return [];
    const edges = tracePath(first);

    const fromFirst = await findCheapestPaths(first.junction, {
        getCost: createCostFunction(request, edges),
        maxLengthM,
    });
    const second = pickWaypoint(request, fromFirst, ({ junction, lengthM }) => {
        const returnLengthM = fromStart.get(junction)?.lengthM ?? Infinity;
        return first.lengthM + lengthM + returnLengthM - targetLengthM;
    });
    if (!second) return [];
    edges.push(...tracePath(second));

    const fromSecond = await findCheapestPaths(second.junction, {
        getCost: createCostFunction(request, edges),
        maxLengthM: targetLengthM,
        destination: start,
    });
    const last = fromSecond.get(start);
    return last ? removeDetours([...edges, ...tracePath(last)], MAX_SIDE_LOOP_SHARE * targetLengthM) : [];
}

/** Returns the edges of a route that ends away from its start. */
export async function findOneWayRoute(request: RouteRequest): Promise<WayEdge[]> {
    const { start, targetLengthM } = request;
    const pathEnds = await findCheapestPaths(start, {
        getCost: createCostFunction(request, []),
        maxLengthM: targetLengthM,
    });
    const end = pickWaypoint(request, pathEnds, ({ lengthM }) => lengthM - targetLengthM);
    return end ? tracePath(end) : [];
}

function createCostFunction(
    { isBicycleRequired, sharedSections }: RouteRequest,
    usedEdges: readonly WayEdge[],
): (edge: WayEdge) => number {
    const usedSections = new Set(usedEdges.map((edge) => edge.section));
    return (edge) => {
        if (isBicycleRequired && !isCyclable(edge)) return Infinity;
        const cost = edge.section.lengthM * edge.section.costFactor;
        if (usedSections.has(edge.section)) return cost * REPEAT_COST_FACTOR;
        return sharedSections.has(edge.section) ? cost * SHARED_COST_FACTOR : cost;
    };
}

function pickWaypoint(
    { targetLengthM, getRandom }: RouteRequest,
    pathEnds: Map<Junction, PathEnd>,
    getLengthErrorM: (pathEnd: PathEnd) => number,
): PathEnd | undefined {
    return least(
        pathEnds.values(),
        (pathEnd) => Math.abs(getLengthErrorM(pathEnd)) + getRandom() * WAYPOINT_JITTER_SHARE * targetLengthM,
    );
}

/** Removes the U-turns and small side loops that exist only to touch a waypoint. */
function removeDetours(edges: readonly WayEdge[], maxSideLoopLengthM: number): WayEdge[] {
    const keptEdges: WayEdge[] = [];
    for (const edge of edges) {
        const previous = keptEdges.at(-1);
        if (previous?.section === edge.section && previous.direction !== edge.direction) {
            keptEdges.pop();
            continue;
        }
        const loopIndex = keptEdges.findLastIndex(({ target }) => target === edge.target) + 1;
        keptEdges.push(edge);
        if (loopIndex > 0 && sum(keptEdges.slice(loopIndex), ({ section }) => section.lengthM) < maxSideLoopLengthM) {
            keptEdges.length = loopIndex;
        }
    }
    return keptEdges;
}
