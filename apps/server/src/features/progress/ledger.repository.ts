import { addDaysToDate, getMonthStartDate, sumXp } from "@lapwing/core";
import { sql, type Selectable } from "kysely";
import type { Database } from "../../database/connection";
import type { Tables } from "../../database/tables";

export const ALL_TIME_START_DATE = "1970-01-01";

export type LedgerRow = Selectable<Tables["xpLedger"]>;

/** One athlete's ledger rows of one week, before and after an upload or a deletion. */
export type WeekChange = { userId: string; weekStartDate: string; oldRows: LedgerRow[]; newRows: LedgerRow[] };

export function listWeekRows(database: Database, userId: string, weekStartDate: string): Promise<LedgerRow[]> {
    return database
        .selectFrom("xpLedger")
        .selectAll()
        .where("userId", "=", userId)
        .where("localDate", ">=", weekStartDate)
        .where("localDate", "<", addDaysToDate(weekStartDate, 7))
        .execute();
}

export async function upsertLedgerRows(transaction: Database, rows: LedgerRow[]): Promise<void> {
    if (rows.length === 0) return;
    await transaction
        .insertInto("xpLedger")
        .values(
            rows.map((row) => ({
                ...row,
                challenges: JSON.stringify(row.challenges),
                entries: JSON.stringify(row.entries),
            })),
        )
        .onConflict((conflict) => conflict.column("activityId").doUpdateSet({ entries: sql`excluded.entries` }))
        .execute();
}

/** Adds the difference between the old and the new rows to the totals. Returns the all-time XP before and after. */
export async function updateXpTotals(
    transaction: Database,
    { userId, weekStartDate, oldRows, newRows }: WeekChange,
): Promise<{ oldXp: number; newXp: number }> {
    // A week can lie in two months.
    const monthlyDeltas = new Map<string, number>();
    function addRowXp({ localDate, entries }: LedgerRow, sign: number): void {
        const startDate = getMonthStartDate(localDate);
        monthlyDeltas.set(startDate, (monthlyDeltas.get(startDate) ?? 0) + sign * sumXp(entries));
    }
    for (const row of oldRows) addRowXp(row, -1);
    for (const row of newRows) addRowXp(row, 1);
    const deltaXp = [...monthlyDeltas.values()].reduce((sum, xp) => sum + xp, 0);

    const totals = await transaction
        .insertInto("xpTotals")
        .values([
            { userId, period: "allTime", startDate: ALL_TIME_START_DATE, xp: deltaXp },
            { userId, period: "week", startDate: weekStartDate, xp: deltaXp },
            ...[...monthlyDeltas].map(([startDate, xp]) => ({ userId, period: "month" as const, startDate, xp })),
        ])
        .onConflict((conflict) =>
            conflict.columns(["userId", "period", "startDate"]).doUpdateSet({ xp: sql`xp_totals.xp + excluded.xp` }),
        )
        .returning(["period", "xp"])
        .execute();
    const newXp = totals.find(({ period }) => period === "allTime")?.xp ?? 0;
    return { oldXp: newXp - deltaXp, newXp };
}
