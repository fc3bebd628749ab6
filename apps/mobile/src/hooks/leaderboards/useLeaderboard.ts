import type { LeaderboardPeriod, LeaderboardScope } from "@lapwing/core";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";

export function useLeaderboard(period: LeaderboardPeriod, scope: LeaderboardScope): ApiQuery<"getLeaderboard"> {
    return useApiQuery("getLeaderboard", { query: { period, scope } });
}
