import { tzOffset } from "@date-fns/tz";
import { DAY_MS, MINUTE_MS } from "../time/durations";
import type { Alarm, AlarmSettings } from "./alarm";

export function parseAlarmTime(time: string): { hour: number; minute: number } {
    return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

function getOffsetMs(timeMs: number, timeZone: string): number {
    return tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
}

/**
 * Converts a local time, given as if it were UTC. A repeated time is its first instance, and a skipped one moves
 * forward by the gap. `TZDate` resolves these two cases differently depending on the process's own time zone.
 */
function resolveLocalTime(localTimeMs: number, timeZone: string): number {
    const applyOffset = (shiftMs: number): number => localTimeMs - getOffsetMs(localTimeMs + shiftMs, timeZone);
    const candidates = [applyOffset(-DAY_MS), applyOffset(DAY_MS)] as const;
    return candidates.find((timeMs) => timeMs + getOffsetMs(timeMs, timeZone) === localTimeMs) ?? candidates[0];
}

/** Returns the first time after `afterMs` at which the clock in `timeZone` shows `time` on one of `days`. */
export function getNextOccurrenceMs(
    { time, days }: Pick<AlarmSettings, "time" | "days">,
    afterMs: number,
    timeZone: string,
): number {
    const { hour, minute } = parseAlarmTime(time);
    const localDate = new Date(afterMs + getOffsetMs(afterMs, timeZone));
    for (let localTimeMs = localDate.setUTCHours(hour, minute, 0, 0); ; localTimeMs += DAY_MS) {
        if (days.length > 0 && !days.includes(new Date(localTimeMs).getUTCDay())) continue;
        const timeMs = resolveLocalTime(localTimeMs, timeZone);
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
