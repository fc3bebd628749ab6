import type { ActivityType } from "../track/track";

export const PLAN_CODES = ["first5k", "run10k", "ride50k"] as const;
export type PlanCode = (typeof PLAN_CODES)[number];

/** `index` counts from 0 through the plan, and `week` from 1. */
export type PlanSession = { index: number; week: number; distanceM: number };
export type PlanTemplate = { type: ActivityType; weekCount: number; sessions: PlanSession[] };

/** Allows for GPS error on a route of exactly the session's distance. */
const MIN_SESSION_FRACTION = 0.95;

function definePlan(type: ActivityType, weeklyDistancesKm: number[][]): PlanTemplate {
    const sessions = weeklyDistancesKm
        .flatMap((distancesKm, weekIndex) => distancesKm.map((km) => ({ week: weekIndex + 1, distanceM: km * 1000 })))
        .map((session, index) => ({ ...session, index }));
    return { type, weekCount: weeklyDistancesKm.length, sessions };
}

/** Completed sessions are stored by index, so a changed schedule needs a new code. */
export const PLANS: Record<PlanCode, PlanTemplate> = {
    first5k: definePlan("run", [
        [1, 1, 1.5],
        [1.5, 1.5, 2],
        [2, 2, 2.5],
        [2.5, 2.5, 3.5],
        [3, 3, 4],
        [3, 2, 5],
    ]),
    run10k: definePlan("run", [
        [3, 4, 5],
        [4, 4, 6],
        [4, 5, 7],
        [3, 4, 5],
        [5, 5, 8],
        [5, 6, 9],
        [5, 3, 10],
    ]),
    ride50k: definePlan("ride", [
        [10, 15],
        [15, 20],
        [15, 30],
        [15, 20],
        [20, 40],
        [15, 50],
    ]),
};

/** Returns the open session that an activity completes: of those it covers in the earliest week, the longest. */
export function findPlanSession(
    code: PlanCode,
    doneSessionIndexes: readonly number[],
    activity: { type: ActivityType; distanceM: number },
): PlanSession | undefined {
    const { type, sessions } = PLANS[code];
    if (type !== activity.type) return undefined;
    return sessions
        .filter(({ index }) => !doneSessionIndexes.includes(index))
        .filter(({ distanceM }) => activity.distanceM >= distanceM * MIN_SESSION_FRACTION)
        .sort((a, b) => a.week - b.week || b.distanceM - a.distanceM || a.index - b.index)[0];
}
