import {
    analyzeTrack,
    decodePoints,
    type ActivitySummary,
    type RecordedActivity,
    type TrackSample,
    type UploadedActivity,
} from "@lapwing/core";
import type { Selectable } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import { createNotFoundError } from "../../http/HttpError";

export type OwnedActivity = UploadedActivity & { userId: string };
export type AnalyzedActivity = OwnedActivity & { spans: TrackSample[][] };

export function convertActivityRow({
    startedAt,
    endedAt,
    changeNumber,
    ...row
}: Selectable<Tables["activities"]>): OwnedActivity {
    return { ...row, startedAtMs: startedAt.getTime(), endedAtMs: endedAt.getTime() };
}

export async function findActivity(
    database: Database,
    userId: string,
    activityId: string,
): Promise<OwnedActivity | undefined> {
    const row = await database
        .selectFrom("activities")
        .selectAll()
        .where("id", "=", activityId)
        .where("userId", "=", userId)
        .executeTakeFirst();
    return row && convertActivityRow(row);
}

/** @throws HttpError 404 unless `userId` owns the activity. */
export async function getActivity(database: Database, userId: string, activityId: string): Promise<OwnedActivity> {
    const activity = await findActivity(database, userId, activityId);
    if (!activity) throw createNotFoundError("activity", activityId);
    return activity;
}

/** @throws HttpError 404 unless `userId` owns the activity. */
export async function getRecordedActivity(
    database: Database,
    userId: string,
    activityId: string,
): Promise<OwnedActivity & RecordedActivity> {
    const activity = await getActivity(database, userId, activityId);
    const track = await database
        .selectFrom("activityTracks")
        .select(["encodedPoints", "pauses", "isAutoPauseEnabled"])
        .where("activityId", "=", activityId)
        .executeTakeFirstOrThrow(() => createNotFoundError("activity", activityId));
    return { ...activity, ...track };
}

/** @throws HttpError 404 unless `userId` owns the activity. */
export async function getAnalyzedActivity(
    database: Database,
    userId: string,
    activityId: string,
): Promise<AnalyzedActivity> {
    const activity = await getRecordedActivity(database, userId, activityId);
    return { ...activity, spans: analyzeTrack({ ...activity, points: decodePoints(activity.encodedPoints) }).spans };
}

/** Ranked activities never overlap each other, so only the last one that starts before the end can overlap. */
export async function hasRankedOverlap(
    database: Database,
    userId: string,
    { startedAtMs, endedAtMs }: Pick<ActivitySummary, "startedAtMs" | "endedAtMs">,
): Promise<boolean> {
    const previous = await database
        .selectFrom("activities")
        .select("endedAt")
        .where("userId", "=", userId)
        .where("unrankedReason", "is", null)
        .where("startedAt", "<", new Date(endedAtMs))
        .orderBy("startedAt", "desc")
        .limit(1)
        .executeTakeFirst();
    return previous !== undefined && previous.endedAt.getTime() > startedAtMs;
}

/** Returns false, and changes nothing, when the id exists. */
export async function insertActivity(
    transaction: Database,
    activity: OwnedActivity & RecordedActivity,
): Promise<boolean> {
    const { id, userId, type, timeZone, thumbnailPolylines, unrankedReason, encodedPoints, isAutoPauseEnabled } =
        activity;
    const insertedRow = await transaction
        .insertInto("activities")
        .values({
            id,
            userId,
            type,
            timeZone,
            thumbnailPolylines,
            unrankedReason,
            startedAt: new Date(activity.startedAtMs),
            endedAt: new Date(activity.endedAtMs),
            stats: JSON.stringify(activity.stats),
        })
        .onConflict((conflict) => conflict.column("id").doNothing())
        .returning("id")
        .executeTakeFirst();
    if (!insertedRow) return false;
    await transaction
        .insertInto("activityTracks")
        .values({ activityId: id, encodedPoints, isAutoPauseEnabled, pauses: JSON.stringify(activity.pauses) })
        .execute();
    return true;
}
