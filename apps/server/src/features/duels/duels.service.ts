import { isDuelOpen, type Duel, type SocketInput, type SocketOutput } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { createNotFoundError, HttpError } from "../../http/HttpError";
import { areFriends } from "../friends/friends.repository";
import { lockUser } from "../profile/users.repository";
import { createDuelState, findDuelRole, reduceDuel, type DuelState } from "./duelReducer";
import { listOpenDuels } from "./duels.repository";
import { transitionDuels, type DuelActionMap } from "./duelTransitions";
import { getDuelView } from "./duelViews";

const CONFLICT_MESSAGES = {
    duel_in_progress: "You're already in a duel. Finish it first.",
    friend_in_duel: "Your friend is in another duel right now. Try again when it's over.",
    invite_pending: "You already have an invite waiting. Cancel it first.",
    invite_closed: "This invite is no longer open.",
    inviter_offline: "Your friend is offline. Ask them to open Lapwing, then try again.",
};

function createConflictError(code: keyof typeof CONFLICT_MESSAGES, duelId: string): HttpError {
    return new HttpError(`code=${code} for duelId=${duelId}`, {
        status: 409,
        code,
        userMessage: CONFLICT_MESSAGES[code],
    });
}

export async function inviteFriend(
    context: ServerContext,
    userId: string,
    { raceId, friendId, type, distanceM }: SocketInput<"duel:invite">,
): Promise<SocketOutput<"duel:invite">> {
    const { database, clock, realtime, rateLimiter } = context;
    await rateLimiter.enforceLimit("duelInvitesPerAthlete", userId);
    const createdAtMs = clock.now();
    await database.transaction().execute(async (transaction) => {
        const sentInvite = await lockAvailableFriends(transaction, userId, friendId);
        if (sentInvite && isDuelOpen(reduceDuel(sentInvite, [], createdAtMs)))
            throw createConflictError("invite_pending", sentInvite.id);
        await transaction
            .insertInto("duels")
            .values(
                createDuelState({ id: raceId, inviterId: userId, inviteeId: friendId, type, distanceM, createdAtMs }),
            )
            .onConflict((conflict) => conflict.doNothing())
            .returning("id")
            .executeTakeFirstOrThrow(() => createNotFoundError("duel", raceId));
    });
    realtime.emitToUser(friendId, "duel:invite", await getDuelView(context, friendId, raceId));
    const isFriendOnline = await realtime.isUserOnline(friendId);
    return { duel: await getDuelView(context, userId, raceId), isFriendOnline };
}

/** Starts the countdown, and withdraws an invite that the caller has sent. Accepting twice is harmless. */
export async function acceptInvite(context: ServerContext, userId: string, duelId: string): Promise<Duel> {
    const { status, isInviter, opponent } = await getDuelView(context, userId, duelId);
    if (isInviter) throw createNotFoundError("invite", duelId);
    if (status === "invited") {
        // An inviter who missed the start would lose a duel without knowing of it.
        if (!(await context.realtime.isUserOnline(opponent.id))) throw createConflictError("inviter_offline", duelId);
        await transitionDuels(context, async (transaction) => {
            const sentInvite = await lockAvailableFriends(transaction, userId, opponent.id);
            const actions: DuelActionMap = new Map([[duelId, [{ type: "accept", userId }]]]);
            return sentInvite ? actions.set(sentInvite.id, [{ type: "decline", userId }]) : actions;
        });
    }
    const duel = await getDuelView(context, userId, duelId);
    if (duel.status !== "live") throw createConflictError("invite_closed", duelId);
    return duel;
}

/** Returns the duel, which is unchanged when it has moved on, as when the invite was accepted meanwhile. */
export async function leaveDuel(
    context: ServerContext,
    userId: string,
    duelId: string,
    type: "decline" | "forfeit",
): Promise<Duel> {
    await transitionDuels(context, () => new Map([[duelId, [{ type, userId }]]]));
    return getDuelView(context, userId, duelId);
}

/**
 * Locks both athletes, so that neither starts two duels at once, and returns the invite that `userId` has sent.
 * @throws HttpError 404 unless they are friends, and 409 when either is in a live duel.
 */
async function lockAvailableFriends(
    transaction: Database,
    userId: string,
    friendId: string,
): Promise<DuelState | undefined> {
    if (!(await areFriends(transaction, userId, friendId))) throw createNotFoundError("friend", friendId);
    for (const id of [userId, friendId].sort()) await lockUser(transaction, id);
    const openDuels = await listOpenDuels(transaction, [userId, friendId]);
    const liveDuel = openDuels.find(({ status }) => status === "live");
    if (liveDuel)
        throw createConflictError(findDuelRole(liveDuel, userId) ? "duel_in_progress" : "friend_in_duel", liveDuel.id);
    return openDuels.find(({ inviterId }) => inviterId === userId);
}
