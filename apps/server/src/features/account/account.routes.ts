// TODO: implement.
import type { accountContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createAccountRoutes(_context: ServerContext): RouteHandlers<typeof accountContracts> {
    return {};
}
