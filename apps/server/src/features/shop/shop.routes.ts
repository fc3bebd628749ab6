// TODO: implement.
import type { shopContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createShopRoutes(_context: ServerContext): RouteHandlers<typeof shopContracts> {
    return {};
}
