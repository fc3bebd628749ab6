import { z } from "zod";
import { athleteSchema } from "../account/profile.contracts";
import { defineContracts } from "../api/contract";

export const LEADERBOARD_PERIODS = ["week", "month", "allTime"] as const;
export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];

export const LEADERBOARD_SCOPES = ["friends", "all"] as const;
export type LeaderboardScope = (typeof LEADERBOARD_SCOPES)[number];

export const XP_LEADERBOARD_SIZE = 50;

/** Athletes with equal XP share a rank. */
const leaderboardEntrySchema = z.object({ rank: z.int(), athlete: athleteSchema, xp: z.int() });

const xpLeaderboardSchema = z.object({ entries: z.array(leaderboardEntrySchema), ownEntry: leaderboardEntrySchema });
export type XpLeaderboard = z.infer<typeof xpLeaderboardSchema>;

export const leaderboardsContracts = defineContracts({
    getLeaderboard: {
        method: "get",
        path: "/leaderboards",
        summary: "Read the athletes with the most XP in the caller's current period, and the caller's own rank",
        query: z.object({ period: z.enum(LEADERBOARD_PERIODS), scope: z.enum(LEADERBOARD_SCOPES).default("all") }),
        response: xpLeaderboardSchema,
    },
});
