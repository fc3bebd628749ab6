import type { Page, ScheduledEvent } from "@lapwing/core";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import { createNotFoundError } from "../../http/HttpError";
import { buildPage, PAGE_QUERY_LIMIT, parseCursor, timeCursorSchema } from "../../http/pagination";

function selectEvents(database: Database, userId: string): SelectQueryBuilder<Tables, "events", ScheduledEvent> {
    return database
        .selectFrom("events")
        .select(["id", "title", "description", "routePolyline", "capacity", "participantCount"])
        .select(({ exists, selectFrom }) => [
            sql<number>`(extract(epoch FROM starts_at) * 1000)::bigint`.as("startsAtMs"),
            exists(
                selectFrom("eventParticipants")
                    .select("userId")
                    .whereRef("eventId", "=", "events.id")
                    .where("userId", "=", userId),
            )
                .$castTo<boolean>()
                .as("hasJoined"),
        ]);
}

/** @throws HttpError 404. */
export function getEvent(database: Database, userId: string, eventId: string): Promise<ScheduledEvent> {
    return selectEvents(database, userId)
        .where("id", "=", eventId)
        .executeTakeFirstOrThrow(() => createNotFoundError("event", eventId));
}

export async function listUpcomingEvents(
    database: Database,
    userId: string,
    nowMs: number,
    cursor: string | undefined,
): Promise<Page<ScheduledEvent>> {
    const sortKey = parseCursor(cursor, timeCursorSchema);
    let query = selectEvents(database, userId).where("startsAt", ">", new Date(nowMs));
    if (sortKey) query = query.where(sql<boolean>`(starts_at, id) > (${new Date(sortKey[0])}, ${sortKey[1]})`);
    const events = await query.orderBy("startsAt").orderBy("id").limit(PAGE_QUERY_LIMIT).execute();
    return buildPage(events, ({ startsAtMs, id }) => [startsAtMs, id]);
}
