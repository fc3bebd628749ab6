import { sql, type Expression, type SqlBool } from "kysely";
import type { Database } from "../../database/connection";

/**
 * Returns the SQL condition that a row of `users` is visible to `viewerId`: it is not deleted, and neither has blocked
 * the other. `usersAlias` is the name of the `users` table in the enclosing query.
 */
export function isUserVisibleTo(viewerId: string, usersAlias = "users"): Expression<SqlBool> {
    // The subquery is uncorrelated, so PostgreSQL hashes it once and keeps the enclosing query's join order.
    return sql<SqlBool>`(${sql.ref(`${usersAlias}.deletedAt`)} IS NULL AND ${sql.ref(`${usersAlias}.id`)} NOT IN (
        SELECT blocks.blocked_user_id FROM blocks WHERE blocks.user_id = ${viewerId}
        UNION ALL
        SELECT blocks.user_id FROM blocks WHERE blocks.blocked_user_id = ${viewerId}
    ))`;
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
