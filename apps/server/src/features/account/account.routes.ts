import type { accountContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { attachPhoto } from "../media/photos.service";
import { PROFILE_COLUMNS } from "../profile/users.repository";

export function createAccountRoutes({
    database,
    clock,
    realtime,
}: ServerContext): RouteHandlers<typeof accountContracts> {
    return {
        setAvatar: ({ userId, body: { photoKey } }) =>
            database.transaction().execute(async (transaction) => {
                const profile = await transaction
                    .updateTable("users")
                    .set({ avatarKey: photoKey })
                    .where("id", "=", userId)
                    .returning(PROFILE_COLUMNS)
                    .executeTakeFirstOrThrow();
                await transaction
                    .updateTable("photos")
                    .set({ isAvatar: false })
                    .where((builder) => builder.and({ userId, isAvatar: true }))
                    .execute();
                if (photoKey) await attachPhoto(transaction, userId, photoKey, { isAvatar: true });
                return profile;
            }),
        async deleteAccount({ userId }) {
            await database.transaction().execute(async (transaction) => {
                const { email } = await transaction
                    .updateTable("users")
                    .set({ deletedAt: new Date(clock.now()) })
                    .where("id", "=", userId)
                    .returning("email")
                    .executeTakeFirstOrThrow();
                await transaction.deleteFrom("sessions").where("userId", "=", userId).execute();
                await transaction.deleteFrom("signInCodes").where("email", "=", email).execute();
            });
            realtime.disconnectUser(userId);
            return {};
        },
    };
}
