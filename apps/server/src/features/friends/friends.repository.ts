import { sql, type Expression, type SqlBool } from "kysely";
import type { Database } from "../../database/connection";

/** Selects the users that `viewerId` has blocked, or that have blocked `viewerId`. */
function selectBlockedUserIds(viewerId: string): Expression<string> {
    return sql`
        SELECT blocks.blocked_user_id FROM blocks WHERE blocks.user_id = ${viewerId}
        UNION ALL
        SELECT blocks.user_id FROM blocks WHERE blocks.blocked_user_id = ${viewerId}`;
}

/**
 * Returns the SQL condition that a row of `users` is visible to `viewerId`: it is not deleted, and neither has blocked
 * the other. `usersAlias` is the name of the `users` table in the enclosing query.
 */
export function isUserVisibleTo(viewerId: string, usersAlias = "users"): Expression<SqlBool> {
    const users = sql.table(usersAlias);
    // The subquery is uncorrelated, so PostgreSQL hashes it once and keeps the enclosing query's join order.
    return sql`(${users}.deleted_at IS NULL AND ${users}.id NOT IN (${selectBlockedUserIds(viewerId)}))`;
}

/** Selects the ids of the users that `isUserVisibleTo` rejects. */
export function selectHiddenUserIds(viewerId: string): Expression<string> {
    return sql`${selectBlockedUserIds(viewerId)} UNION ALL SELECT id FROM users WHERE deleted_at IS NOT NULL`;
}

export async function areFriends(database: Database, userId: string, otherUserId: string): Promise<boolean> {
    const friendship = await database
        .selectFrom("friendships")
        .innerJoin("users", "users.id", "friendships.friendId")
        .select("friendships.status")
        .where("friendships.userId", "=", userId)
        .where("friendships.friendId", "=", otherUserId)
        .where("users.deletedAt", "is", null)
        .executeTakeFirst();
    return friendship?.status === "accepted";
}
