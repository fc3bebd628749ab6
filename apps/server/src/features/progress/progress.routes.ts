// TODO: implement.
import type { progressContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createProgressRoutes(_context: ServerContext): RouteHandlers<typeof progressContracts> {
    return {};
}
