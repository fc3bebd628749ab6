import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY_MS, HOUR_MS } from "../time/durations";
import { getLocalTime } from "../time/localTime";
import { ALARM_DAYS } from "./alarm";
import { getNextOccurrenceMs } from "./alarmSchedule";

test.each([
    ["later today", "06:30", [], "Europe/Berlin", "2027-01-04T06:29+01:00", "2027-01-04T06:30+01:00"],
    ["strictly later", "06:30", [], "Europe/Berlin", "2027-01-04T06:30+01:00", "2027-01-05T06:30+01:00"],
    ["day 0 is Sunday", "06:30", [0], "Europe/Berlin", "2027-01-04T12:00+01:00", "2027-01-10T06:30+01:00"],
    ["the local day counts", "00:15", [1], "Pacific/Auckland", "2027-01-03T23:00+13:00", "2027-01-04T00:15+13:00"],
    ["a 45 min offset", "05:00", [], "Asia/Kathmandu", "2027-01-04T23:00+05:45", "2027-01-05T05:00+05:45"],
    ["clocks go forward", "06:30", [], "Europe/Berlin", "2027-03-27T22:00+01:00", "2027-03-28T06:30+02:00"],
    ["clocks go back", "06:30", [], "America/New_York", "2027-11-06T22:00-04:00", "2027-11-07T06:30-05:00"],
    ["a skipped time", "02:30", [], "Europe/Berlin", "2027-03-27T22:00+01:00", "2027-03-28T03:30+02:00"],
    ["a repeated time", "02:30", [], "Europe/Berlin", "2027-10-30T22:00+02:00", "2027-10-31T02:30+02:00"],
    ["a repeated time occurs once", "02:30", [], "Europe/Berlin", "2027-10-31T02:31+02:00", "2027-11-01T02:30+01:00"],
])("%s", (_, time, days, timeZone, after, expected) => {
    expect(getNextOccurrenceMs({ time, days }, Date.parse(after), timeZone)).toBe(Date.parse(expected));
});

test("a week holds exactly one occurrence on each chosen day, at the local time", () => {
    fc.assert(
        fc.property(
            fc.subarray(ALARM_DAYS, { minLength: 1 }),
            fc.constantFrom("04:00", "06:30", "22:59"),
            fc.constantFrom("Europe/Berlin", "America/Santiago", "Australia/Lord_Howe", "Pacific/Kiritimati"),
            fc.integer({ min: 0, max: 365 * 24 }).map((hour) => Date.UTC(2027, 0) + hour * HOUR_MS),
            (days, time, timeZone, startTimeMs) => {
                let timeMs = startTimeMs;
                const dates = days.map(() =>
                    getLocalTime((timeMs = getNextOccurrenceMs({ time, days }, timeMs, timeZone)), timeZone),
                );
                expect(dates.map((date) => date.format("HH:mm"))).toEqual(days.map(() => time));
                expect(new Set(dates.map((date) => date.day()))).toEqual(new Set(days));
                expect(timeMs - startTimeMs).toBeLessThanOrEqual(7 * DAY_MS + HOUR_MS);
            },
        ),
    );
});
