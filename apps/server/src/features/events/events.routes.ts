// TODO: implement.
import type { eventsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createEventsRoutes(_context: ServerContext): RouteHandlers<typeof eventsContracts> {
    return {};
}
