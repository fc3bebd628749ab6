import type { eventsContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { getEvent, listUpcomingEvents } from "./events.repository";
import { joinEvent, leaveEvent } from "./events.service";

export function createEventsRoutes(context: ServerContext): RouteHandlers<typeof eventsContracts> {
    const { database, clock } = context;
    return {
        listEvents: ({ userId, query }) => listUpcomingEvents(database, userId, clock.now(), query.cursor),
        getEvent: ({ userId, params }) => getEvent(database, userId, params.id),
        joinEvent: ({ userId, params }) => joinEvent(context, userId, params.id),
        leaveEvent: ({ userId, params }) => leaveEvent(context, userId, params.id),
    };
}
