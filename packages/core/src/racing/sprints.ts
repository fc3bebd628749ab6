import { z } from "zod";
import { SECOND_MS } from "../time/durations";
import { activityTypeSchema } from "../track/activities.contracts";
import type { ActivityType } from "../track/track";

export const SPRINT_DISTANCES_M = [100, 200, 400] as const;

/** Above the world records, so a faster average is a positioning fault or a vehicle. */
const MAX_SPRINT_SPEED_MPS: Record<ActivityType, number> = { run: 11, ride: 25 };
/** The runners-up are kept too, because deleting an activity takes back its result. */
const KEPT_RESULT_COUNT = 10;

export const sprintResultSchema = z.object({
    activityId: z.string(),
    type: activityTypeSchema,
    distanceM: z.number(),
    startTimeMs: z.number(),
    durationMs: z.number(),
});
export type SprintResult = z.infer<typeof sprintResultSchema>;

type SprintCategory = Pick<SprintResult, "type" | "distanceM">;

export function isInSprintCategory(result: SprintCategory, { type, distanceM }: SprintCategory): boolean {
    return result.type === type && result.distanceM === distanceM;
}

export function isPlausibleSprint({ type, distanceM }: SprintCategory, durationMs: number): boolean {
    return distanceM <= (MAX_SPRINT_SPEED_MPS[type] * durationMs) / SECOND_MS;
}

/** Returns the fastest results of each type and distance, fastest first. Idempotent by `activityId`. */
export function addSprintResult(results: SprintResult[], newResult: SprintResult): SprintResult[] {
    if (!isPlausibleSprint(newResult, newResult.durationMs)) return results;
    const sortedResults = [...results.filter(({ activityId }) => activityId !== newResult.activityId), newResult].sort(
        (left, right) => left.durationMs - right.durationMs,
    );
    const droppedResult = sortedResults.filter((result) => isInSprintCategory(result, newResult))[KEPT_RESULT_COUNT];
    return sortedResults.filter((result) => result !== droppedResult);
}
