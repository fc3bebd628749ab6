import { getLocalTime } from "./localTime";

export type PeriodUnit = "day" | "week" | "month";

export type Period = {
    /** The local date of the first day, as `yyyy-MM-dd`. */
    startDate: string;
    startTimeMs: number;
    /** Exclusive. */
    endTimeMs: number;
};

/** Returns the day, week (from Monday 00:00) or month that contains `timeMs` in `timeZone`. */
export function getPeriod(unit: PeriodUnit, timeMs: number, timeZone: string): Period {
    const startUnit = unit === "week" ? "isoWeek" : unit;
    const start = getLocalTime(timeMs, timeZone).startOf(startUnit);
    return {
        startDate: start.format("YYYY-MM-DD"),
        startTimeMs: start.valueOf(),
        endTimeMs: start.clone().add(1, unit).startOf(startUnit).valueOf(),
    };
}
