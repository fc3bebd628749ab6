import { HOUR_MS } from "../time/durations";
import {
    getRemainingSnoozeMs,
    MAX_ALARM_COUNT,
    SNOOZE_DURATION_MS,
    TASK_PROGRESS_TIMEOUT_MS,
    type Alarm,
    type AlarmGoal,
    type AlarmRing,
    type AlarmState,
} from "./alarm";
import { findNextRing, getNextRingTimeMs } from "./alarmSchedule";

/** An occurrence that the app first sees later than this was missed, and does not ring. */
const MAX_RING_DELAY_MS = 3 * HOUR_MS;

type RingAction =
    | { type: "snooze" | "dismiss" }
    | { type: "reportProgress"; progress: number }
    | { type: "replaceGoal"; goal: AlarmGoal };

export type AlarmAction =
    | RingAction
    | { type: "save"; alarm: Omit<Alarm, "armedAtMs"> }
    | { type: "disable" | "delete"; alarmId: string }
    | { type: "tick"; timeZone: string };

/** Returns `state` itself when the action changes nothing. @throws past `MAX_ALARM_COUNT`. */
export function reduceAlarmState(state: AlarmState, action: AlarmAction, nowMs: number): AlarmState {
    switch (action.type) {
        case "save":
            return { ...state, alarms: upsertAlarm(state.alarms, { ...action.alarm, armedAtMs: nowMs }) };
        case "disable":
            return disableAlarms(state, ({ id }) => id === action.alarmId);
        case "delete":
            return { ...state, alarms: state.alarms.filter(({ id }) => id !== action.alarmId) };
        case "tick": {
            // Only an alarm without days can run out of occurrences.
            const isMissed = (alarm: Alarm): boolean =>
                alarm.isEnabled && getNextRingTimeMs(alarm, nowMs - MAX_RING_DELAY_MS, action.timeZone) === Infinity;
            return ringDueAlarm(disableAlarms(state, isMissed), nowMs, action.timeZone);
        }
        default:
            return state.ring ? reduceRing(state, state.ring, action, nowMs) : state;
    }
}

function upsertAlarm(alarms: Alarm[], alarm: Alarm): Alarm[] {
    const otherAlarms = alarms.filter(({ id }) => id !== alarm.id);
    if (otherAlarms.length >= MAX_ALARM_COUNT) {
        throw new Error(`alarmCount=${otherAlarms.length + 1} exceeds MAX_ALARM_COUNT=${MAX_ALARM_COUNT}`);
    }
    return [...otherAlarms, alarm].sort((first, second) => (first.time + first.id < second.time + second.id ? -1 : 1));
}

function disableAlarms(state: AlarmState, shouldDisable: (alarm: Alarm) => boolean): AlarmState {
    if (!state.alarms.some(shouldDisable)) return state;
    return {
        ...state,
        alarms: state.alarms.map((alarm) => (shouldDisable(alarm) ? { ...alarm, isEnabled: false } : alarm)),
    };
}

/** One alarm rings at a time. Another that falls due waits for its dismissal, but ends its snooze. */
function ringDueAlarm(state: AlarmState, nowMs: number, timeZone: string): AlarmState {
    const { alarms, ring } = state;
    if (ring && getRemainingSnoozeMs(ring, nowMs) === 0) return state;
    const afterMs = ring?.snoozedUntilMs ? ring.snoozedUntilMs - SNOOZE_DURATION_MS : nowMs - MAX_RING_DELAY_MS;
    const nextRing = findNextRing(alarms, afterMs, timeZone);
    if (!nextRing || nextRing.dueAtMs > nowMs) return state;
    if (ring) return { alarms, ring: { ...ring, snoozedUntilMs: nextRing.dueAtMs } };

    const { task, taskTarget } = nextRing.alarm;
    const progressDeadlineMs = nowMs + TASK_PROGRESS_TIMEOUT_MS;
    return { alarms, ring: { ...nextRing, task, taskTarget, snoozedUntilMs: null, progress: 0, progressDeadlineMs } };
}

function reduceRing(state: AlarmState, ring: AlarmRing, action: RingAction, nowMs: number): AlarmState {
    const updateRing = (changes: Partial<AlarmRing>): AlarmState => {
        const nextRing = { ...ring, ...changes };
        const progressDeadlineMs = nowMs + getRemainingSnoozeMs(nextRing, nowMs) + TASK_PROGRESS_TIMEOUT_MS;
        return { ...state, ring: { ...nextRing, progressDeadlineMs } };
    };
    switch (action.type) {
        case "snooze":
            return ring.snoozedUntilMs === null ? updateRing({ snoozedUntilMs: nowMs + SNOOZE_DURATION_MS }) : state;
        case "replaceGoal":
            return updateRing({ ...action.goal, progress: 0 });
        case "reportProgress":
            if (action.progress >= ring.taskTarget) return dismissRing(state, ring, nowMs);
            return action.progress > ring.progress ? updateRing({ progress: action.progress }) : state;
        case "dismiss":
            return dismissRing(state, ring, nowMs);
    }
}

function dismissRing({ alarms }: AlarmState, ring: AlarmRing, nowMs: number): AlarmState {
    const rearmAlarm = (alarm: Alarm): Alarm => ({ ...alarm, armedAtMs: nowMs, isEnabled: alarm.days.length > 0 });
    return { alarms: alarms.map((alarm) => (alarm.id === ring.alarm.id ? rearmAlarm(alarm) : alarm)), ring: null };
}
