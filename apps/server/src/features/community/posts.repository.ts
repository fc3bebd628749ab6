import type { Page, Post, PostComment } from "@lapwing/core";
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import { createNotFoundError } from "../../http/HttpError";
import { buildPage, PAGE_QUERY_LIMIT, parseCursor, timeCursorSchema } from "../../http/pagination";
import { isUserVisibleTo } from "../friends/friends.repository";
import { ATHLETE_JSON } from "../profile/users.repository";

/** A post carries a route and fills about half a screen. */
const FEED_PAGE_SIZE = 10;

/** A condition on `posts`, joined with its author in `users`. */
function isPostVisibleTo(viewerId: string): Expression<SqlBool> {
    return sql`(${isUserVisibleTo(viewerId)}
        AND (NOT posts.is_hidden OR posts.user_id = ${viewerId})
        AND posts.id NOT IN (SELECT post_id FROM reports WHERE reports.user_id = ${viewerId}))`;
}

function isOlderThanCursor(table: "posts" | "comments", cursor: string | undefined): Expression<SqlBool> {
    const sortKey = parseCursor(cursor, timeCursorSchema);
    if (!sortKey) return sql.lit(true);
    const [timeMs, id] = sortKey;
    return sql`(${sql.table(table)}.created_at, ${sql.table(table)}.id) < (${new Date(timeMs)}, ${id})`;
}

function convertCreationTime<Row extends { createdAt: Date }>(row: Row): Row & { createdAtMs: number } {
    return { ...row, createdAtMs: row.createdAt.getTime() };
}

function getSortKey({ createdAtMs, id }: PostComment): [number, string] {
    return [createdAtMs, id];
}

async function selectPosts(database: Database, viewerId: string, condition: Expression<SqlBool>): Promise<Post[]> {
    const rows = await database
        .selectFrom("posts")
        .innerJoin("users", "users.id", "posts.userId")
        .select(["posts.id", "posts.createdAt", "kind", "text", "activity", "duelDistanceM"])
        .select(["likeCount", "commentCount", "isHidden"])
        .select([
            ATHLETE_JSON.as("author"),
            sql<string[]>`ARRAY(SELECT key FROM photos WHERE post_id = posts.id ORDER BY sort_index)`.as("photoKeys"),
            // PostgreSQL would evaluate EXISTS by hashing every like that the viewer has ever given.
            sql<boolean>`(SELECT count(*) > 0 FROM likes WHERE post_id = posts.id AND user_id = ${viewerId})`.as(
                "isLiked",
            ),
        ])
        .where(isPostVisibleTo(viewerId))
        .where(condition)
        .orderBy("posts.createdAt", "desc")
        .orderBy("posts.id", "desc")
        .limit(FEED_PAGE_SIZE + 1)
        .execute();
    return rows.map(convertCreationTime);
}

export async function listPosts(database: Database, viewerId: string, cursor?: string): Promise<Page<Post>> {
    return buildPage(
        await selectPosts(database, viewerId, isOlderThanCursor("posts", cursor)),
        getSortKey,
        FEED_PAGE_SIZE,
    );
}

/** @throws HttpError 404 unless the post is visible to `viewerId`. */
export async function getPost(database: Database, viewerId: string, postId: string): Promise<Post> {
    const [post] = await selectPosts(database, viewerId, sql`posts.id = ${postId}`);
    if (!post) throw createNotFoundError("post", postId);
    return post;
}

function selectVisiblePost(
    database: Database,
    viewerId: string,
    postId: string,
): SelectQueryBuilder<Tables, "posts" | "users", { userId: string }> {
    return database
        .selectFrom("posts")
        .innerJoin("users", "users.id", "posts.userId")
        .select("posts.userId")
        .where("posts.id", "=", postId)
        .where(isPostVisibleTo(viewerId));
}

/** Runs `applyChange` in a transaction that holds the post's lock. @throws HttpError 404 unless the post is visible. */
export function changeVisiblePost(
    database: Database,
    viewerId: string,
    postId: string,
    applyChange: (transaction: Database, authorId: string) => Promise<unknown>,
): Promise<void> {
    return database.transaction().execute(async (transaction) => {
        const post = await selectVisiblePost(transaction, viewerId, postId)
            .forNoKeyUpdate("posts")
            .executeTakeFirstOrThrow(() => createNotFoundError("post", postId));
        await applyChange(transaction, post.userId);
    });
}

/** @throws HttpError 404 unless the post is visible to `viewerId`. */
export async function listComments(
    database: Database,
    viewerId: string,
    postId: string,
    cursor?: string,
): Promise<Page<PostComment>> {
    await selectVisiblePost(database, viewerId, postId).executeTakeFirstOrThrow(() =>
        createNotFoundError("post", postId),
    );
    const rows = await database
        .selectFrom("comments")
        .innerJoin("users", "users.id", "comments.userId")
        .select(["comments.id", "comments.createdAt", "text", ATHLETE_JSON.as("author")])
        .where("postId", "=", postId)
        .where(isUserVisibleTo(viewerId))
        .where(isOlderThanCursor("comments", cursor))
        .orderBy("comments.createdAt", "desc")
        .orderBy("comments.id", "desc")
        .limit(PAGE_QUERY_LIMIT)
        .execute();
    return buildPage(rows.map(convertCreationTime), getSortKey);
}
