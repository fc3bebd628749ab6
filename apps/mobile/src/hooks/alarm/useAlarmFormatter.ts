import { ALARM_DAYS, METERS_PER_UNIT, MINUTE_MS, parseAlarmTime, type AlarmGoal } from "@lapwing/core";
import { useMemo } from "react";
import { joinQuantity, type Formatter } from "../../i18n/formatter";
import { i18n } from "../../i18n/i18n";
import { useFormatter } from "../useFormatter";

const DAY_SET_NAMES: Partial<Record<string, "once" | "daily" | "weekdays" | "weekends">> = {
    "": "once",
    "1,2,3,4,5,6,0": "daily",
    "1,2,3,4,5": "weekdays",
    "6,0": "weekends",
};

class AlarmFormatter {
    /** In UTC, because an alarm's time belongs to no time zone. */
    private readonly timeFormat: Intl.DateTimeFormat;

    constructor(private readonly formatter: Formatter) {
        this.timeFormat = new Intl.DateTimeFormat(formatter.languageTag, {
            hour: "numeric",
            minute: "2-digit",
            timeZone: "UTC",
        });
    }

    formatTime(time: string): string {
        const { hour, minute } = parseAlarmTime(time);
        return this.timeFormat.format((hour * 60 + minute) * MINUTE_MS);
    }

    formatDay(day: number): string {
        // 5 January 2025 was a Sunday.
        return this.formatter.formatDate(new Date(2025, 0, 5 + day, 12), "weekday");
    }

    formatDays(days: number[]): string {
        const orderedDays = ALARM_DAYS.filter((day) => days.includes(day));
        const setName = DAY_SET_NAMES[orderedDays.join()];
        return setName ? i18n.t(`alarm.repeat.${setName}`) : orderedDays.map((day) => this.formatDay(day)).join(", ");
    }

    formatTarget({ task, taskTarget }: AlarmGoal): string {
        const { formatter } = this;
        if (task !== "distance") return formatter.formatNumber(taskTarget);
        const isWholeNumber = (taskTarget / METERS_PER_UNIT[formatter.units]).toFixed(1).endsWith("0");
        return joinQuantity(formatter.formatDistance(taskTarget, isWholeNumber ? 0 : 1));
    }

    formatGoal(goal: AlarmGoal): string {
        return i18n.t(`alarm.goal.${goal.task}`, { target: this.formatTarget(goal) });
    }

    formatDelay(delayMs: number): string {
        const minuteCount = Math.ceil(delayMs / MINUTE_MS);
        const hourCount = Math.floor(minuteCount / 60);
        const parts = { days: Math.floor(hourCount / 24), hours: hourCount % 24, minutes: minuteCount % 60 };
        if (parts.days > 0) return i18n.t("alarm.ringsIn.days", parts);
        return i18n.t(parts.hours > 0 ? "alarm.ringsIn.hours" : "alarm.ringsIn.minutes", parts);
    }
}

export function useAlarmFormatter(): AlarmFormatter {
    const formatter = useFormatter();
    return useMemo(() => new AlarmFormatter(formatter), [formatter]);
}
