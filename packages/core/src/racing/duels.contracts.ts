import { z } from "zod";
import { athleteSchema } from "../account/profile.contracts";
import { defineContracts } from "../api/contract";
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema, timeMsSchema } from "../api/schemas";
import { MINUTE_MS } from "../time/durations";
import { activityTypeSchema } from "../track/activities.contracts";

export const DUEL_DISTANCES_M = [1000, 3000, 5000, 10_000] as const;
export type DuelDistanceM = (typeof DUEL_DISTANCES_M)[number];

export const DUEL_INVITE_LIFETIME_MS = 10 * MINUTE_MS;

/** The distance covered by the time `t` on the server's clock. At the duel's distance, `t` is the finish time. */
export const duelProgressSchema = z.object({
    distanceM: z
        .number()
        .min(0)
        .max(Math.max(...DUEL_DISTANCES_M)),
    t: timeMsSchema,
});
export type DuelProgress = z.infer<typeof duelProgressSchema>;

/** A duel as one of its two athletes sees it. */
export const duelSchema = z.object({
    id: idSchema,
    type: activityTypeSchema,
    distanceM: z.literal(DUEL_DISTANCES_M),
    status: z.enum(["invited", "live", "done", "declined", "expired"]),
    endReason: z
        .enum(["finish", "forfeit", "disconnect", "decline", "withdrawal", "timeout", "abandonment"])
        .nullable(),
    winnerId: idSchema.nullable(),
    createdAtMs: timeMsSchema,
    /** The end of the countdown. Null until the invite is accepted. */
    startsAtMs: timeMsSchema.nullable(),
    /** When the server read this state. A phone derives its clock's offset from it. */
    serverTimeMs: timeMsSchema,
    isInviter: z.boolean(),
    opponent: athleteSchema,
    ownProgress: duelProgressSchema,
    opponentProgress: duelProgressSchema,
});
export type Duel = z.infer<typeof duelSchema>;

export function isDuelOpen({ status }: Pick<Duel, "status">): boolean {
    return status === "invited" || status === "live";
}

export const duelsContracts = defineContracts({
    listPastDuels: {
        method: "get",
        path: "/duels",
        summary: "List the own duels that were raced, newest first",
        query: pageQuerySchema,
        response: createPageSchema(duelSchema),
    },
    getDuel: {
        method: "get",
        path: "/duels/:id",
        summary: "Read an own duel",
        params: idParamsSchema,
        response: duelSchema,
    },
});
