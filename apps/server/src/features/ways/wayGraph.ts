import { setImmediate } from "node:timers/promises";
import { decodePolyline, type LatLng } from "@lapwing/core";
import FlatQueue from "flatqueue";
import { sql, type Selectable } from "kysely";
import type { Database } from "../../database/connection";
import { selectNearestRows } from "../../database/spatial";
import type { Tables } from "../../database/tables";

/** Bounds the time and memory of one graph in a densely mapped city. */
const MAX_SECTION_COUNT = 15_000;
/** Building and searching yield to the event loop after this many steps, so that other requests proceed. */
const STEPS_PER_YIELD = 2000;

export type WaySection = Omit<Selectable<Tables["waySections"]>, "sectionIndex">;

/** `position` is known for the junctions at which a section starts. */
export type Junction = { edges: WayEdge[]; position?: LatLng };

/** A section in one direction of travel. */
export type WayEdge = { section: WaySection; direction: "forward" | "backward"; target: Junction };

/** The end of a cheapest path from the source of a search. */
export type PathEnd = {
    junction: Junction;
    lengthM: number;
    cost: number;
    step?: { edge: WayEdge; previous: PathEnd };
};

/** Returns the junctions of the ways around `center`, linked by their edges. */
export async function loadWayGraph(database: Database, center: LatLng, radiusM: number): Promise<Junction[]> {
    const nearest = selectNearestRows("way_sections", { center, radiusM, rowCount: MAX_SECTION_COUNT });
    // The camel case plugin would rename every row in one turn of the event loop, so PostgreSQL names the columns.
    const { rows: sections } = await sql<WaySection>`
        SELECT osm_way_id AS "osmWayId", name, start_node_id AS "startNodeId", end_node_id AS "endNodeId",
            start_position AS "startPosition", polyline, length_m AS "lengthM", cost_factor AS "costFactor",
            bicycle_direction AS "bicycleDirection"
        FROM ${nearest} AS sections
    `.execute(database.withoutPlugins());

    const junctions = new Map<number, Junction>();
    const getJunction = (nodeId: number): Junction => {
        const junction = junctions.get(nodeId) ?? { edges: [] };
        junctions.set(nodeId, junction);
        return junction;
    };
    for (const [index, section] of sections.entries()) {
        if (index % STEPS_PER_YIELD === 0) await setImmediate();
        const [start, end] = [getJunction(section.startNodeId), getJunction(section.endNodeId)];
        start.position = { lat: section.startPosition.y, lng: section.startPosition.x };
        start.edges.push({ section, direction: "forward", target: end });
        end.edges.push({ section, direction: "backward", target: start });
    }
    return [...junctions.values()];
}

type SearchOptions = {
    /** Infinity excludes the edge. */
    getCost(edge: WayEdge): number;
    /** A path is not extended once it has this length. */
    maxLengthM: number;
    /** The search ends when it reaches this junction. */
    destination?: Junction;
};

/** Dijkstra's algorithm. */
export async function findCheapestPaths(
    source: Junction,
    { getCost, maxLengthM, destination }: SearchOptions,
): Promise<Map<Junction, PathEnd>> {
    const pathEnds = new Map<Junction, PathEnd>();
    const queue = new FlatQueue<PathEnd>();
    queue.push({ junction: source, lengthM: 0, cost: 0 }, 0);
    for (let previous = queue.pop(); previous; previous = queue.pop()) {
        if (pathEnds.has(previous.junction)) continue;
        if (pathEnds.size % STEPS_PER_YIELD === 0) await setImmediate();
        pathEnds.set(previous.junction, previous);
        if (previous.junction === destination) break;
        if (previous.lengthM >= maxLengthM) continue;
        for (const edge of previous.junction.edges) {
            if (pathEnds.has(edge.target)) continue;
            const cost = previous.cost + getCost(edge);
            const lengthM = previous.lengthM + edge.section.lengthM;
            if (cost < Infinity) queue.push({ junction: edge.target, lengthM, cost, step: { edge, previous } }, cost);
        }
    }
    return pathEnds;
}

/** Returns the edges from the source of the search to `pathEnd`. */
export function tracePath(pathEnd: PathEnd): WayEdge[] {
    const edges: WayEdge[] = [];
    for (let step = pathEnd.step; step; step = step.previous.step) edges.push(step.edge);
    return edges.reverse();
}

export function isCyclable({ section, direction }: WayEdge): boolean {
    return section.bicycleDirection === "both" || section.bicycleDirection === direction;
}

/** Joins the geometry of consecutive edges. */
export function joinEdgePaths(edges: readonly WayEdge[]): LatLng[] {
    return edges.flatMap(({ section, direction }, index) => {
        const path = decodePolyline(section.polyline);
        if (direction === "backward") path.reverse();
        return index === 0 ? path : path.slice(1);
    });
}
