import { decodePolyline, findIndexedSegmentEfforts, isTooFastToRank, TrackIndex, type Segment } from "@lapwing/core";
import { sql } from "kysely";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import type { AnalyzedActivity, OwnedActivity } from "../activities/activities.repository";
import { queuePushMessage } from "../push/push.service";
import { listHolders, listSegmentsAlongTrack } from "./segments.repository";

type Effort = { segmentId: string; startedAt: Date; elapsedS: number };

/** Stores the activity's efforts, and tells each athlete who loses a segment to one of them. */
export async function recordSegmentEfforts(
    context: ServerContext,
    activity: AnalyzedActivity,
): Promise<{ hasClaimedSegment: boolean }> {
    const { database } = context;
    const efforts = matchEfforts(activity, await listSegmentsAlongTrack(database, activity));
    if (efforts.length === 0) return { hasClaimedSegment: false };

    // The locks serialize changes of holder. Taking them in id order prevents a deadlock between two uploads.
    const segmentIds = listSegmentIds(efforts);
    await sql`SELECT FROM segments WHERE id = ANY(${segmentIds}) ORDER BY id FOR NO KEY UPDATE`.execute(database);
    const formerHolderIds = new Map(
        (await listHolders(database, segmentIds)).map(({ id, holder }) => [id, holder?.athlete.id]),
    );
    await insertEfforts(database, activity, efforts);

    let hasClaimedSegment = false;
    for (const { id, name, holder } of await listHolders(database, segmentIds)) {
        const formerHolderId = formerHolderIds.get(id);
        if (holder?.athlete.id !== activity.userId || formerHolderId === activity.userId) continue;
        hasClaimedSegment = true;
        if (!formerHolderId) continue;
        await queuePushMessage(context, formerHolderId, {
            kind: "segmentLost",
            segmentId: id,
            segmentName: name,
            athleteId: activity.userId,
        });
    }
    return { hasClaimedSegment };
}

/** Puts the athlete's next best efforts on the boards. */
export async function removeSegmentEfforts({ database }: ServerContext, activity: OwnedActivity): Promise<void> {
    const efforts = await database
        .deleteFrom("segmentEfforts")
        .where("activityId", "=", activity.id)
        .returning("segmentId")
        .execute();
    if (efforts.length > 0) await updateBestEfforts(database, activity.userId, efforts);
}

export function matchEfforts(
    { type, stats, spans }: AnalyzedActivity,
    segments: Pick<Segment, "id" | "polyline" | "lengthM">[],
): Effort[] {
    if (segments.length === 0) return [];
    const track = new TrackIndex(spans);
    return segments.flatMap(({ id, polyline, lengthM }) =>
        findIndexedSegmentEfforts(decodePolyline(polyline), track)
            // A plausible average can hide a part that was covered in a vehicle.
            .filter(
                ({ elapsedS }) =>
                    !isTooFastToRank(type, { ...stats, distanceM: lengthM, avgSpeedMps: lengthM / elapsedS }),
            )
            .map(({ startTimeMs, elapsedS }) => ({
                segmentId: id,
                startedAt: new Date(startTimeMs),
                elapsedS: Math.round(elapsedS),
            })),
    );
}

/** Skips an effort whose segment was deleted after it was matched. */
export async function insertEfforts(transaction: Database, activity: OwnedActivity, efforts: Effort[]): Promise<void> {
    await sql`
        INSERT INTO segment_efforts (segment_id, user_id, activity_id, started_at, elapsed_s)
        SELECT segments.id, ${activity.userId}, ${activity.id}, "startedAt", "elapsedS"
        FROM json_to_recordset(${JSON.stringify(efforts)})
            AS efforts ("segmentId" uuid, "startedAt" timestamptz, "elapsedS" bigint)
        JOIN segments ON segments.id = "segmentId"
    `.execute(transaction);
    await updateBestEfforts(transaction, activity.userId, efforts);
}

async function updateBestEfforts(
    transaction: Database,
    userId: string,
    efforts: { segmentId: string }[],
): Promise<void> {
    await sql`
        INSERT INTO segment_bests (user_id, segment_id, effort_id, elapsed_s)
        SELECT best.* FROM unnest(${listSegmentIds(efforts)}::uuid[]) AS changed (id), LATERAL (
            SELECT user_id, segment_id, id, elapsed_s FROM segment_efforts
            WHERE user_id = ${userId} AND segment_id = changed.id ORDER BY elapsed_s, id LIMIT 1
        ) AS best
        ON CONFLICT (user_id, segment_id) DO UPDATE SET effort_id = excluded.effort_id, elapsed_s = excluded.elapsed_s
        WHERE segment_bests.effort_id <> excluded.effort_id
    `.execute(transaction);
}

function listSegmentIds(efforts: { segmentId: string }[]): string[] {
    return [...new Set(efforts.map((effort) => effort.segmentId))];
}
