import { MAX_SYNCED_DUEL_COUNT } from "@lapwing/core";
import { sql, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import { PAGE_QUERY_LIMIT } from "../../http/pagination";
import type { DuelRole, DuelState } from "./duelReducer";

/** The predicate of the partial indexes. */
const IS_OPEN = sql<SqlBool>`status IN ('invited', 'live')`;

function selectOwnDuels(database: Database, userIds: string[]): SelectQueryBuilder<Tables, "duels", DuelState> {
    return database
        .selectFrom("duels")
        .selectAll()
        .where((where) => where("inviterId", "in", userIds).or("inviteeId", "in", userIds));
}

export function findOwnDuel(database: Database, userId: string, duelId: string): Promise<DuelState | undefined> {
    return selectOwnDuels(database, [userId]).where("id", "=", duelId).executeTakeFirst();
}

export function listOpenDuels(database: Database, userIds: string[]): Promise<DuelState[]> {
    return selectOwnDuels(database, userIds).where(IS_OPEN).execute();
}

export function listAllOpenDuels(database: Database): Promise<DuelState[]> {
    return database.selectFrom("duels").selectAll().where(IS_OPEN).execute();
}

/** Returns the user's duels among `duelIds`, then the user's other open duels. */
export async function listSyncedDuels(database: Database, userId: string, duelIds: string[]): Promise<DuelState[]> {
    const isRequested = sql<SqlBool>`id = ANY(${duelIds}::uuid[])`;
    const ownDuels = selectOwnDuels(database, [userId]);
    return ownDuels
        .where(isRequested)
        .unionAll(ownDuels.where(IS_OPEN).where(({ not }) => not(isRequested)))
        .limit(MAX_SYNCED_DUEL_COUNT)
        .execute();
}

/** Reads a page from the index of each role and merges them, so the cost does not grow with the history. */
export function listPastDuels(database: Database, userId: string, cursor?: [number, string]): Promise<DuelState[]> {
    const selectPage = (role: DuelRole): SelectQueryBuilder<Tables, "duels", DuelState> =>
        database
            .selectFrom("duels")
            .selectAll()
            .where(`${role}Id`, "=", userId)
            .where("startsAtMs", "is not", null)
            .where("status", "<>", "live")
            .where(cursor ? sql<SqlBool>`(created_at_ms, id) < (${cursor[0]}, ${cursor[1]})` : sql.lit(true))
            .orderBy("createdAtMs", "desc")
            .orderBy("id", "desc")
            .limit(PAGE_QUERY_LIMIT);
    return database
        .selectFrom(sql<DuelState>`(${selectPage("inviter")} UNION ALL ${selectPage("invitee")})`.as("pages"))
        .selectAll()
        .orderBy("createdAtMs", "desc")
        .orderBy("id", "desc")
        .limit(PAGE_QUERY_LIMIT)
        .execute();
}

/** Locks in the order of the ids, so that concurrent transactions cannot deadlock. */
export function lockDuels(transaction: Database, duelIds: string[]): Promise<DuelState[]> {
    return transaction
        .selectFrom("duels")
        .selectAll()
        .where(sql<SqlBool>`id = ANY(${duelIds}::uuid[])`)
        .orderBy("id")
        .forNoKeyUpdate()
        .execute();
}

export async function updateDuels(transaction: Database, duels: DuelState[]): Promise<void> {
    if (duels.length === 0) return;
    await sql`
        UPDATE duels
        SET status = next.status, end_reason = next."endReason", winner_id = next."winnerId",
            starts_at_ms = next."startsAtMs", progress = next.progress
        FROM jsonb_to_recordset(${JSON.stringify(duels)})
            AS next (id uuid, status text, "endReason" text, "winnerId" uuid, "startsAtMs" bigint, progress jsonb)
        WHERE duels.id = next.id AND duels.id = ANY(${duels.map(({ id }) => id)}::uuid[])
    `.execute(transaction);
}
