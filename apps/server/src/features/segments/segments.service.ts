import {
    cutStretch,
    encodePolyline,
    findStretchProblem,
    MAX_SEGMENT_LENGTH_M,
    METERS_PER_UNIT,
    MIN_SEGMENT_LENGTH_M,
    simplifyPath,
    type NewSegment,
    type StretchProblem,
} from "@lapwing/core";
import type { ServerContext } from "../../context";
import { formatPoint } from "../../database/spatial";
import { HttpError } from "../../http/HttpError";
import { getAnalyzedActivity } from "../activities/activities.repository";
import { lockUser } from "../profile/users.repository";
import { insertEfforts, matchEfforts } from "./segmentEfforts.service";

const MAX_POLYLINE_POINT_COUNT = 1000;

const REFUSAL_MESSAGES: Record<StretchProblem | "unranked", string> = {
    tooShort: `Choose a stretch of at least ${MIN_SEGMENT_LENGTH_M} metres.`,
    tooLong: `Choose a stretch of at most ${MAX_SEGMENT_LENGTH_M / METERS_PER_UNIT.km} kilometres.`,
    crossesPause: "You moved while paused on this stretch. Choose a part that was recorded all the way.",
    repeatsLap: "This stretch covers the same ground twice. Choose a single lap.",
    unranked: "This stretch doesn't count for leaderboards, so it can't become a segment.",
};

/** Publishes a stretch, with the source activity's efforts on it. @throws HttpError 404, 422 or 429. */
export async function createSegment(
    { database, rateLimiter }: ServerContext,
    userId: string,
    { activityId, name, ...stretch }: NewSegment,
): Promise<{ id: string }> {
    await rateLimiter.enforceLimit("segmentsPerAthlete", userId);
    const createRefusal = (problem: keyof typeof REFUSAL_MESSAGES): HttpError =>
        new HttpError(`stretch of activityId=${activityId} has problem=${problem}`, {
            status: 422,
            code: "invalid_stretch",
            userMessage: REFUSAL_MESSAGES[problem],
        });

    return database.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        const activity = await getAnalyzedActivity(transaction, userId, activityId);
        if (activity.unrankedReason) throw createRefusal("unranked");
        const samples = cutStretch(activity.spans.flat(), stretch);
        const [start, end] = [samples[0], samples.at(-1)];
        const problem = findStretchProblem(samples);
        if (problem || !start || !end) throw createRefusal(problem ?? "tooShort");

        const identity = {
            creatorId: userId,
            type: activity.type,
            polyline: encodePolyline(simplifyPath(samples, MAX_POLYLINE_POINT_COUNT)),
        };
        const existingSegment = await transaction
            .selectFrom("segments")
            .select("id")
            .where((builder) => builder.and(identity))
            .executeTakeFirst();
        if (existingSegment) return existingSegment;

        const segment = await transaction
            .insertInto("segments")
            .values({
                ...identity,
                name,
                lengthM: end.distanceM - start.distanceM,
                startPosition: formatPoint(start),
                endPosition: formatPoint(end),
            })
            .returning(["id", "polyline", "lengthM"])
            .executeTakeFirstOrThrow();
        const efforts = matchEfforts(activity, [segment]);
        if (efforts.length === 0) throw createRefusal("unranked");
        await insertEfforts(transaction, activity, efforts);
        return segment;
    });
}
