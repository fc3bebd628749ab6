import type { PeriodicTask } from "../../context";

export const authTasks: Record<string, PeriodicTask> = {
    async deleteExpiredCredentials({ database, clock }) {
        const now = new Date(clock.now());
        await database.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
        await database.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
    },
};
