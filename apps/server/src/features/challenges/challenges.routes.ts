// TODO: implement.
import type { challengesContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createChallengesRoutes(_context: ServerContext): RouteHandlers<typeof challengesContracts> {
    return {};
}
