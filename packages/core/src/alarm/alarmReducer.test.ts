import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { MINUTE_MS } from "../time/durations";
import { ALARM_DAYS, EMPTY_ALARM_STATE, MAX_ALARM_COUNT, type Alarm, type AlarmState } from "./alarm";
import { planAlarmNotifications } from "./alarmNotifications";
import { reduceAlarmState, type AlarmAction } from "./alarmReducer";

const DAY_MINUTES = 24 * 60;
const TICK = { type: "tick", timeZone: "UTC" } as const;
const SNOOZE = { type: "snooze" } as const;

/** Times are in minutes since 06:30 on a Monday. */
const getTimeMs = (minute: number) => Date.parse("2027-01-04T06:30Z") + minute * MINUTE_MS;
const buildProgress = (progress: number): AlarmAction => ({ type: "reportProgress", progress });

function buildSave(overrides?: Partial<Alarm>): AlarmAction {
    const alarm = {
        id: "a",
        time: "06:30",
        task: "steps",
        taskTarget: 200,
        sceneJpegBase64: null,
        isEnabled: true,
    } as const;
    return { type: "save", alarm: { ...alarm, days: ALARM_DAYS, ...overrides } };
}

function replayActions(state: AlarmState, ...actions: [minute: number, action: AlarmAction][]) {
    return actions.reduce((current, [minute, action]) => reduceAlarmState(current, action, getTimeMs(minute)), state);
}

function getDatedMinutes(state: AlarmState, nowMinute: number) {
    return planAlarmNotifications(state, getTimeMs(nowMinute), "UTC").flatMap(({ trigger }) =>
        trigger.type === "date" ? [(trigger.timeMs - getTimeMs(0)) / MINUTE_MS] : [],
    );
}

const dailyState = replayActions(EMPTY_ALARM_STATE, [-60, buildSave()]);
const onceState = replayActions(EMPTY_ALARM_STATE, [-60, buildSave({ days: [] })]);
const ringingState = replayActions(dailyState, [0, TICK]);

describe("reduceAlarmState", () => {
    test("an alarm rings from its time until its target, and again on its next day", () => {
        expect(replayActions(dailyState, [-0.01, TICK])).toBe(dailyState);
        const state = replayActions(ringingState, [1, buildProgress(199)], [2, buildProgress(5)], [600, TICK]);
        expect(state.ring).toMatchObject({ progress: 199, dueAtMs: getTimeMs(0) });

        const dismissedState = replayActions(ringingState, [2, buildProgress(200)], [3, TICK]);
        expect(dismissedState.ring).toBeNull();
        expect(replayActions(dismissedState, [DAY_MINUTES, TICK]).ring).toMatchObject({ progress: 0 });
    });

    test("an alarm that is disabled, or saved just after its time, does not ring", () => {
        expect(replayActions(dailyState, [-1, { type: "disable", alarmId: "a" }], [1, TICK]).ring).toBeNull();
        expect(replayActions(EMPTY_ALARM_STATE, [0.5, buildSave()], [1, TICK]).ring).toBeNull();
    });

    test("an alarm without days is disabled once it has been dismissed or missed", () => {
        const expected = { alarms: [{ isEnabled: false }], ring: null };
        expect(replayActions(onceState, [0, TICK], [1, buildProgress(200)])).toMatchObject(expected);
        expect(replayActions(onceState, [DAY_MINUTES + 1, TICK])).toMatchObject(expected);
    });

    test("after weeks, only an occurrence of the last 3 hours rings", () => {
        const dueMinute = 21 * DAY_MINUTES;
        expect(replayActions(dailyState, [dueMinute + 179, TICK]).ring?.dueAtMs).toBe(getTimeMs(dueMinute));
        expect(replayActions(dailyState, [dueMinute + 181, TICK])).toBe(dailyState);
    });

    test("only the first snooze counts", () => {
        const state = replayActions(ringingState, [1, SNOOZE], [2, TICK], [3, SNOOZE], [7, TICK], [8, SNOOZE]);
        expect(state.ring).toMatchObject({ snoozedUntilMs: getTimeMs(6), progressDeadlineMs: getTimeMs(9) });
    });

    test("a second alarm ends a snooze, and rings after the first is dismissed", () => {
        const state = replayActions(
            dailyState,
            [-1, buildSave({ id: "b", time: "06:33" })],
            [0, TICK],
            [1, SNOOZE],
            [3, TICK],
        );
        expect(state.ring).toMatchObject({ alarm: { id: "a" }, snoozedUntilMs: getTimeMs(3) });
        expect(replayActions(state, [4, buildProgress(200)], [4, TICK]).ring).toMatchObject({
            alarm: { id: "b" },
            snoozedUntilMs: null,
        });
    });

    test("another task starts from zero and leaves the alarm as it was saved", () => {
        const goal = { task: "distance", taskTarget: 1000 } as const;
        const state = replayActions(ringingState, [1, buildProgress(50)], [2, { type: "replaceGoal", goal }]);
        expect(state).toMatchObject({ alarms: dailyState.alarms, ring: { ...goal, progress: 0 } });
    });

    test("at the limit, an alarm can be changed but not added", () => {
        const saves = Array.from({ length: MAX_ALARM_COUNT }, (_, index): [number, AlarmAction] => [
            0,
            buildSave({ id: `${index}` }),
        ]);
        const state = replayActions(EMPTY_ALARM_STATE, ...saves, ...saves);
        expect(state.alarms).toHaveLength(MAX_ALARM_COUNT);
        expect(() => replayActions(state, [0, buildSave()])).toThrow("exceeds MAX_ALARM_COUNT");
    });
});

