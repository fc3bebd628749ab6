import type { PeriodicTask, ServerContext } from "../../context";
import { getPhotoDirectory } from "../media/photos.service";
import { settleOrdersForDeletion } from "../shop/orderSettlement.service";

/** Deleting the user's row deletes every other record, by `ON DELETE CASCADE`. */
async function purgeAccount(context: ServerContext, userId: string): Promise<void> {
    await context.mediaDirectory.removePath(getPhotoDirectory(userId));
    if (await settleOrdersForDeletion(context, userId)) {
        await context.database.deleteFrom("users").where("id", "=", userId).execute();
    }
}

export const accountTasks: Record<string, PeriodicTask> = {
    async purgeDeletedAccounts(context) {
        const users = await context.database
            .selectFrom("users")
            .select("id")
            .where("deletedAt", "is not", null)
            .execute();
        for (const { id: userId } of users) {
            await purgeAccount(context, userId).catch((error: unknown) =>
                context.logger.error({ error, userId }, "account purge failed"),
            );
        }
    },
};
