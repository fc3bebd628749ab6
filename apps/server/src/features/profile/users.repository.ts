import { getRegionDefaults, type Athlete, type Profile } from "@lapwing/core";
import { sql } from "kysely";
import type { Database } from "../../database/connection";

export const PROFILE_COLUMNS = [
    "id",
    "email",
    "displayName",
    "avatarKey",
    "units",
    "countryCode",
    "currency",
    "timeZone",
    "privacySeed",
] as const;

/** A row of `users` as other athletes see it. */
export const ATHLETE_JSON = sql<Athlete>`
    json_build_object('id', users.id, 'displayName', users.display_name, 'avatarKey', users.avatar_key)`;

export function findOrCreateUser(
    database: Database,
    account: Pick<Profile, "email" | "countryCode" | "timeZone">,
    nowMs: number,
): Promise<Profile> {
    return database
        .insertInto("users")
        .values({ ...account, ...getRegionDefaults(account.countryCode), createdAt: new Date(nowMs) })
        .onConflict((conflict) =>
            conflict.column("email").where("deletedAt", "is", null).doUpdateSet({ timeZone: account.timeZone }),
        )
        .returning(PROFILE_COLUMNS)
        .executeTakeFirstOrThrow();
}

export function getProfile(database: Database, userId: string): Promise<Profile> {
    return database.selectFrom("users").select(PROFILE_COLUMNS).where("id", "=", userId).executeTakeFirstOrThrow();
}

/** Serializes the transactions of one athlete. It does not block foreign key checks against the row. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
    await transaction.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate().execute();
}