describe("planAlarmNotifications", () => {
    const buildSeries = (startMinute: number) => Array.from({ length: 20 }, (_, index) => startMinute + index / 2);

    test("an alarm without days is one dated series", () => {
        expect(getDatedMinutes(onceState, -1)).toEqual(buildSeries(0));
    });

    test("the series rolls on while ringing, waits during a snooze, and ends with the task", () => {
        expect(getDatedMinutes(ringingState, 30.2).slice(0, 20)).toEqual(buildSeries(30));
        expect(getDatedMinutes(replayActions(ringingState, [1, SNOOZE]), 2).slice(0, 20)).toEqual(buildSeries(6));
        expect(getDatedMinutes(replayActions(ringingState, [1, buildProgress(200)]), 1)[0]).toBe(DAY_MINUTES + 0.5);
    });

    test("any alarms fit in 64 notifications, with a repeating one for each day and a whole first series", () => {
        const settings = fc.record({ days: fc.subarray(ALARM_DAYS), time: fc.constantFrom("00:00", "06:30", "06:31") });
        fc.assert(
            fc.property(fc.array(settings, { minLength: 1, maxLength: MAX_ALARM_COUNT }), (alarms) => {
                const state = alarms.reduce(
                    (current, alarm, index) => replayActions(current, [-60, buildSave({ ...alarm, id: `${index}` })]),
                    EMPTY_ALARM_STATE,
                );
                const notifications = planAlarmNotifications(state, getTimeMs(-1), "UTC");
                const repeatingDays = notifications.flatMap(({ trigger }) => {
                    if (trigger.type === "date") return [];
                    return trigger.type === "daily" ? ALARM_DAYS : [trigger.day];
                });
                expect(notifications.length).toBeLessThanOrEqual(64);
                expect(repeatingDays).toEqual(state.alarms.flatMap(({ days }) => days));
                expect(getDatedMinutes(state, -1).length).toBeGreaterThanOrEqual(20);
            }),
            { examples: [[Array(MAX_ALARM_COUNT).fill({ days: ALARM_DAYS.slice(1), time: "06:30" })]] },
        );
    });
});
