// TODO: implement.
import type { friendsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createFriendsRoutes(_context: ServerContext): RouteHandlers<typeof friendsContracts> {
    return {};
}
