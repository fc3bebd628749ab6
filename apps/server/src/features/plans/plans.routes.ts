// TODO: implement.
import type { plansContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createPlansRoutes(_context: ServerContext): RouteHandlers<typeof plansContracts> {
    return {};
}
