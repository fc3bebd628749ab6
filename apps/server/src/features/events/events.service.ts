import type { ScheduledEvent } from "@lapwing/core";
import pg from "pg";
import type { ServerContext } from "../../context";
import { createNotFoundError, HttpError } from "../../http/HttpError";
import { getEvent } from "./events.repository";

/** @throws HttpError 404, or 409 once the event has started. */
async function assertUpcoming({ database, clock }: ServerContext, userId: string, eventId: string): Promise<void> {
    const { startsAtMs } = await getEvent(database, userId, eventId);
    if (startsAtMs > clock.now()) return;
    throw new HttpError(`eventId=${eventId} started at startsAtMs=${startsAtMs}`, {
        status: 409,
        code: "event_started",
        userMessage: "This event has already started.",
    });
}

function convertJoinError(error: unknown, eventId: string): unknown {
    const constraintName = error instanceof pg.DatabaseError ? error.constraint : undefined;
    if (constraintName === "event_participants_event_id_fkey") return createNotFoundError("event", eventId);
    if (constraintName !== "events_within_capacity") return error;
    return new HttpError(`eventId=${eventId} is at capacity`, {
        status: 409,
        code: "event_full",
        userMessage: "Sorry, the last place has been taken.",
    });
}

export async function joinEvent(context: ServerContext, userId: string, eventId: string): Promise<ScheduledEvent> {
    await assertUpcoming(context, userId, eventId);
    try {
        await context.database
            .insertInto("eventParticipants")
            .values({ eventId, userId })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    } catch (error) {
        throw convertJoinError(error, eventId);
    }
    return getEvent(context.database, userId, eventId);
}

export async function leaveEvent(context: ServerContext, userId: string, eventId: string): Promise<ScheduledEvent> {
    await assertUpcoming(context, userId, eventId);
    await context.database
        .deleteFrom("eventParticipants")
        .where("eventId", "=", eventId)
        .where("userId", "=", userId)
        .execute();
    return getEvent(context.database, userId, eventId);
}
