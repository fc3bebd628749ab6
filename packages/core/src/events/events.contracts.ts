import { z } from "zod";
import { defineContracts } from "../api/contract";
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, timeMsSchema } from "../api/schemas";

const scheduledEventSchema = z.object({
    id: idSchema,
    title: z.string(),
    description: z.string(),
    startsAtMs: timeMsSchema,
    routePolyline: z.string(),
    capacity: z.int(),
    participantCount: z.int(),
    hasJoined: z.boolean(),
});
export type ScheduledEvent = z.infer<typeof scheduledEventSchema>;

export const eventsContracts = defineContracts({
    listEvents: {
        method: "get",
        path: "/events",
        summary: "List the events that have not started, soonest first",
        query: pageQuerySchema,
        response: createPageSchema(scheduledEventSchema),
    },
    getEvent: {
        method: "get",
        path: "/events/:id",
        summary: "Read an event",
        params: idParamsSchema,
        response: scheduledEventSchema,
    },
    joinEvent: {
        method: "put",
        path: "/events/:id/participation",
        summary: "Join an event that has not started and is not full. Idempotent",
        params: idParamsSchema,
        response: scheduledEventSchema,
    },
    leaveEvent: {
        method: "delete",
        path: "/events/:id/participation",
        summary: "Leave an event that has not started. Idempotent",
        params: idParamsSchema,
        response: scheduledEventSchema,
    },
});
