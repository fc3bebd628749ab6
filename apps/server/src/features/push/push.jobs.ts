import { DAY_MS } from "@lapwing/core";
import type { PeriodicTask } from "../../context";

const MESSAGE_LIFETIME_MS = 28 * DAY_MS;

export const pushTasks: Record<string, PeriodicTask> = {
    async deleteExpiredPushMessages({ database, clock }) {
        await database
            .deleteFrom("pushMessages")
            .where("isAnnounced", "=", true)
            .where("createdAt", "<", new Date(clock.now() - MESSAGE_LIFETIME_MS))
            .execute();
    },
};
