import {
    analyzeTrack,
    DAY_MS,
    decodePoints,
    encodeThumbnailPolylines,
    getActivityMonth,
    isTooFastToRank,
    MAX_POINT_COUNT,
    TrackFormatError,
    type RecordedActivity,
    type TrackPoint,
    type UploadedActivity,
} from "@lapwing/core";
import type { ServerContext } from "../../context";
import { createNotFoundError, HttpError } from "../../http/HttpError";
import { lockUser } from "../profile/users.repository";
import {
    findActivity,
    getActivity,
    hasRankedOverlap,
    insertActivity,
    type AnalyzedActivity,
} from "./activities.repository";
import { hasTombstone, insertTombstone } from "./activityChanges.repository";
import { applyActivityEffects, revertActivityEffects } from "./activityEffects";

const MAX_CLOCK_SKEW_MS = DAY_MS;

/** Recomputes the statistics from the points, stores the activity, and applies its effects exactly once. */
export async function saveActivity(
    context: ServerContext,
    userId: string,
    upload: RecordedActivity,
): Promise<UploadedActivity> {
    const points = parsePoints(upload.encodedPoints);
    validateTimes(upload, points, context.clock.now());
    const analysis = analyzeTrack({ ...upload, points });
    const thumbnailPolylines = encodeThumbnailPolylines(analysis);

    return context.database.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        if (await hasTombstone(transaction, userId, upload.id)) {
            throw new HttpError(`activityId=${upload.id} has a tombstone`, {
                status: 410,
                code: "activity_deleted",
                userMessage: "This activity was deleted from your account.",
            });
        }
        const activity: AnalyzedActivity & RecordedActivity = {
            ...upload,
            ...analysis,
            userId,
            thumbnailPolylines,
            unrankedReason: null,
        };
        if (isTooFastToRank(upload.type, analysis.stats)) activity.unrankedReason = "tooFast";
        else if (await hasRankedOverlap(transaction, userId, upload)) activity.unrankedReason = "overlap";

        if (!(await insertActivity(transaction, activity))) return getActivity(transaction, userId, upload.id);
        if (!activity.unrankedReason) await applyActivityEffects({ ...context, database: transaction }, activity);
        return activity;
    });
}

/** Leaves a tombstone even for an unknown id, whose upload can still be in transit. @throws HttpError 404 for that id. */
export async function deleteActivity(context: ServerContext, userId: string, activityId: string): Promise<void> {
    const isDeleted = await context.database.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        const activity = await findActivity(transaction, userId, activityId);
        await insertTombstone(transaction, { userId, id: activityId, month: activity && getActivityMonth(activity) });
        if (!activity) return false;
        if (!activity.unrankedReason) await revertActivityEffects({ ...context, database: transaction }, activity);
        await transaction.deleteFrom("activities").where("id", "=", activityId).execute();
        return true;
    });
    if (!isDeleted) throw createNotFoundError("activity", activityId);
}

function parsePoints(encodedPoints: string): TrackPoint[] {
    try {
        return decodePoints(encodedPoints);
    } catch (error) {
        if (!(error instanceof TrackFormatError)) throw error;
        throw new HttpError(
            error.message,
            error.reason === "tooManyPoints"
                ? {
                      status: 413,
                      code: "too_many_points",
                      userMessage: `This activity is too long to upload. The limit is ${MAX_POINT_COUNT.toLocaleString("en")} GPS points.`,
                  }
                : { status: 400, code: "malformed_track", userMessage: "We couldn't read this activity's route." },
        );
    }
}

function validateTimes({ startedAtMs, endedAtMs }: RecordedActivity, points: TrackPoint[], nowMs: number): void {
    const isValid =
        startedAtMs <= endedAtMs &&
        endedAtMs <= nowMs + MAX_CLOCK_SKEW_MS &&
        points.every(({ t }) => t >= startedAtMs && t <= endedAtMs);
    if (isValid) return;
    throw new HttpError(
        `startedAtMs=${startedAtMs} to endedAtMs=${endedAtMs} is reversed, in the future or excludes a point`,
        {
            status: 422,
            code: "invalid_times",
            userMessage: "This activity's times don't add up. Check your phone's date and time.",
        },
    );
}
