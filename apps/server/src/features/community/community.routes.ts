import type { communityContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { createNotFoundError } from "../../http/HttpError";
import type { RouteHandlers } from "../../http/routeHandlers";
import { changeVisiblePost, getPost, listComments, listPosts } from "./posts.repository";
import { reportPost, savePost } from "./posts.service";

export function createCommunityRoutes(context: ServerContext): RouteHandlers<typeof communityContracts> {
    const { database, clock, rateLimiter } = context;

    const deleteOwnRow = (resourceName: "post" | "comment", id: string, userId: string): Promise<unknown> =>
        database
            .deleteFrom(`${resourceName}s`)
            .where("id", "=", id)
            .where("userId", "=", userId)
            .returning("id")
            .executeTakeFirstOrThrow(() => createNotFoundError(resourceName, id));

    return {
        listPosts: ({ userId, query }) => listPosts(database, userId, query.cursor),
        getPost: ({ userId, params }) => getPost(database, userId, params.id),
        async createPost({ userId, body }) {
            await rateLimiter.enforceLimit("postsPerAthlete", userId);
            await savePost(context, userId, body);
            return getPost(database, userId, body.id);
        },
        async deletePost({ userId, params }) {
            await deleteOwnRow("post", params.id, userId);
            return {};
        },
        async setPostLike({ userId, params, body }) {
            const like = { postId: params.id, userId };
            await changeVisiblePost(database, userId, params.id, (transaction) =>
                body.isLiked
                    ? transaction
                          .insertInto("likes")
                          .values(like)
                          .onConflict((conflict) => conflict.doNothing())
                          .execute()
                    : transaction
                          .deleteFrom("likes")
                          .where((builder) => builder.and(like))
                          .execute(),
            );
            return {};
        },
        async reportPost({ userId, params }) {
            await rateLimiter.enforceLimit("reportsPerAthlete", userId);
            await reportPost(database, userId, params.id);
            return {};
        },
        listComments: ({ userId, params, query }) => listComments(database, userId, params.id, query.cursor),
        async createComment({ userId, params: { id: postId }, body }) {
            await rateLimiter.enforceLimit("commentsPerAthlete", userId);
            await changeVisiblePost(database, userId, postId, (transaction) =>
                transaction
                    .insertInto("comments")
                    .values({ ...body, postId, userId, createdAt: new Date(clock.now()) })
                    .onConflict((conflict) =>
                        conflict
                            .column("id")
                            .doUpdateSet({ text: body.text })
                            .where("comments.userId", "=", userId)
                            .where("comments.postId", "=", postId),
                    )
                    .returning("id")
                    .executeTakeFirstOrThrow(() => createNotFoundError("comment", body.id)),
            );
            return {};
        },
        async deleteComment({ userId, params }) {
            await deleteOwnRow("comment", params.id, userId);
            return {};
        },
    };
}
