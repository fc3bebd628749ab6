import { isDeepStrictEqual } from "node:util";
import {
    getLevel,
    getPeriod,
    MIN_ACTIVITY_DISTANCE_M,
    roundScoredDistance,
    scoreWeek,
    type CompletedChallengeXp,
} from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import type { OwnedActivity } from "../activities/activities.repository";
import { completePlanSession } from "../plans/plans.service";
import { updateBadges } from "./badges.service";
import { listWeekRows, updateXpTotals, upsertLedgerRows, type LedgerRow } from "./ledger.repository";
import { findDoubleXpExpiry, updatePowerUps } from "./powerUps.service";
import { getLongestStreakDayCount, updateStreaks } from "./streaks.service";

/** `context.database` is the upload's transaction, holding the user's lock. */
export async function awardProgress(
    { database }: ServerContext,
    activity: OwnedActivity,
    results: { completedChallenges: CompletedChallengeXp[]; hasClaimedSegment: boolean },
): Promise<void> {
    const { id, userId, startedAtMs, timeZone, stats } = activity;
    if (stats.distanceM < MIN_ACTIVITY_DISTANCE_M) return;
    const row: LedgerRow = {
        activityId: id,
        userId,
        startedAt: new Date(startedAtMs),
        localDate: getPeriod("day", startedAtMs, timeZone).startDate,
        distanceM: roundScoredDistance(stats.distanceM),
        challenges: results.completedChallenges.map(({ title, xp }) => ({ title, xp })),
        hasClaimedSegment: results.hasClaimedSegment,
        isDoubleXp: (await findDoubleXpExpiry(database, userId, startedAtMs)) !== null,
        entries: [],
    };
    await applyLedgerRow(database, activity, row, 1);
    await completePlanSession(database, activity);
}

/** `context.database` is the deletion's transaction, holding the user's lock. A plan session goes by cascade. */
export async function revertProgress({ database }: ServerContext, activity: OwnedActivity): Promise<void> {
    const row = await database
        .deleteFrom("xpLedger")
        .where("activityId", "=", activity.id)
        .returningAll()
        .executeTakeFirst();
    if (row) await applyLedgerRow(database, activity, row, -1);
}

/** Scores the week again with (`sign` 1) or without (-1) `row`, which is not stored, and updates what follows from it. */
async function applyLedgerRow(
    transaction: Database,
    { userId, type, stats, startedAtMs, timeZone }: OwnedActivity,
    row: LedgerRow,
    sign: 1 | -1,
): Promise<void> {
    const weekStartDate = getPeriod("week", startedAtMs, timeZone).startDate;
    const otherRows = await listWeekRows(transaction, userId, weekStartDate);
    const oldRows = sign === 1 ? otherRows : [...otherRows, row];
    const newRows = scoreWeek(sign === 1 ? [...otherRows, row] : otherRows);
    const weekChange = { userId, weekStartDate, oldRows, newRows };

    const storedEntries = new Map(otherRows.map(({ activityId, entries }) => [activityId, entries]));
    await upsertLedgerRows(
        transaction,
        newRows.filter(({ activityId, entries }) => !isDeepStrictEqual(entries, storedEntries.get(activityId))),
    );
    const { oldXp, newXp } = await updateXpTotals(transaction, weekChange);
    const level = getLevel(newXp);
    await updatePowerUps(transaction, weekChange, { row, oldLevel: getLevel(oldXp), newLevel: level });

    const isDayActive = newRows.some(({ localDate }) => localDate === row.localDate);
    await updateStreaks(transaction, userId, row.localDate, isDayActive);
    await updateBadges(transaction, row, {
        activity: { ...row, type, elevGainM: stats.elevGainM, challengeCount: row.challenges.length },
        sign,
        level,
        longestStreakDayCount: await getLongestStreakDayCount(transaction, userId),
    });
}
