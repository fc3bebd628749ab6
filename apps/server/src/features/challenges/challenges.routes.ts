import { getPeriod, type challengesContracts } from "@lapwing/core";
import { Mutex } from "async-mutex";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { getProfile } from "../profile/users.repository";
import { generateChallenges, listChallenges } from "./challenges.service";

export function createChallengesRoutes(context: ServerContext): RouteHandlers<typeof challengesContracts> {
    // Every athlete needs a list on Monday. One generation at a time leaves the connection pool to other requests.
    const generationMutex = new Mutex();
    return {
        async listChallenges({ userId, query: { lat, lng } }) {
            const { timeZone } = await getProfile(context.database, userId);
            const week = getPeriod("week", context.clock.now(), timeZone);
            const challenges = await listChallenges(context, userId, week);
            if (challenges.length > 0 || lat === undefined || lng === undefined) return challenges;
            await generationMutex.runExclusive(async () => {
                const isGenerated = (await listChallenges(context, userId, week)).length > 0;
                if (!isGenerated) await generateChallenges(context.database, userId, week, { lat, lng });
            });
            return listChallenges(context, userId, week);
        },
    };
}
