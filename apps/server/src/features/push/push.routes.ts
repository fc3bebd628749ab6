// TODO: implement.
import type { pushContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createPushRoutes(_context: ServerContext): RouteHandlers<typeof pushContracts> {
    return {};
}
