// TODO: implement.
import type { liveLocationContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createLiveLocationRoutes(_context: ServerContext): RouteHandlers<typeof liveLocationContracts> {
    return {};
}
