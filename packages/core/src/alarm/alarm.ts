import { z } from "zod";
import { METERS_PER_UNIT, type Units } from "../account/regionDefaults";
import { timeMsSchema } from "../api/schemas";
import { MINUTE_MS } from "../time/durations";

/** An alarm needs up to 6 repeating notifications, and iOS's limit of 64 must leave room for a series. */
export const MAX_ALARM_COUNT = 6;
export const SNOOZE_DURATION_MS = 5 * MINUTE_MS;
/** After this long without progress, the athlete may choose another task. */
export const TASK_PROGRESS_TIMEOUT_MS = 3 * MINUTE_MS;

/** From Monday, numbered as by `Date.getDay`. */
export const ALARM_DAYS = [1, 2, 3, 4, 5, 6, 0];

export const ALARM_TASKS = ["steps", "distance", "photo"] as const;
export type AlarmTask = (typeof ALARM_TASKS)[number];

const alarmGoalSchema = z.object({
    task: z.enum(ALARM_TASKS),
    /** In steps, meters or matching photos. */
    taskTarget: z.int().positive(),
});
export type AlarmGoal = z.infer<typeof alarmGoalSchema>;

export const alarmSettingsSchema = alarmGoalSchema
    .extend({
        /** The phone's local time, as `HH:mm`. */
        time: z.iso.time({ precision: -1 }),
        /** An alarm without days rings once. */
        days: z.array(z.int().min(0).max(6)),
        /** The thumbnail that the photo task compares with. */
        sceneJpegBase64: z.string().nullable(),
    })
    .refine(({ task, sceneJpegBase64 }) => task !== "photo" || sceneJpegBase64 !== null, {
        path: ["sceneJpegBase64"],
        message: "Required when task=photo",
    });
export type AlarmSettings = z.infer<typeof alarmSettingsSchema>;

const alarmSchema = alarmSettingsSchema.safeExtend({
    id: z.string(),
    isEnabled: z.boolean(),
    /** Only an occurrence after this time rings. Saving, enabling and dismissing move it forward. */
    armedAtMs: timeMsSchema,
});
export type Alarm = z.infer<typeof alarmSchema>;

/** Its goal starts as the alarm's, and changes when the athlete takes another task. */
const alarmRingSchema = alarmGoalSchema.extend({
    alarm: alarmSchema,
    dueAtMs: timeMsSchema,
    /** Stays set after the snooze has ended, which rules out a second one. */
    snoozedUntilMs: timeMsSchema.nullable(),
    progress: z.int(),
    /** When the athlete may choose another task, unless `progress` rises first. */
    progressDeadlineMs: timeMsSchema,
});
export type AlarmRing = z.infer<typeof alarmRingSchema>;

export const alarmStateSchema = z.object({ alarms: z.array(alarmSchema), ring: alarmRingSchema.nullable() });
export type AlarmState = z.infer<typeof alarmStateSchema>;

export const EMPTY_ALARM_STATE: AlarmState = { alarms: [], ring: null };

export function getDefaultAlarmGoal(task: AlarmTask, units: Units): AlarmGoal {
    return { task, taskTarget: { steps: 200, distance: Math.round(METERS_PER_UNIT[units]), photo: 1 }[task] };
}

export function getRemainingSnoozeMs({ snoozedUntilMs }: AlarmRing, nowMs: number): number {
    return Math.max(0, (snoozedUntilMs ?? 0) - nowMs);
}
