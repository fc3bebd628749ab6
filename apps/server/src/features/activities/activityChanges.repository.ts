import type { ActivityChanges } from "@lapwing/core";
import { sql, type Insertable, type Selectable } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import { convertActivityRow } from "./activities.repository";

const CHANGE_PAGE_SIZE = 16;

type ChangeRow = (Selectable<Tables["activities"]> | { type: null }) & Selectable<Tables["activityTombstones"]>;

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
    const pageClauses = sql`WHERE user_id = ${userId} AND change_number > ${afterChangeNumber}
        ORDER BY change_number LIMIT ${CHANGE_PAGE_SIZE}`;
    const { rows: changes } = await sql<ChangeRow>`
        (SELECT id, change_number, null::date AS month,
                user_id, unranked_reason, type, started_at, ended_at, time_zone, stats, thumbnail_polylines
            FROM activities ${pageClauses})
        UNION ALL (SELECT id, change_number, month, null, null, null, null, null, null, null, null
            FROM activity_tombstones ${pageClauses})
        ORDER BY change_number LIMIT ${CHANGE_PAGE_SIZE}
    `.execute(database);
    return {
        activities: changes.filter((change) => change.type !== null).map(convertActivityRow),
        deletions: changes.flatMap(({ id, month }) => (month ? [{ id, month }] : [])),
        lastChangeNumber: changes.at(-1)?.changeNumber ?? afterChangeNumber,
        hasMore: changes.length === CHANGE_PAGE_SIZE,
    };
}
