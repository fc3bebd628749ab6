import { decodePolyline, RouteMatcher, TrackIndex, type Challenge } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { AnalyzedActivity, OwnedActivity } from "../activities/activities.repository";

/** Completes the challenges that were open while the activity was recorded, however late it is uploaded. */
export async function completeChallenges(
    { database }: ServerContext,
    activity: AnalyzedActivity,
): Promise<Pick<Challenge, "id" | "title" | "xp">[]> {
    const openChallenges = await database
        .selectFrom("challenges")
        .select(["id", "routePolyline"])
        .where("userId", "=", activity.userId)
        .where("activityId", "is", null)
        .where("expiresAt", ">", new Date(activity.startedAtMs))
        .where("startsAt", "<", new Date(activity.endedAtMs))
        .execute();
    if (openChallenges.length === 0) return [];

    const track = new TrackIndex(activity.spans);
    const completedIds = openChallenges
        .filter(({ routePolyline }) => new RouteMatcher(decodePolyline(routePolyline), track).isCompleted())
        .map(({ id }) => id);
    if (completedIds.length === 0) return [];
    return database
        .updateTable("challenges")
        .set({ activityId: activity.id })
        .where("id", "in", completedIds)
        .returning(["id", "title", "xp"])
        .execute();
}

export async function reopenChallenges({ database }: ServerContext, activity: OwnedActivity): Promise<void> {
    await database.updateTable("challenges").set({ activityId: null }).where("activityId", "=", activity.id).execute();
}
