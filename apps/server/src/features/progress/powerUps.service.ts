import { DOUBLE_XP_DURATION_MS, getLevelPowerUp, QUESTS, type PowerUpKind } from "@lapwing/core";
import { sql, type Insertable } from "kysely";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import { HttpError } from "../../http/HttpError";
import { lockUser } from "../profile/users.repository";
import type { LedgerRow, WeekChange } from "./ledger.repository";

type PowerUpGrant = Insertable<Tables["powerUps"]>;

function buildGrant({ userId, activityId, localDate }: LedgerRow, source: string, kind: PowerUpKind): PowerUpGrant {
    return { userId, activityId, earnedOn: localDate, source, kind };
}

function listQuestGrants(weekRows: LedgerRow[], weekStartDate: string): PowerUpGrant[] {
    return weekRows.flatMap((row) =>
        row.entries.flatMap((entry) => {
            if (entry.source !== "quest") return [];
            const kind = QUESTS[entry.code].powerUp;
            return kind ? [buildGrant(row, `${entry.code}:${weekStartDate}`, kind)] : [];
        }),
    );
}

/** Returns the grants of the levels above `lowLevel`, up to and including `highLevel`. */
function listLevelGrants(row: LedgerRow, lowLevel: number, highLevel: number): PowerUpGrant[] {
    const levels = Array.from({ length: Math.max(0, highLevel - lowLevel) }, (_, index) => lowLevel + index + 1);
    return levels.map((level) => ({ ...buildGrant(row, `level:${level}`, getLevelPowerUp(level)), level }));
}

/** Grants the power-ups of the quests and levels that a change of `row` reached, and revokes those that it lost. */
export async function updatePowerUps(
    transaction: Database,
    { userId, weekStartDate, oldRows, newRows }: WeekChange,
    { row, oldLevel, newLevel }: { row: LedgerRow; oldLevel: number; newLevel: number },
): Promise<void> {
    const grants = [...listQuestGrants(newRows, weekStartDate), ...listLevelGrants(row, oldLevel, newLevel)];
    const lostSources = [...listQuestGrants(oldRows, weekStartDate), ...listLevelGrants(row, newLevel, oldLevel)]
        .map(({ source }) => source)
        .filter((source) => !grants.some((grant) => grant.source === source));
    if (grants.length > 0) {
        await transaction
            .insertInto("powerUps")
            .values(grants)
            .onConflict((conflict) =>
                conflict.columns(["userId", "source"]).doUpdateSet({
                    isRevoked: false,
                    activityId: sql`excluded.activity_id`,
                    earnedOn: sql`excluded.earned_on`,
                }),
            )
            .execute();
    }
    if (lostSources.length > 0) {
        await transaction
            .updateTable("powerUps")
            .set({ isRevoked: true, activityId: null })
            .where("userId", "=", userId)
            .where("source", "in", lostSources)
            .execute();
    }
}

/** Returns up to `maxCount` unspent power-ups, oldest first. */
export function listAvailablePowerUps(
    database: Database,
    userId: string,
    kind: PowerUpKind,
    maxCount: number,
): Promise<{ source: string; earnedOn: string }[]> {
    return database
        .selectFrom("powerUps")
        .select(["source", "earnedOn"])
        .where("userId", "=", userId)
        .where("kind", "=", kind)
        .where("isAvailable", "=", true)
        .orderBy("earnedOn")
        .limit(maxCount)
        .execute();
}

/** Returns the expiry, in epoch milliseconds, of the double XP that is active at `timeMs`, or null. */
export async function findDoubleXpExpiry(database: Database, userId: string, timeMs: number): Promise<number | null> {
    const powerUp = await database
        .selectFrom("powerUps")
        .select("expiresAt")
        .where("userId", "=", userId)
        .where("expiresAt", ">", new Date(timeMs))
        .where("expiresAt", "<=", new Date(timeMs + DOUBLE_XP_DURATION_MS))
        .where("isRevoked", "=", false)
        .executeTakeFirst();
    return powerUp?.expiresAt?.getTime() ?? null;
}

/** @throws HttpError 409 when double XP is inactive and the athlete has none to spend. */
export async function activateDoubleXp({ database, clock }: ServerContext, userId: string): Promise<void> {
    await database.transaction().execute(async (transaction) => {
        await lockUser(transaction, userId);
        const nowMs = clock.now();
        if ((await findDoubleXpExpiry(transaction, userId, nowMs)) !== null) return;
        const [powerUp] = await listAvailablePowerUps(transaction, userId, "doubleXp", 1);
        if (!powerUp) {
            throw new HttpError(`userId=${userId} has no available power-up of kind=doubleXp`, {
                status: 409,
                code: "no_power_up",
                userMessage: "You have no Double XP left. Level up or finish quests to earn more.",
            });
        }
        await transaction
            .updateTable("powerUps")
            .set({ expiresAt: new Date(nowMs + DOUBLE_XP_DURATION_MS) })
            .where("userId", "=", userId)
            .where("source", "=", powerUp.source)
            .execute();
    });
}
