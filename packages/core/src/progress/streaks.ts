import { addDaysToDate, countDaysBetween } from "./localDates";
import type { StreakStatus } from "./progress.contracts";

/** A longer break ends a streak, however many shields the athlete has saved. */
export const MAX_SHIELDED_DAY_COUNT = 3;

/** Consecutive days, each active or shielded. The first and the last are active. */
export type Streak = { firstDate: string; lastDate: string };

function countMissedDays({ lastDate }: Streak, nextActiveDate: string): number {
    return Math.max(0, countDaysBetween(lastDate, nextActiveDate) - 1);
}

function canShieldDays(missedDayCount: number, shieldCount: number): boolean {
    return missedDayCount <= Math.min(shieldCount, MAX_SHIELDED_DAY_COUNT);
}

/**
 * Joins the streaks that touch, or whose gap the shields earned before its end cover completely. Both lists are oldest
 * first. Returns the joined streaks, and each spent shield with the date that it covers.
 */
export function joinStreaks<Shield extends { earnedOn: string }>(
    streaks: readonly Streak[],
    shields: readonly Shield[],
): { streaks: Streak[]; spentShields: (Shield & { coveredDate: string })[] } {
    const joinedStreaks: Streak[] = [];
    const spentShields: (Shield & { coveredDate: string })[] = [];
    for (const streak of streaks) {
        const previous = joinedStreaks.at(-1);
        const missedDayCount = previous ? countMissedDays(previous, streak.firstDate) : Infinity;
        const usableShields = shields.slice(spentShields.length).filter(({ earnedOn }) => earnedOn < streak.firstDate);
        if (!previous || !canShieldDays(missedDayCount, usableShields.length)) {
            joinedStreaks.push({ ...streak });
            continue;
        }
        for (const [index, shield] of usableShields.slice(0, missedDayCount).entries()) {
            spentShields.push({ ...shield, coveredDate: addDaysToDate(previous.lastDate, index + 1) });
        }
        previous.lastDate = streak.lastDate;
    }
    return { streaks: joinedStreaks, spentShields };
}

/** The latest streak lasts while an activity on `todayDate` would continue it. */
export function getStreakStatus(latestStreak: Streak | null, todayDate: string, shieldCount: number): StreakStatus {
    const missedDayCount = latestStreak ? countMissedDays(latestStreak, todayDate) : Infinity;
    if (!latestStreak || !canShieldDays(missedDayCount, shieldCount)) return { dayCount: 0, state: "none" };
    const dayCount = countDaysBetween(latestStreak.firstDate, latestStreak.lastDate) + 1 + missedDayCount;
    if (missedDayCount > 0) return { dayCount, state: "shielded" };
    return { dayCount, state: latestStreak.lastDate < todayDate ? "dueToday" : "doneToday" };
}
