import type { Post, PostedActivity } from "@lapwing/core";
import type { Generated, JSONColumnType } from "kysely";

export type CommunityTables = {
    posts: {
        id: string;
        userId: string;
        kind: Post["kind"];
        text: string;
        activityId: string | null;
        activity: JSONColumnType<PostedActivity | null, string | null, string | null>;
        duelDistanceM: number | null;
        likeCount: Generated<number>;
        commentCount: Generated<number>;
        isHidden: Generated<boolean>;
        createdAt: Date;
    };
    photos: {
        key: string;
        userId: string;
        postId: string | null;
        sortIndex: Generated<number>;
        isAvatar: Generated<boolean>;
        expiresAt: Date;
    };
    comments: { id: string; postId: string; userId: string; text: string; createdAt: Date };
    likes: { postId: string; userId: string };
    reports: { postId: string; userId: string };
};
