import type { Database } from "../../database/connection";
import { createNotFoundError } from "../../http/HttpError";
import { lockUser } from "../profile/users.repository";
import { isUserVisibleTo } from "./friends.repository";

/** The caller and the other athlete. */
type AthletePair = { userId: string; athleteId: string };

/** Serializes the changes to one pair. The locks are taken in id order, so that crossing requests cannot deadlock. */
function runPairTransaction(
    database: Database,
    { userId, athleteId }: AthletePair,
    applyChange: (transaction: Database) => Promise<void>,
): Promise<void> {
    return database.transaction().execute(async (transaction) => {
        if (userId === athleteId) throw createNotFoundError("athlete", athleteId);
        for (const id of [userId, athleteId].sort()) await lockUser(transaction, id);
        await applyChange(transaction);
    });
}

/** Returns false, and changes nothing, unless `athleteId` has sent a request or is a friend already. */
async function acceptReceivedRequest(transaction: Database, { userId, athleteId }: AthletePair): Promise<boolean> {
    const { numUpdatedRows } = await transaction
        .updateTable("friendships")
        .set({ status: "accepted" })
        .where("userId", "=", athleteId)
        .where("friendId", "=", userId)
        .executeTakeFirst();
    if (numUpdatedRows === 0n) return false;
    await insertFriendship(transaction, { userId, athleteId }, "accepted");
    return true;
}

async function insertFriendship(
    transaction: Database,
    { userId, athleteId }: AthletePair,
    status: "pending" | "accepted",
): Promise<void> {
    await transaction
        .insertInto("friendships")
        .values({ userId, friendId: athleteId, status })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** Deletes the rows in both directions, and returns whether there was one. */
async function deleteFriendship(transaction: Database, { userId, athleteId }: AthletePair): Promise<boolean> {
    const { numDeletedRows } = await transaction
        .deleteFrom("friendships")
        .where("userId", "in", [userId, athleteId])
        .where("friendId", "in", [userId, athleteId])
        .executeTakeFirst();
    return numDeletedRows > 0n;
}

/** @throws HttpError 404 unless the athlete is visible, so that a block looks like a deleted account. */
export function sendFriendRequest(database: Database, pair: AthletePair): Promise<void> {
    return runPairTransaction(database, pair, async (transaction) => {
        await transaction
            .selectFrom("users")
            .select("id")
            .where("id", "=", pair.athleteId)
            .where(isUserVisibleTo(pair.userId))
            .executeTakeFirstOrThrow(() => createNotFoundError("athlete", pair.athleteId));
        if (!(await acceptReceivedRequest(transaction, pair))) await insertFriendship(transaction, pair, "pending");
    });
}

export function acceptFriendRequest(database: Database, pair: AthletePair): Promise<void> {
    return runPairTransaction(database, pair, async (transaction) => {
        if (!(await acceptReceivedRequest(transaction, pair))) throw createNotFoundError("request", pair.athleteId);
    });
}

export function removeFriend(database: Database, pair: AthletePair): Promise<void> {
    return runPairTransaction(database, pair, async (transaction) => {
        if (!(await deleteFriendship(transaction, pair))) throw createNotFoundError("friend", pair.athleteId);
    });
}

export function blockAthlete(database: Database, pair: AthletePair): Promise<void> {
    return runPairTransaction(database, pair, async (transaction) => {
        await transaction
            .selectFrom("users")
            .select("id")
            .where("id", "=", pair.athleteId)
            .where("deletedAt", "is", null)
            .executeTakeFirstOrThrow(() => createNotFoundError("athlete", pair.athleteId));
        await deleteFriendship(transaction, pair);
        await transaction
            .insertInto("blocks")
            .values({ userId: pair.userId, blockedUserId: pair.athleteId })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    });
}

export async function unblockAthlete(database: Database, { userId, athleteId }: AthletePair): Promise<void> {
    await database
        .deleteFrom("blocks")
        .where("userId", "=", userId)
        .where("blockedUserId", "=", athleteId)
        .returning("blockedUserId")
        .executeTakeFirstOrThrow(() => createNotFoundError("athlete", athleteId));
}
