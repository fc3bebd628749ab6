import type { PowerUpKind } from "./powerUps";

export const QUEST_CODES = [
    "dailyCount",
    "dailyDistance",
    "weeklyCount",
    "weeklyDistance",
    "weeklyChallenges",
] as const;
export type QuestCode = (typeof QUEST_CODES)[number];

type Quest = {
    period: "day" | "week";
    goal: "distance" | "count" | "challenges";
    /** In meters for a distance. */
    target: number;
    xp: number;
    powerUp?: PowerUpKind;
};

export const QUESTS: Record<QuestCode, Quest> = {
    dailyCount: { period: "day", goal: "count", target: 1, xp: 10 },
    dailyDistance: { period: "day", goal: "distance", target: 5000, xp: 25 },
    weeklyCount: { period: "week", goal: "count", target: 3, xp: 50, powerUp: "streakShield" },
    weeklyDistance: { period: "week", goal: "distance", target: 25_000, xp: 75, powerUp: "doubleXp" },
    weeklyChallenges: { period: "week", goal: "challenges", target: 2, xp: 100 },
};

export type CompletedChallengeXp = { title: string; xp: number };
export type QuestActivity = { localDate: string; distanceM: number; challenges: CompletedChallengeXp[] };

/** Returns a quest's progress on `localDate`, given the activities of that date's week. */
export function measureQuest(code: QuestCode, weekActivities: readonly QuestActivity[], localDate: string): number {
    return weekActivities
        .filter((activity) => QUESTS[code].period === "week" || activity.localDate === localDate)
        .reduce((sum, activity) => sum + getQuestIncrement(code, activity), 0);
}

export function getQuestIncrement(code: QuestCode, { distanceM, challenges }: QuestActivity): number {
    return { distance: distanceM, count: 1, challenges: challenges.length }[QUESTS[code].goal];
}
