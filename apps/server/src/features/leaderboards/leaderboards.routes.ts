// TODO: implement.
import type { leaderboardsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createLeaderboardsRoutes(_context: ServerContext): RouteHandlers<typeof leaderboardsContracts> {
    return {};
}
