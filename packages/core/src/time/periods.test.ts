import fc from "fast-check";
import { expect, test } from "vitest";
import { HOUR_MS } from "./durations";
import { getPeriod } from "./periods";

test("a week starts on Monday 00:00 local time, and is an hour shorter when clocks go forward", () => {
    const week = getPeriod("week", Date.parse("2027-03-28T23:59:59+02:00"), "Europe/Berlin");
    expect(week.startDate).toBe("2027-03-22");
    expect(week.endTimeMs - week.startTimeMs).toBe((7 * 24 - 1) * HOUR_MS);
});

test("a period contains its time, and the next one starts where it ends", () => {
    const timeZones = fc.constantFrom(
        "UTC",
        "America/Santiago",
        "Asia/Kathmandu",
        "Pacific/Kiritimati",
        "America/Los_Angeles",
    );
    const times = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) });
    fc.assert(
        fc.property(fc.constantFrom("day", "week", "month"), times, timeZones, (unit, timeMs, timeZone) => {
            const { startTimeMs, endTimeMs } = getPeriod(unit, timeMs, timeZone);
            expect(timeMs).toBeGreaterThanOrEqual(startTimeMs);
            expect(timeMs).toBeLessThan(endTimeMs);
            expect(getPeriod(unit, endTimeMs, timeZone).startTimeMs).toBe(endTimeMs);
        }),
    );
});
