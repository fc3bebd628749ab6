// TODO: implement.
import type { duelsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createDuelsRoutes(_context: ServerContext): RouteHandlers<typeof duelsContracts> {
    return {};
}
