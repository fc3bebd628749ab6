import {
    getPeriod,
    XP_LEADERBOARD_SIZE,
    type LeaderboardPeriod,
    type LeaderboardScope,
    type XpLeaderboard,
} from "@lapwing/core";
import { sql, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import { isUserVisibleTo, selectHiddenUserIds } from "../friends/friends.repository";
import { getProfile } from "../profile/users.repository";
import { ALL_TIME_START_DATE } from "../progress/ledger.repository";

type BoardFilter = { period: LeaderboardPeriod; scope: LeaderboardScope };
type TotalsQuery = SelectQueryBuilder<Tables, "xpTotals", object>;

/** The viewer's time zone selects the week or month. Each athlete's XP lies in it by that athlete's own local dates. */
export async function getLeaderboard(
    { database, clock }: ServerContext,
    viewerId: string,
    { period, scope }: BoardFilter,
): Promise<XpLeaderboard> {
    const viewer = await getProfile(database, viewerId);
    const startDate =
        period === "allTime" ? ALL_TIME_START_DATE : getPeriod(period, clock.now(), viewer.timeZone).startDate;
    const isViewerOrFriend = sql<SqlBool>`user_id = ANY(
        array(SELECT friend_id FROM friendships WHERE user_id = ${viewerId} AND status = 'accepted') || ${viewerId}::uuid
    )`;
    const totals = database
        .selectFrom("xpTotals")
        .where("period", "=", period)
        .where("startDate", "=", startDate)
        .$if(scope === "friends", (query) => query.where(isViewerOrFriend));

    const entries = await listTopEntries(totals, viewerId);
    const listedOwnEntry = entries.find(({ athlete }) => athlete.id === viewerId);
    return {
        entries,
        ownEntry: listedOwnEntry ?? { ...(await getOwnRank(database, totals, viewerId)), athlete: viewer },
    };
}

async function listTopEntries(totals: TotalsQuery, viewerId: string): Promise<XpLeaderboard["entries"]> {
    const rows = await totals
        .innerJoin("users", "users.id", "xpTotals.userId")
        .select(["id", "displayName", "avatarKey", "xp"])
        .where("xp", ">", 0)
        .where(isUserVisibleTo(viewerId))
        .orderBy("xp", "desc")
        .orderBy("userId")
        .limit(XP_LEADERBOARD_SIZE)
        .execute();
    return rows.map(({ xp, ...athlete }) => ({ athlete, xp, rank: rows.findIndex((row) => row.xp === xp) + 1 }));
}

/** Subtracts the few hidden athletes from all who are ahead, so that the large count reads only the index. */
async function getOwnRank(
    database: Database,
    totals: TotalsQuery,
    viewerId: string,
): Promise<{ rank: number; xp: number }> {
    const ownTotal = await totals.select("xp").where("userId", "=", viewerId).executeTakeFirst();
    const xp = ownTotal?.xp ?? 0;
    const aheadCount = totals.select(({ fn }) => fn.countAll().as("count")).where("xp", ">", xp);
    const hiddenAheadCount = aheadCount.where(sql<SqlBool>`user_id = ANY(array(${selectHiddenUserIds(viewerId)}))`);
    const { rank } = await database
        .selectNoFrom(sql<number>`1 + ${aheadCount} - ${hiddenAheadCount}`.as("rank"))
        .executeTakeFirstOrThrow();
    return { rank, xp };
}
