import { getLocalTime } from "../time/localTime";
import type { Alarm, AlarmSettings } from "./alarm";

export function parseAlarmTime(time: string): { hour: number; minute: number } {
    return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/**
 * Returns the first time after `afterMs` at which the clock in `timeZone` shows `time` on one of `days`. A time that a
 * daylight-saving change repeats is its first instance, and one that it skips moves forward by the gap.
 */
export function getNextOccurrenceMs(
    { time, days }: Pick<AlarmSettings, "time" | "days">,
    afterMs: number,
    timeZone: string,
): number {
    // Days are counted at noon, which no change skips. Setting the time from midnight selects the first instance.
    for (const date = getLocalTime(afterMs, timeZone).hour(12); ; date.add(1, "day")) {
        if (days.length > 0 && !days.includes(date.day())) continue;
        const timeMs = date.clone().startOf("day").set(parseAlarmTime(time)).valueOf();
        if (timeMs > afterMs) return timeMs;
    }
}

/** Returns when `alarm` first rings after `afterMs`, or `Infinity` if it never does. */
export function getNextRingTimeMs(alarm: Alarm, afterMs: number, timeZone: string): number {
    if (!alarm.isEnabled) return Infinity;
    const searchStartMs = alarm.days.length > 0 ? Math.max(alarm.armedAtMs, afterMs) : alarm.armedAtMs;
    const timeMs = getNextOccurrenceMs(alarm, searchStartMs, timeZone);
    return timeMs > afterMs ? timeMs : Infinity;
}

/** Returns the alarm that rings first after `afterMs`. */
export function findNextRing(
    alarms: readonly Alarm[],
    afterMs: number,
    timeZone: string,
): { alarm: Alarm; dueAtMs: number } | undefined {
    return alarms
        .map((alarm) => ({ alarm, dueAtMs: getNextRingTimeMs(alarm, afterMs, timeZone) }))
        .filter(({ dueAtMs }) => dueAtMs < Infinity)
        .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
}
