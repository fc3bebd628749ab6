import { DAY_MS } from "@lapwing/core";
import type { NotNull } from "kysely";
import type { PeriodicTask, ServerContext } from "../../context";
import { getPhotoDirectory } from "../media/photos.service";
import { settleOrdersForDeletion } from "../shop/orderSettlement.service";

/** An account must be gone within 30 days, even when its refund keeps failing. */
const SETTLEMENT_TIMEOUT_MS = 21 * DAY_MS;

/** Deleting the user's row deletes every other record, by `ON DELETE CASCADE`. */
async function purgeAccount(context: ServerContext, userId: string, deletedAt: Date): Promise<void> {
    const { database, clock, logger, mediaDirectory } = context;
    await mediaDirectory.removePath(getPhotoDirectory(userId));
    if (!(await settleOrdersForDeletion(context, userId))) {
        if (clock.now() - deletedAt.getTime() < SETTLEMENT_TIMEOUT_MS) return;
        const orders = await database
            .selectFrom("orders")
            .select(["paymentRef", "status", "refundStatus"])
            .where("userId", "=", userId)
            .execute();
        logger.error({ orders }, "purging an account with an unsettled order; settle it in the processor's dashboard");
    }
    await database.deleteFrom("users").where("id", "=", userId).execute();
}

export const accountTasks: Record<string, PeriodicTask> = {
    async purgeDeletedAccounts(context) {
        const users = await context.database
            .selectFrom("users")
            .select(["id as userId", "deletedAt"])
            .where("deletedAt", "is not", null)
            .$narrowType<{ deletedAt: NotNull }>()
            .execute();
        for (const { userId, deletedAt } of users) {
            await purgeAccount(context, userId, deletedAt).catch((error: unknown) =>
                context.logger.error({ error, userId }, "account purge failed"),
            );
        }
    },
};
