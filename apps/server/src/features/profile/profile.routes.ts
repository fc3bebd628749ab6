import { foldText, type profileContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { getProfile, PROFILE_COLUMNS } from "./users.repository";

export function createProfileRoutes({ database }: ServerContext): RouteHandlers<typeof profileContracts> {
    return {
        getProfile: ({ userId }) => getProfile(database, userId),
        updateProfile: ({ userId, body }) =>
            database
                .updateTable("users")
                .set({ ...body, searchName: body.displayName && foldText(body.displayName) })
                .where("id", "=", userId)
                .returning(PROFILE_COLUMNS)
                .executeTakeFirstOrThrow(),
    };
}
