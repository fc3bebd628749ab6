import { z } from "zod";
import { athleteSchema } from "../account/profile.contracts";
import { defineContracts } from "../api/contract";
import {
    createPageSchema,
    createTextSchema,
    emptySchema,
    idParamsSchema,
    idSchema,
    pageQuerySchema,
    timeMsSchema,
} from "../api/schemas";
import { activityStatsSchema, activityTypeSchema } from "../track/activities.contracts";
import { MAX_POST_PHOTO_COUNT, photoKeySchema } from "./media.contracts";

export const MAX_POST_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 300;

export const postTextSchema = createTextSchema(0, MAX_POST_LENGTH);
export const commentTextSchema = createTextSchema(1, MAX_COMMENT_LENGTH);

/** What other athletes see of an activity. `polylines` and `sharpTurns` have passed through `hideRouteEnds`. */
const postedActivitySchema = activityStatsSchema
    .pick({ distanceM: true, movingSeconds: true, avgSpeedMps: true, sharpTurns: true })
    .extend({
        type: activityTypeSchema,
        startedAtMs: timeMsSchema,
        timeZone: z.string(),
        polylines: z.array(z.string()),
    });
export type PostedActivity = z.infer<typeof postedActivitySchema>;

const commentSchema = z.object({ id: idSchema, author: athleteSchema, text: z.string(), createdAtMs: timeMsSchema });
export type PostComment = z.infer<typeof commentSchema>;

const postSchema = commentSchema.extend({
    kind: z.enum(["activity", "photo", "win"]),
    photoKeys: z.array(z.string()),
    activity: postedActivitySchema.nullable(),
    /** Set when the post is about a duel that its author won. */
    duelDistanceM: z.number().nullable(),
    likeCount: z.int(),
    isLiked: z.boolean(),
    commentCount: z.int(),
    /** Only its author receives a post that reports have hidden. */
    isHidden: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

const newPostSchema = z
    .object({
        id: idSchema,
        text: postTextSchema.default(""),
        photoKeys: z.array(photoKeySchema).max(MAX_POST_PHOTO_COUNT).default([]),
        activityId: idSchema.nullable().default(null),
        /** `duelId` is null for a race that the phone decides, such as a ghost race. */
        win: z.object({ duelId: idSchema.nullable() }).nullable().default(null),
    })
    .refine(
        ({ text, photoKeys, activityId }) => text !== "" || photoKeys.length > 0 || activityId !== null,
        "Expected text, photoKeys or activityId",
    );
export type NewPost = z.infer<typeof newPostSchema>;

export const communityContracts = defineContracts({
    listPosts: {
        method: "get",
        path: "/posts",
        summary: "Read the feed, newest first",
        query: pageQuerySchema,
        response: createPageSchema(postSchema),
    },
    createPost: {
        method: "post",
        path: "/posts",
        summary: "Publish a post. Sending its id again replaces its content",
        body: newPostSchema,
        response: postSchema,
    },
    getPost: {
        method: "get",
        path: "/posts/:id",
        summary: "Read a post",
        params: idParamsSchema,
        response: postSchema,
    },
    deletePost: {
        method: "delete",
        path: "/posts/:id",
        summary: "Delete an own post with its photos and comments",
        params: idParamsSchema,
        response: emptySchema,
    },
    setPostLike: {
        method: "put",
        path: "/posts/:id/like",
        summary: "Like a post, or take the like back",
        params: idParamsSchema,
        body: z.object({ isLiked: z.boolean() }),
        response: emptySchema,
    },
    reportPost: {
        method: "put",
        path: "/posts/:id/report",
        summary: "Report another athlete's post",
        params: idParamsSchema,
        response: emptySchema,
    },
    listComments: {
        method: "get",
        path: "/posts/:id/comments",
        summary: "Read the comments on a post, newest first",
        params: idParamsSchema,
        query: pageQuerySchema,
        response: createPageSchema(commentSchema),
    },
    createComment: {
        method: "post",
        path: "/posts/:id/comments",
        summary: "Comment on a post. Sending the comment's id again replaces its text",
        params: idParamsSchema,
        body: z.object({ id: idSchema, text: commentTextSchema }),
        response: emptySchema,
    },
    deleteComment: {
        method: "delete",
        path: "/comments/:id",
        summary: "Delete an own comment",
        params: idParamsSchema,
        response: emptySchema,
    },
});
