import { getPeriod, measureQuest, QUEST_CODES, type progressContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { getProfile } from "../profile/users.repository";
import { listWeekRows } from "./ledger.repository";
import { activateDoubleXp } from "./powerUps.service";
import { getActivityRewards, getProgress } from "./progress.repository";

export function createProgressRoutes(context: ServerContext): RouteHandlers<typeof progressContracts> {
    const { database, clock } = context;
    return {
        getProgress: ({ userId }) => getProgress(database, userId, clock.now()),
        async listQuests({ userId }) {
            const { timeZone } = await getProfile(database, userId);
            const nowMs = clock.now();
            const weekRows = await listWeekRows(database, userId, getPeriod("week", nowMs, timeZone).startDate);
            const todayDate = getPeriod("day", nowMs, timeZone).startDate;
            return QUEST_CODES.map((code) => ({ code, progress: measureQuest(code, weekRows, todayDate) }));
        },
        getActivityRewards: ({ userId, params }) => getActivityRewards(database, userId, params.id),
        async activateDoubleXp({ userId }) {
            await activateDoubleXp(context, userId);
            return {};
        },
    };
}
