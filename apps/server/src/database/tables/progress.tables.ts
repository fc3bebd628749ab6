import type { BadgeCode, CompletedChallengeXp, LeaderboardPeriod, PlanCode, PowerUpKind, XpEntry } from "@lapwing/core";
import type { Generated, GeneratedAlways, JSONColumnType } from "kysely";

export type ProgressTables = {
    xpLedger: {
        activityId: string;
        userId: string;
        startedAt: Date;
        localDate: string;
        distanceM: number;
        challenges: JSONColumnType<CompletedChallengeXp[]>;
        hasClaimedSegment: boolean;
        isDoubleXp: boolean;
        entries: JSONColumnType<XpEntry[]>;
    };
    xpTotals: { userId: string; period: LeaderboardPeriod; startDate: string; xp: number };
    streaks: { userId: string; firstDate: string; lastDate: string; dayCount: GeneratedAlways<number> };
    powerUps: {
        userId: string;
        source: string;
        kind: PowerUpKind;
        /** Null when a quest earned it. */
        level: number | null;
        activityId: string | null;
        earnedOn: string;
        isRevoked: Generated<boolean>;
        /** Set when double XP is activated. */
        expiresAt: Date | null;
        /** Set while a shield is spent. */
        coveredDate: string | null;
        isAvailable: GeneratedAlways<boolean>;
    };
    badges: { userId: string; code: BadgeCode; counter: number; earnedAt: Date | null; activityId: string | null };
    trainingPlans: { userId: string; code: PlanCode; startedAt: Date };
    planSessions: { userId: string; sessionIndex: number; activityId: string };
};
