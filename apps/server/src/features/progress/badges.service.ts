import { BADGE_CODES, BADGES, type BadgeChange } from "@lapwing/core";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";
import type { LedgerRow } from "./ledger.repository";

/** Updates each badge's counter, and unlocks or locks the badge when the counter crosses its target. */
export async function updateBadges(
    transaction: Database,
    { userId, activityId, startedAt }: LedgerRow,
    change: BadgeChange,
): Promise<void> {
    const storedBadges = await transaction.selectFrom("badges").selectAll().where("userId", "=", userId).execute();
    const changedBadges = BADGE_CODES.flatMap((code): Tables["badges"][] => {
        const storedBadge = storedBadges.find((badge) => badge.code === code);
        const oldCounter = storedBadge?.counter ?? 0;
        const counter = BADGES[code].updateCounter(oldCounter, change);
        if (counter === oldCounter) return [];
        if (counter < BADGES[code].target) return [{ userId, code, counter, earnedAt: null, activityId: null }];
        if (storedBadge?.earnedAt) return [{ ...storedBadge, counter }];
        return [{ userId, code, counter, earnedAt: startedAt, activityId }];
    });
    // The list is never empty, because every activity changes the counter of `firstActivity`.
    await transaction
        .insertInto("badges")
        .values(changedBadges)
        .onConflict((conflict) =>
            conflict.columns(["userId", "code"]).doUpdateSet({
                counter: sql`excluded.counter`,
                earnedAt: sql`excluded.earned_at`,
                activityId: sql`excluded.activity_id`,
            }),
        )
        .execute();
}
