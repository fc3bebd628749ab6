import {
    getLevel,
    getPeriod,
    getStreakStatus,
    type ActivityRewards,
    type AthleteProgress,
    type Streak,
} from "@lapwing/core";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { createNotFoundError } from "../../http/HttpError";
import { findDoubleXpExpiry } from "./powerUps.service";

export async function getProgress(database: Database, userId: string, nowMs: number): Promise<AthleteProgress> {
    const { timeZone, xp, latestStreak, badges, powerUpCounts } = await database
        .selectFrom("users")
        .select([
            "timeZone",
            sql<number>`coalesce((SELECT xp FROM xp_totals WHERE user_id = users.id AND period = 'allTime'), 0)`.as(
                "xp",
            ),
            sql<Streak | null>`(
                SELECT json_build_object('firstDate', first_date, 'lastDate', last_date)
                FROM streaks WHERE user_id = users.id ORDER BY last_date DESC LIMIT 1
            )`.as("latestStreak"),
            sql<AthleteProgress["badges"]>`array(
                SELECT json_build_object('code', code, 'earnedAtMs', round(extract(epoch FROM earned_at) * 1000))
                FROM badges WHERE user_id = users.id AND earned_at IS NOT NULL ORDER BY earned_at DESC, code
            )`.as("badges"),
            sql<AthleteProgress["powerUpCounts"]>`(
                SELECT json_build_object(
                    'doubleXp', count(*) FILTER (WHERE kind = 'doubleXp'),
                    'streakShield', count(*) FILTER (WHERE kind = 'streakShield')
                )
                FROM power_ups WHERE user_id = users.id AND is_available
            )`.as("powerUpCounts"),
        ])
        .where("id", "=", userId)
        .executeTakeFirstOrThrow();
    const todayDate = getPeriod("day", nowMs, timeZone).startDate;
    return {
        xp,
        level: getLevel(xp),
        streak: getStreakStatus(latestStreak, todayDate, powerUpCounts.streakShield),
        badges,
        powerUpCounts,
        doubleXpExpiresAtMs: await findDoubleXpExpiry(database, userId, nowMs),
    };
}

/** @throws HttpError 404 unless `userId` owns the activity. */
export function getActivityRewards(database: Database, userId: string, activityId: string): Promise<ActivityRewards> {
    return database
        .selectFrom("activities")
        .select([
            "unrankedReason",
            sql<ActivityRewards["entries"]>`coalesce(
                (SELECT entries FROM xp_ledger WHERE activity_id = activities.id), '[]'
            )`.as("entries"),
            sql<ActivityRewards["badgeCodes"]>`array(
                SELECT code FROM badges WHERE activity_id = activities.id ORDER BY code
            )`.as("badgeCodes"),
            sql<ActivityRewards["powerUps"]>`array(
                SELECT json_build_object('kind', kind, 'level', level)
                FROM power_ups WHERE activity_id = activities.id ORDER BY level, kind
            )`.as("powerUps"),
            sql<ActivityRewards["planSession"]>`(
                SELECT json_build_object('code', code, 'index', session_index)
                FROM plan_sessions JOIN training_plans USING (user_id) WHERE activity_id = activities.id
            )`.as("planSession"),
        ])
        .where("id", "=", activityId)
        .where("userId", "=", userId)
        .executeTakeFirstOrThrow(() => createNotFoundError("activity", activityId));
}
