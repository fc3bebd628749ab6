import { encodeSimplifiedPaths, hideRouteEnds, type NewPost, type Post, type PostedActivity } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { createNotFoundError, HttpError } from "../../http/HttpError";
import { getAnalyzedActivity } from "../activities/activities.repository";
import { attachPhoto } from "../media/photos.service";
import { getProfile, lockUser } from "../profile/users.repository";
import { changeVisiblePost } from "./posts.repository";

const HIDING_REPORT_COUNT = 3;
const MAX_ROUTE_POINT_COUNT = 300;
/** Each path keeps at least its two ends, so this bounds the size of a post. */
const MAX_ROUTE_PATH_COUNT = 100;

/** Sending an id again replaces that post's content, so a retry posts once and keeps the edits made before it. */
export async function savePost({ database, clock }: ServerContext, userId: string, post: NewPost): Promise<void> {
    const { id, text, photoKeys, activityId, win } = post;
    await database.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        const content = {
            text,
            activityId,
            kind: getPostKind(post),
            activity: activityId && JSON.stringify(await buildPostedActivity(transaction, userId, activityId)),
            duelDistanceM: win?.duelId ? await getWonDuelDistanceM(transaction, userId, win.duelId) : null,
        };
        await transaction
            .insertInto("posts")
            .values({ ...content, id, userId, createdAt: new Date(clock.now()) })
            .onConflict((conflict) => conflict.column("id").doUpdateSet(content).where("posts.userId", "=", userId))
            .returning("id")
            .executeTakeFirstOrThrow(() => createNotFoundError("post", id));
        await transaction.updateTable("photos").set({ postId: null }).where("postId", "=", id).execute();
        for (const [sortIndex, key] of photoKeys.entries()) {
            await attachPhoto(transaction, userId, key, { postId: id, sortIndex });
        }
    });
}

export function reportPost(database: Database, userId: string, postId: string): Promise<void> {
    return changeVisiblePost(database, userId, postId, async (transaction, authorId) => {
        if (authorId === userId) {
            throw new HttpError(`userId=${userId} is the author of postId=${postId}`, {
                status: 422,
                code: "own_post",
                userMessage: "You can't report your own post, but you can delete it.",
            });
        }
        await transaction
            .insertInto("reports")
            .values({ postId, userId })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        const reports = await transaction.selectFrom("reports").select("userId").where("postId", "=", postId).execute();
        if (reports.length >= HIDING_REPORT_COUNT) {
            await transaction.updateTable("posts").set({ isHidden: true }).where("id", "=", postId).execute();
        }
    });
}

function getPostKind({ win, activityId }: NewPost): Post["kind"] {
    if (win) return "win";
    return activityId ? "activity" : "photo";
}

async function buildPostedActivity(database: Database, userId: string, activityId: string): Promise<PostedActivity> {
    const { type, startedAtMs, timeZone, stats, spans } = await getAnalyzedActivity(database, userId, activityId);
    const { privacySeed } = await getProfile(database, userId);
    const { distanceM, movingSeconds, avgSpeedMps } = stats;
    const { paths, sharpTurns } = hideRouteEnds({ paths: spans, sharpTurns: stats.sharpTurns }, privacySeed);
    const longestPaths = paths.sort((left, right) => right.length - left.length).slice(0, MAX_ROUTE_PATH_COUNT);
    const polylines = encodeSimplifiedPaths(longestPaths, MAX_ROUTE_POINT_COUNT);
    return { type, startedAtMs, timeZone, distanceM, movingSeconds, avgSpeedMps, sharpTurns, polylines };
}

async function getWonDuelDistanceM(database: Database, userId: string, duelId: string): Promise<number> {
    const duel = await database
        .selectFrom("duels")
        .select("distanceM")
        .where("id", "=", duelId)
        .where("winnerId", "=", userId)
        .executeTakeFirstOrThrow(() => createNotFoundError("duel", duelId));
    return duel.distanceM;
}
