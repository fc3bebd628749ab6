import type { ActivityStats, ActivityType } from "./track";

const MAX_RANKED_SPEED_MPS: Record<ActivityType, number> = { run: 7.5, ride: 20 };
/** A sprint up to this distance can legitimately exceed the run limit. */
const MAX_SPRINT_DISTANCE_M = 1000;

/** Returns whether the average speed suggests a vehicle or the wrong activity type. */
export function isTooFastToRank(type: ActivityType, { distanceM, avgSpeedMps }: ActivityStats): boolean {
    if (type === "run" && distanceM <= MAX_SPRINT_DISTANCE_M) return false;
    return avgSpeedMps > MAX_RANKED_SPEED_MPS[type];
}
