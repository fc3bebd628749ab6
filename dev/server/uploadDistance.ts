import type { ActivityType, UploadedActivity } from "@lapwing/core";
import { buildStraightPath } from "../shared/generateTrack";
import { uploadActivity, type TestAthlete } from "./testClient";

const SPEEDS_MPS: Record<ActivityType, number> = { run: 4, ride: 10 };

/** Uploads a straight activity of `distanceM`. `startTime` is in epoch milliseconds or ISO 8601. */
export function uploadDistance(
    athlete: TestAthlete,
    startTime: number | string,
    distanceM: number,
    type: ActivityType = "run",
): Promise<UploadedActivity> {
    return uploadActivity(athlete, {
        type,
        startTimeMs: new Date(startTime).getTime(),
        path: buildStraightPath(distanceM),
        speedMps: SPEEDS_MPS[type],
    });
}
