import { z } from "zod";
import { defineContracts } from "../api/contract";
import { emptySchema, idParamsSchema, timeMsSchema } from "../api/schemas";
import { activitiesContracts } from "../track/activities.contracts";
import { BADGE_CODES } from "./badges";
import { PLAN_CODES } from "./plans";
import { POWER_UP_KINDS } from "./powerUps";
import { QUEST_CODES } from "./quests";

const xpEntrySchema = z.discriminatedUnion("source", [
    z.object({ source: z.enum(["distance", "doubleXp"]), xp: z.int() }),
    z.object({ source: z.literal("challenge"), title: z.string(), xp: z.int() }),
    z.object({ source: z.literal("quest"), code: z.enum(QUEST_CODES), xp: z.int() }),
]);
export type XpEntry = z.infer<typeof xpEntrySchema>;

const streakStatusSchema = z.object({
    dayCount: z.int(),
    /** `shielded`: an activity today would spend shields on the days missed since the last one. */
    state: z.enum(["none", "doneToday", "dueToday", "shielded"]),
});
export type StreakStatus = z.infer<typeof streakStatusSchema>;

const athleteProgressSchema = z.object({
    xp: z.int(),
    level: z.int(),
    streak: streakStatusSchema,
    /** The earned badges, newest first. */
    badges: z.array(z.object({ code: z.enum(BADGE_CODES), earnedAtMs: timeMsSchema })),
    powerUpCounts: z.record(z.enum(POWER_UP_KINDS), z.int()),
    /** Null unless double XP is active. */
    doubleXpExpiresAtMs: timeMsSchema.nullable(),
});
export type AthleteProgress = z.infer<typeof athleteProgressSchema>;

const activityRewardsSchema = z.object({
    unrankedReason: activitiesContracts.getActivity.response.shape.unrankedReason,
    entries: z.array(xpEntrySchema),
    badgeCodes: z.array(z.enum(BADGE_CODES)),
    /** `level` is null for the power-up of a quest. */
    powerUps: z.array(z.object({ kind: z.enum(POWER_UP_KINDS), level: z.int().nullable() })),
    planSession: z.object({ code: z.enum(PLAN_CODES), index: z.int() }).nullable(),
});
export type ActivityRewards = z.infer<typeof activityRewardsSchema>;

export const progressContracts = defineContracts({
    getProgress: {
        method: "get",
        path: "/progress",
        summary: "Read the own XP, level, streak, badges and power-ups",
        response: athleteProgressSchema,
    },
    listQuests: {
        method: "get",
        path: "/quests",
        summary: "List the own progress on today's and this week's quests",
        response: z.array(z.object({ code: z.enum(QUEST_CODES), progress: z.number() })),
    },
    getActivityRewards: {
        method: "get",
        path: "/activities/:id/rewards",
        summary: "Read what an own activity earned",
        params: idParamsSchema,
        response: activityRewardsSchema,
    },
    activateDoubleXp: {
        method: "put",
        path: "/power-ups/double-xp",
        summary: "Spend a double XP power-up. Nothing is spent while one is active",
        response: emptySchema,
    },
});
