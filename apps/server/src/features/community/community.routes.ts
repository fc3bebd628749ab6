// TODO: implement.
import type { communityContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createCommunityRoutes(_context: ServerContext): RouteHandlers<typeof communityContracts> {
    return {};
}
