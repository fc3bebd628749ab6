import {
    getPeriod,
    XP_LEADERBOARD_SIZE,
    type LeaderboardPeriod,
    type LeaderboardScope,
    type XpLeaderboard,
} from "@lapwing/core";
import { sql, type Expression, type SqlBool } from "kysely";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { isUserVisibleTo, selectHiddenUserIds } from "../friends/friends.repository";
import { getProfile } from "../profile/users.repository";
import { ALL_TIME_START_DATE } from "../progress/ledger.repository";

type BoardFilter = { period: LeaderboardPeriod; scope: LeaderboardScope };
type Board = BoardFilter & { viewerId: string; startDate: string };

/** The viewer's time zone selects the week or month. Each athlete's XP lies in it by that athlete's own local dates. */
export async function getLeaderboard(
    { database, clock }: ServerContext,
    viewerId: string,
    { period, scope }: BoardFilter,
): Promise<XpLeaderboard> {
    const viewer = await getProfile(database, viewerId);
    const startDate =
        period === "allTime" ? ALL_TIME_START_DATE : getPeriod(period, clock.now(), viewer.timeZone).startDate;
    const board = { period, scope, viewerId, startDate };
    const entries = await listTopEntries(database, board);
    const listedOwnEntry = entries.find(({ athlete }) => athlete.id === viewerId);
    return { entries, ownEntry: listedOwnEntry ?? { ...(await getOwnRank(database, board)), athlete: viewer } };
}

/** Returns a condition on `xp_totals` or `xp_buckets`. */
function isInPeriod({ period, startDate }: Board): Expression<SqlBool> {
    return sql`period = ${period} AND start_date = ${startDate}`;
}

/** Returns a condition on `xp_totals`. */
function isOnBoard(board: Board): Expression<SqlBool> {
    if (board.scope === "all") return isInPeriod(board);
    const friendIds = sql`SELECT friend_id FROM friendships WHERE user_id = ${board.viewerId} AND status = 'accepted'`;
    return sql`${isInPeriod(board)} AND user_id = ANY(array(${friendIds}) || ${board.viewerId}::uuid)`;
}

async function listTopEntries(database: Database, board: Board): Promise<XpLeaderboard["entries"]> {
    const rows = await database
        .selectFrom("xpTotals")
        .innerJoin("users", "users.id", "xpTotals.userId")
        .select(["id", "displayName", "avatarKey", "xp"])
        .where(isOnBoard(board))
        .where("xp", ">", 0)
        .where(isUserVisibleTo(board.viewerId))
        .orderBy("xp", "desc")
        .orderBy("userId")
        .limit(XP_LEADERBOARD_SIZE)
        .execute();
    return rows.map(({ xp, ...athlete }) => ({ athlete, xp, rank: rows.findIndex((row) => row.xp === xp) + 1 }));
}

/** Counts everyone ahead of the viewer, then subtracts the few who are hidden, so that no count joins `users`. */
function getOwnRank(database: Database, board: Board): Promise<{ rank: number; xp: number }> {
    const ownTotal = sql<{ xp: number }>`(
        SELECT coalesce(max(xp), 0) AS xp FROM xp_totals WHERE ${isInPeriod(board)} AND user_id = ${board.viewerId}
    )`;
    const countAhead = (condition: Expression<SqlBool>): Expression<number> =>
        sql`(SELECT count(*) FROM xp_totals WHERE ${isOnBoard(board)} AND xp > own_total.xp AND ${condition})`;
    // The histogram covers the buckets above the viewer's. Only the viewer's own bucket is counted row by row.
    const allAheadCount = sql`(
        SELECT coalesce(athlete_count, 0) + ${countAhead(sql`xp < coalesce(min_xp, ${Number.MAX_SAFE_INTEGER})`)}
        FROM (
            SELECT sum(athlete_count) AS athlete_count, min(min_xp) AS min_xp
            FROM xp_buckets WHERE ${isInPeriod(board)} AND min_xp > own_total.xp
        ) AS higher_buckets
    )`;
    const aheadCount = board.scope === "all" ? allAheadCount : countAhead(sql`true`);
    const hiddenAheadCount = countAhead(sql`user_id = ANY(array(${selectHiddenUserIds(board.viewerId)}))`);
    return database
        .selectFrom(ownTotal.as("ownTotal"))
        .select(["ownTotal.xp", sql<number>`1 + ${aheadCount} - ${hiddenAheadCount}`.as("rank")])
        .executeTakeFirstOrThrow();
}
