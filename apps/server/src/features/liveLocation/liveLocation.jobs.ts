import type { PeriodicTask } from "../../context";

export const liveLocationTasks: Record<string, PeriodicTask> = {
    async deleteExpiredLiveShares({ database, clock }) {
        await database.deleteFrom("liveShares").where("expiresAt", "<=", new Date(clock.now())).execute();
    },
};
