// TODO: implement.
import type { mediaContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createMediaRoutes(_context: ServerContext): RouteHandlers<typeof mediaContracts> {
    return {};
}
