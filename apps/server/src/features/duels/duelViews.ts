import type { Duel } from "@lapwing/core";
import { sql } from "kysely";
import type { ServerContext } from "../../context";
import { createNotFoundError } from "../../http/HttpError";
import { isUserVisibleTo } from "../friends/friends.repository";
import { OPPOSITE_ROLES, type DuelRole, type DuelState } from "./duelReducer";
import { findOwnDuel } from "./duels.repository";

/**
 * Describes duels of `userId` from that athlete's side, without those whose opponent is deleted or blocked.
 * A block hides a live duel only after its end, so that it is no way out of a race.
 */
export async function buildDuelViews(
    { database, clock }: ServerContext,
    userId: string,
    duels: DuelState[],
): Promise<Duel[]> {
    if (duels.length === 0) return [];
    const getOpponentRole = ({ inviterId }: DuelState): DuelRole => (inviterId === userId ? "invitee" : "inviter");
    const opponentIds = duels.map((duel) => duel[`${getOpponentRole(duel)}Id`]);
    const users = await database
        .selectFrom("users")
        .select(["id", "displayName", "avatarKey", sql<boolean>`${isUserVisibleTo(userId)}`.as("isVisible")])
        .where("id", "in", [...new Set(opponentIds)])
        .where("deletedAt", "is", null)
        .execute();

    return duels.flatMap((duel, index) => {
        const user = users.find(({ id }) => id === opponentIds[index]);
        if (!user || (!user.isVisible && duel.status !== "live")) return [];
        const { isVisible, ...opponent } = user;
        const { inviterId, inviteeId, progress, ...sharedFields } = duel;
        const getProgress = (role: DuelRole): Duel["ownProgress"] => ({
            distanceM: progress[role].distanceM,
            t: progress[role].t,
        });
        return {
            ...sharedFields,
            opponent,
            serverTimeMs: clock.now(),
            isInviter: inviterId === userId,
            ownProgress: getProgress(OPPOSITE_ROLES[getOpponentRole(duel)]),
            opponentProgress: getProgress(getOpponentRole(duel)),
        };
    });
}

/** @throws HttpError 404 unless `userId` takes part in the duel. */
export async function getDuelView(context: ServerContext, userId: string, duelId: string): Promise<Duel> {
    const duel = await findOwnDuel(context.database, userId, duelId);
    const [view] = await buildDuelViews(context, userId, duel ? [duel] : []);
    if (!view) throw createNotFoundError("duel", duelId);
    return view;
}
