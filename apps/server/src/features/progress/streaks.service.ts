import { joinStreaks, MAX_SHIELDED_DAY_COUNT, type Streak } from "@lapwing/core";
import type { Database } from "../../database/connection";
import { listAvailablePowerUps } from "./powerUps.service";

/** The streaks of the previous active day, of the changed day and of the next active day, and the one after them. */
const NEARBY_STREAK_COUNT = 4;

/** The nearest days with an activity before and after a date. */
type AdjacentDates = { previousDate: string | null; nextDate: string | null };

function findAdjacentDates(database: Database, userId: string, localDate: string): Promise<AdjacentDates> {
    const activeDate = database.selectFrom("xpLedger").select("localDate").where("userId", "=", userId).limit(1);
    return database
        .selectNoFrom([
            activeDate.where("localDate", "<", localDate).orderBy("localDate", "desc").as("previousDate"),
            activeDate.where("localDate", ">", localDate).orderBy("localDate").as("nextDate"),
        ])
        .executeTakeFirstOrThrow();
}

/** Returns the parts of a streak that are not between the adjacent dates. */
function splitStreak({ firstDate, lastDate }: Streak, { previousDate, nextDate }: AdjacentDates): Streak[] {
    const parts: Streak[] = [];
    if (previousDate && firstDate <= previousDate) parts.push({ firstDate, lastDate: previousDate });
    if (nextDate && lastDate >= nextDate) {
        parts.push({ firstDate: firstDate > nextDate ? firstDate : nextDate, lastDate });
    }
    return parts;
}

/**
 * Rebuilds the streaks around `localDate` after its ledger rows changed. The shields between the adjacent active days
 * are refunded first, so a late upload or a deletion wastes none.
 */
export async function updateStreaks(
    transaction: Database,
    userId: string,
    localDate: string,
    isDayActive: boolean,
): Promise<void> {
    const adjacentDates = await findAdjacentDates(transaction, userId, localDate);
    const startDate = adjacentDates.previousDate ?? localDate;
    await transaction
        .updateTable("powerUps")
        .set({ coveredDate: null })
        .where("userId", "=", userId)
        .where("coveredDate", ">", startDate)
        .where("coveredDate", "<", adjacentDates.nextDate ?? localDate)
        .execute();

    const oldStreaks = await deleteNearbyStreaks(transaction, userId, startDate);
    const parts = oldStreaks.flatMap((streak) => splitStreak(streak, adjacentDates));
    if (isDayActive) parts.push({ firstDate: localDate, lastDate: localDate });
    if (parts.length === 0) return;
    parts.sort((a, b) => a.firstDate.localeCompare(b.firstDate));

    const maxShieldCount = (parts.length - 1) * MAX_SHIELDED_DAY_COUNT;
    const shields = await listAvailablePowerUps(transaction, userId, "streakShield", maxShieldCount);
    const { streaks, spentShields } = joinStreaks(parts, shields);
    await transaction
        .insertInto("streaks")
        .values(streaks.map((streak) => ({ ...streak, userId })))
        .execute();
    for (const { source, coveredDate } of spentShields) {
        await transaction
            .updateTable("powerUps")
            .set({ coveredDate })
            .where("userId", "=", userId)
            .where("source", "=", source)
            .execute();
    }
}

function deleteNearbyStreaks(transaction: Database, userId: string, startDate: string): Promise<Streak[]> {
    const lastDates = transaction
        .selectFrom("streaks")
        .select("lastDate")
        .where("userId", "=", userId)
        .where("lastDate", ">=", startDate)
        .orderBy("lastDate")
        .limit(NEARBY_STREAK_COUNT);
    return transaction
        .deleteFrom("streaks")
        .where("userId", "=", userId)
        .where("lastDate", "in", lastDates)
        .returning(["firstDate", "lastDate"])
        .execute();
}

export async function getLongestStreakDayCount(database: Database, userId: string): Promise<number> {
    const streak = await database
        .selectFrom("streaks")
        .select("dayCount")
        .where("userId", "=", userId)
        .orderBy("dayCount", "desc")
        .limit(1)
        .executeTakeFirst();
    return streak?.dayCount ?? 0;
}
