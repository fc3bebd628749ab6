import { duelSchema, idSchema } from "@lapwing/core";
import { z } from "zod";

export const OPPONENT_NAME = "Robin Pacer";

export const opponentCommandSchema = duelSchema.pick({ type: true, distanceM: true }).extend({
    command: z.enum(["connect", "invite", "disconnect"]),
    /** The athlete whose friend the opponent becomes. */
    userId: idSchema,
    speedMps: z.number().min(0),
});
export type OpponentCommand = z.infer<typeof opponentCommandSchema>;
