import { z } from "zod";
import { idSchema, type ErrorResponse } from "../api/schemas";
import { duelProgressSchema, duelSchema, type Duel, type DuelProgress } from "./duels.contracts";

export const MAX_SYNCED_DUEL_COUNT = 50;

const raceIdSchema = z.object({ raceId: idSchema });

/** Every Socket.IO event that a client sends. The server acknowledges each with a `SocketResponse`. */
export const socketContracts = {
    /** The client creates `raceId`, so that it knows the duel even when the acknowledgement is lost. */
    "duel:invite": {
        input: raceIdSchema.extend({ friendId: idSchema, ...duelSchema.pick({ type: true, distanceM: true }).shape }),
        output: z.object({ duel: duelSchema, isFriendOnline: z.boolean() }),
    },
    "duel:accept": { input: raceIdSchema, output: duelSchema },
    /** Declines a received invite, or withdraws a sent one. */
    "duel:decline": { input: raceIdSchema, output: duelSchema },
    "duel:forfeit": { input: raceIdSchema, output: duelSchema },
    /** The output repeats what a lost `duel:progress` or `duel:end` would have told the client. */
    "duel:progress": {
        input: raceIdSchema.extend(duelProgressSchema.shape),
        output: duelSchema.pick({ status: true, opponentProgress: true }),
    },
    /** Reads the caller's open duels, and the caller's duels among `raceIds`. */
    "duel:sync": {
        input: z.object({ raceIds: z.array(idSchema).max(MAX_SYNCED_DUEL_COUNT) }),
        output: z.array(duelSchema),
    },
};

export type SocketRequestName = keyof typeof socketContracts;
export type SocketInput<Name extends SocketRequestName> = z.infer<(typeof socketContracts)[Name]["input"]>;
export type SocketOutput<Name extends SocketRequestName> = z.infer<(typeof socketContracts)[Name]["output"]>;

/** `status` and `error` mean what they do in an HTTP response. A refused handshake carries one as its `data`. */
export type SocketRefusal = ErrorResponse & { status: number };
export type SocketResponse = { status: 200; output: unknown } | SocketRefusal;

/** The payload of every Socket.IO event that the server sends. */
export type ServerEvents = {
    "duel:invite": Duel;
    "duel:accept": Duel;
    /** The opponent's progress. */
    "duel:progress": DuelProgress & { raceId: string };
    "duel:end": Duel;
    /** `listPushMessages` has a new message. */
    "push:queued": null;
};
