import type { ActivityChanges } from "@lapwing/core";
import { sql, type Insertable } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import { convertActivityRow } from "./activities.repository";

const CHANGE_PAGE_SIZE = 16;

export async function insertTombstone(
    transaction: Database,
    tombstone: Insertable<Tables["activityTombstones"]>,
): Promise<void> {
    await transaction
        .insertInto("activityTombstones")
        .values(tombstone)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

export async function hasTombstone(database: Database, userId: string, activityId: string): Promise<boolean> {
    const row = await database
        .selectFrom("activityTombstones")
        .select("id")
        .where("userId", "=", userId)
        .where("id", "=", activityId)
        .executeTakeFirst();
    return row !== undefined;
}

export async function listActivityChanges(
    database: Database,
    userId: string,
    afterChangeNumber: number,
): Promise<ActivityChanges> {
    // One statement reads both tables from one snapshot, so no change can commit unseen behind the page's last.
    const changes = await database
        .selectFrom(
            database
                .selectFrom("activityTombstones")
                .select(["userId", "id", "changeNumber", "month"])
                .unionAll(
                    database
                        .selectFrom("activities")
                        .select(["userId", "id", "changeNumber", sql<null>`null::date`.as("month")]),
                )
                .as("changes"),
        )
        .selectAll()
        .where("userId", "=", userId)
        .where("changeNumber", ">", afterChangeNumber)
        .orderBy("changeNumber")
        .limit(CHANGE_PAGE_SIZE)
        .execute();
    const changedIds = changes.map(({ id }) => id);
    const activityQuery = database.selectFrom("activities").selectAll().where("userId", "=", userId);
    const rows =
        changedIds.length > 0
            ? await activityQuery.where("id", "in", changedIds).orderBy("changeNumber").execute()
            : [];
    return {
        activities: rows.map(convertActivityRow),
        deletions: changes.flatMap(({ id, month }) => (month ? [{ id, month }] : [])),
        lastChangeNumber: changes.at(-1)?.changeNumber ?? afterChangeNumber,
        hasMore: changes.length === CHANGE_PAGE_SIZE,
    };
}
