import { addDaysToDate, countDaysBetween, DAY_MS } from "@lapwing/core";
import { signInAthlete } from "@lapwing/dev/server/testClient";
import { uploadDistance } from "@lapwing/dev/server/uploadDistance";
import { test } from "@lapwing/dev/test/backendTest";
import fc from "fast-check";
import { expect } from "vitest";

const FIRST_DAY_TIME_MS = Date.parse("2026-01-05T12:00Z");
const DAY_COUNT = 16;

/** Computes the streaks from every active and shielded date. */
function groupConsecutiveDates(dates) {
    return dates
        .filter((date) => !dates.includes(addDaysToDate(date, -1)))
        .sort()
        .map((firstDate) => {
            let lastDate = firstDate;
            while (dates.includes(addDaysToDate(lastDate, 1))) lastDate = addDaysToDate(lastDate, 1);
            return { firstDate, lastDate, dayCount: countDaysBetween(firstDate, lastDate) + 1 };
        });
}

test("the stored streaks equal a full recomputation after every upload and deletion", async ({ backend }) => {
    backend.clock.setTime(FIRST_DAY_TIME_MS + DAY_COUNT * DAY_MS);

    async function expectConsistentStreaks(userId) {
        const selectOwnRows = (table) => backend.database.selectFrom(table).selectAll().where("userId", "=", userId);
        const activeDates = (await selectOwnRows("xpLedger").execute()).map(({ localDate }) => localDate);
        const coveredDates = (await selectOwnRows("powerUps").execute()).flatMap(
            ({ coveredDate }) => coveredDate ?? [],
        );
        const streaks = await selectOwnRows("streaks").orderBy("firstDate").execute();
        const dates = [...activeDates, ...coveredDates];
        expect(new Set(dates).size).toBe(dates.length);
        expect(streaks).toMatchObject(groupConsecutiveDates(dates));
        const endDates = streaks.flatMap(({ firstDate, lastDate }) => [firstDate, lastDate]);
        expect(activeDates).toEqual(expect.arrayContaining(endDates));
    }

    // Each index toggles the activity of that day.
    const dayIndexesArbitrary = fc.array(fc.nat(DAY_COUNT - 1), { minLength: 30, maxLength: 30 });
    await fc.assert(
        fc.asyncProperty(dayIndexesArbitrary, async (dayIndexes) => {
            const athlete = await signInAthlete(backend, crypto.randomUUID());
            const activities = new Map();
            for (const dayIndex of dayIndexes) {
                if (activities.has(dayIndex)) {
                    await athlete.call("deleteActivity", { params: { id: activities.get(dayIndex).id } });
                    activities.delete(dayIndex);
                } else {
                    const startTimeMs = FIRST_DAY_TIME_MS + dayIndex * DAY_MS;
                    activities.set(dayIndex, await uploadDistance(athlete, startTimeMs, 5000, "ride"));
                }
                await expectConsistentStreaks(athlete.id);
            }
        }),
        { numRuns: 4 },
    );
});
