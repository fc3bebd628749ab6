import { z } from "zod";
import { defineContracts } from "../api/contract";
import { idSchema, latLngSchema, timeMsSchema } from "../api/schemas";

export const MIN_CHALLENGE_LENGTH_M = 1000;
export const MAX_CHALLENGE_LENGTH_M = 15_000;
export const MAX_CHALLENGE_START_DISTANCE_M = 5000;

/** A position in a query string. */
export const positionQuerySchema = z.object({
    lat: z.coerce.number<number>().pipe(latLngSchema.shape.lat),
    lng: z.coerce.number<number>().pipe(latLngSchema.shape.lng),
});

const challengeSchema = z.object({
    id: idSchema,
    title: z.string(),
    routePolyline: z.string(),
    lengthM: z.number(),
    startWayName: z.string().nullable(),
    isLoop: z.boolean(),
    isBicycleAllowed: z.boolean(),
    xp: z.int(),
    status: z.enum(["open", "done", "expired"]),
    expiresAtMs: timeMsSchema,
    /** The activity that completed it. */
    activityId: idSchema.nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

export const challengesContracts = defineContracts({
    listChallenges: {
        method: "get",
        path: "/challenges",
        summary: "List this week's challenges. If there are none yet, they are generated around `lat` and `lng`",
        query: positionQuerySchema.partial(),
        response: z.array(challengeSchema),
    },
});
