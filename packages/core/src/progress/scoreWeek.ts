import type { XpEntry } from "./progress.contracts";
import { getQuestIncrement, QUEST_CODES, QUESTS, type QuestActivity } from "./quests";

const XP_PER_KM = 10;
const SCORED_DISTANCE_STEP_M = 10;

export type ScorableActivity = QuestActivity & { startedAt: Date; isDoubleXp: boolean };

/** Rounds as the summary does, so that a run shown as 5.00 km meets a target of 5 km. */
export function roundScoredDistance(distanceM: number): number {
    return Math.round(distanceM / SCORED_DISTANCE_STEP_M) * SCORED_DISTANCE_STEP_M;
}

export function sumXp(entries: readonly XpEntry[]): number {
    return entries.reduce((sum, { xp }) => sum + xp, 0);
}

/**
 * Returns one athlete's activities of one week in start order, each with its XP entries. A quest's XP goes to the
 * activity that reaches its target in that order, so the result does not depend on the order of the uploads.
 */
export function scoreWeek<Activity extends ScorableActivity>(
    weekActivities: readonly Activity[],
): (Activity & { entries: XpEntry[] })[] {
    const questProgress = new Map<string, number>();
    const sortedActivities = [...weekActivities].sort((a, b) => a.startedAt.getTime() - b.startedAt.getTime());
    return sortedActivities.map((activity) => {
        const entries: XpEntry[] = [
            { source: "distance", xp: Math.round((activity.distanceM * XP_PER_KM) / 1000) },
            ...activity.challenges.map(({ title, xp }) => ({ source: "challenge" as const, title, xp })),
        ];
        for (const code of QUEST_CODES) {
            const { period, target, xp } = QUESTS[code];
            const progressKey = period === "day" ? `${code}:${activity.localDate}` : code;
            const oldProgress = questProgress.get(progressKey) ?? 0;
            const newProgress = oldProgress + getQuestIncrement(code, activity);
            questProgress.set(progressKey, newProgress);
            if (oldProgress < target && newProgress >= target) entries.push({ source: "quest", code, xp });
        }
        if (activity.isDoubleXp) entries.push({ source: "doubleXp", xp: sumXp(entries) });
        return { ...activity, entries };
    });
}
