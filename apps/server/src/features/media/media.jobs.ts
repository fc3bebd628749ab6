import type { PeriodicTask } from "../../context";

export const mediaTasks: Record<string, PeriodicTask> = {
    // The transaction keeps the rows for the next run when a file cannot be removed.
    deleteUnusedPhotos: ({ database, clock, mediaDirectory }) =>
        database.transaction().execute(async (transaction) => {
            const photos = await transaction
                .deleteFrom("photos")
                .where("postId", "is", null)
                .where("isAvatar", "=", false)
                .where("expiresAt", "<=", new Date(clock.now()))
                .returning("key")
                .execute();
            for (const { key } of photos) await mediaDirectory.removePath(key);
        }),
};
