import type { ServerContext } from "../../context";
import type { RacingTables } from "../../database/tables/racing.tables";

/** Stores a message in `context.database`, which may be a transaction. It is delivered after the commit. */
export async function queuePushMessage(
    { database, clock }: ServerContext,
    userId: string,
    { athleteId, ...content }: RacingTables["pushMessages"]["content"] & { athleteId: string },
): Promise<void> {
    await database
        .insertInto("pushMessages")
        .values({ userId, athleteId, content, createdAt: new Date(clock.now()) })
        .execute();
}

export async function announcePushMessages({ database, realtime }: ServerContext): Promise<void> {
    const messages = await database
        .updateTable("pushMessages")
        .set({ isAnnounced: true })
        .where("isAnnounced", "=", false)
        .returning("userId")
        .execute();
    for (const userId of new Set(messages.map((message) => message.userId)))
        realtime.emitToUser(userId, "push:queued", null);
}
