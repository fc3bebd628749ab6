import type { leaderboardsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { getLeaderboard } from "./leaderboards.repository";

export function createLeaderboardsRoutes(context: ServerContext): RouteHandlers<typeof leaderboardsContracts> {
    return { getLeaderboard: ({ userId, query }) => getLeaderboard(context, userId, query) };
}
