import { SECOND_MS } from "../time/durations";
import { ALARM_DAYS, type Alarm, type AlarmState, type AlarmTask } from "./alarm";
import { findNextRing, parseAlarmTime } from "./alarmSchedule";

/** iOS discards pending notifications beyond this number. */
const MAX_PENDING_NOTIFICATION_COUNT = 64;
/** iOS plays less than this of a notification's sound, so outside the app an alarm is a series of notifications. */
export const ALARM_NOTIFICATION_INTERVAL_MS = 30 * SECOND_MS;
const SERIES_LENGTH = 20;

export type AlarmTrigger =
    | { type: "date"; timeMs: number }
    | { type: "daily"; hour: number; minute: number }
    | { type: "weekly"; day: number; hour: number; minute: number };

type PlannedNotification = { task: AlarmTask; trigger: AlarmTrigger };

function planRepeatingNotifications({ isEnabled, time, days, task }: Alarm): PlannedNotification[] {
    if (!isEnabled) return [];
    const { hour, minute } = parseAlarmTime(time);
    if (days.length === ALARM_DAYS.length) return [{ task, trigger: { type: "daily", hour, minute } }];
    return days.map((day) => ({ task, trigger: { type: "weekly", day, hour, minute } }));
}

function planSeries(task: AlarmTask, startTimeMs: number): PlannedNotification[] {
    return Array.from({ length: SERIES_LENGTH }, (_, index) => ({
        task,
        trigger: { type: "date", timeMs: startTimeMs + index * ALARM_NOTIFICATION_INTERVAL_MS },
    }));
}

/**
 * Plans what rings while the app is closed. A repeating trigger starts each occurrence, however long the app stays
 * closed. The rest of a series has dates, so that completing the task can cancel it, and covers as many occurrences
 * as fit.
 */
export function planAlarmNotifications(
    { alarms, ring }: AlarmState,
    nowMs: number,
    timeZone: string,
): PlannedNotification[] {
    const notifications = alarms.flatMap(planRepeatingNotifications);
    if (ring) {
        // The series keeps the notification that has just fallen due, which the system may not have delivered yet.
        const startTimeMs = ring.snoozedUntilMs ?? ring.dueAtMs;
        const elapsedMs = Math.max(0, nowMs - startTimeMs);
        notifications.push(
            ...planSeries(ring.task, startTimeMs + elapsedMs - (elapsedMs % ALARM_NOTIFICATION_INTERVAL_MS)),
        );
    }
    let nextRing = findNextRing(alarms, nowMs, timeZone);
    while (nextRing && notifications.length < MAX_PENDING_NOTIFICATION_COUNT) {
        const { alarm, dueAtMs } = nextRing;
        notifications.push(...planSeries(alarm.task, dueAtMs).slice(alarm.days.length > 0 ? 1 : 0));
        nextRing = findNextRing(alarms, dueAtMs, timeZone);
    }
    return notifications.slice(0, MAX_PENDING_NOTIFICATION_COUNT);
}
