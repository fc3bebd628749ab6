import {
    createSeededRandom,
    encodePolyline,
    MAX_CHALLENGE_START_DISTANCE_M,
    METERS_PER_UNIT,
    type Challenge,
    type LatLng,
    type Period,
} from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { loadWayGraph } from "../ways/wayGraph";
import { planRoutes } from "./routePlanner";
import { chooseRouteTitle } from "./routeTitle";

/** Leaves room for a route that leads outward from the furthest start. */
const GRAPH_RADIUS_M = 2 * MAX_CHALLENGE_START_DISTANCE_M;
const BASE_XP = 50;
const XP_PER_KM = 20;

export async function listChallenges(
    { database, clock }: ServerContext,
    userId: string,
    week: Period,
): Promise<Challenge[]> {
    const rows = await database
        .selectFrom("challenges")
        .select(["id", "title", "routePolyline", "lengthM", "startWayName", "isLoop", "isBicycleAllowed"])
        .select(["xp", "expiresAt", "activityId"])
        .where("userId", "=", userId)
        .where("weekStartDate", "=", week.startDate)
        .orderBy("sortIndex")
        .execute();
    return rows.map(({ expiresAt, ...row }) => {
        const expiresAtMs = expiresAt.getTime();
        const pendingStatus = expiresAtMs > clock.now() ? "open" : "expired";
        return { ...row, expiresAtMs, status: row.activityId ? "done" : pendingStatus };
    });
}

/** Stores the week's challenges around `position`. Those that another process stored first are kept. */
export async function generateChallenges(
    database: Database,
    userId: string,
    week: Period,
    position: LatLng,
): Promise<void> {
    const junctions = await loadWayGraph(database, position, GRAPH_RADIUS_M);
    const routes = await planRoutes(junctions, position, createSeededRandom(`${userId} ${week.startDate}`));
    if (routes.length === 0) return;

    const usedTitles = new Set<string>();
    const rows = routes.map((route, sortIndex) => {
        const { edges, lengthM, isLoop, isBicycleAllowed } = route;
        const title = chooseRouteTitle(route, usedTitles);
        usedTitles.add(title);
        return {
            userId,
            sortIndex,
            title,
            lengthM,
            isLoop,
            isBicycleAllowed,
            weekStartDate: week.startDate,
            startsAt: new Date(week.startTimeMs),
            expiresAt: new Date(week.endTimeMs),
            routePolyline: encodePolyline(route.path),
            osmWayIds: [...new Set(edges.map((edge) => edge.section.osmWayId))],
            startWayName: edges[0]?.section.name,
            xp: BASE_XP + XP_PER_KM * Math.round(lengthM / METERS_PER_UNIT.km),
        };
    });
    await database
        .insertInto("challenges")
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}
