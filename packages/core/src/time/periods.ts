import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { lightFormat } from "date-fns/lightFormat";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

export type PeriodUnit = "day" | "week" | "month";

export type Period = {
    /** The local date of the first day, as `yyyy-MM-dd`. */
    startDate: string;
    startTimeMs: number;
    /** Exclusive. */
    endTimeMs: number;
};

const PERIOD_FUNCTIONS = {
    day: { getStart: startOfDay, add: addDays },
    week: { getStart: startOfISOWeek, add: addWeeks },
    month: { getStart: startOfMonth, add: addMonths },
};

/** Returns the day, week (from Monday 00:00) or month that contains `timeMs` in `timeZone`. */
export function getPeriod(unit: PeriodUnit, timeMs: number, timeZone: string): Period {
    const { getStart, add } = PERIOD_FUNCTIONS[unit];
    const start = getStart(new TZDate(timeMs, timeZone));
    return {
        startDate: lightFormat(start, "yyyy-MM-dd"),
        startTimeMs: start.getTime(),
        endTimeMs: getStart(add(start, 1)).getTime(),
    };
}
