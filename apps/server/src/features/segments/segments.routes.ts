// TODO: implement.
import type { segmentsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";

export function createSegmentsRoutes(_context: ServerContext): RouteHandlers<typeof segmentsContracts> {
    return {};
}
