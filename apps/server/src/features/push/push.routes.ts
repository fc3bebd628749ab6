import type { pushContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { createNotFoundError } from "../../http/HttpError";
import type { RouteHandlers } from "../../http/routeHandlers";
import { isUserVisibleTo } from "../friends/friends.repository";

const MAX_LISTED_MESSAGE_COUNT = 50;

export function createPushRoutes({ database }: ServerContext): RouteHandlers<typeof pushContracts> {
    return {
        async listPushMessages({ userId }) {
            const rows = await database
                .selectFrom("pushMessages")
                .innerJoin("users", "users.id", "pushMessages.athleteId")
                .select(["pushMessages.id as messageId", "content", "users.id", "displayName", "avatarKey"])
                .where("userId", "=", userId)
                .where(isUserVisibleTo(userId))
                .orderBy("pushMessages.createdAt")
                .limit(MAX_LISTED_MESSAGE_COUNT)
                .execute();
            return rows.map(({ messageId, content, ...athlete }) => ({ ...content, id: messageId, athlete }));
        },
        async deletePushMessage({ userId, params }) {
            await database
                .deleteFrom("pushMessages")
                .where("id", "=", params.id)
                .where("userId", "=", userId)
                .returning("id")
                .executeTakeFirstOrThrow(() => createNotFoundError("message", params.id));
            return {};
        },
    };
}
