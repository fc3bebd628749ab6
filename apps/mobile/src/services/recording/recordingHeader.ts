import { activityHeaderSchema, MAX_TIME_MS, SECOND_MS, type Pause } from "@lapwing/core";
import { z } from "zod";
import type { KeyValueStorage } from "../../adapters/storage";
import { openMirroredValue } from "../storage/mirroredValue";
import { getUserKey, type StoredValue } from "../storage/storedValue";

const recordingHeaderSchema = activityHeaderSchema.omit({ endedAtMs: true }).extend({
    userId: z.string(),
    /** A route drawn on the map for the athlete to follow. */
    guidePolyline: z.string().nullable(),
});

/** The stored state of an unfinished activity. While it is paused, its last pause ends at `MAX_TIME_MS`. */
export type RecordingHeader = z.infer<typeof recordingHeaderSchema>;

export type RecordingAction = { type: "pause" | "resume"; timeMs: number };

export function openRecordingHeader(storage: KeyValueStorage, userId: string): StoredValue<RecordingHeader> {
    return openMirroredValue(storage, getUserKey(userId, "recording"), recordingHeaderSchema);
}

/** Returns whether `timeMs` is after the start and outside every pause. */
export function isRecordedTime({ startedAtMs, pauses }: RecordingHeader, timeMs: number): boolean {
    return timeMs >= (pauses.findLast((pause) => pause.startTimeMs < timeMs)?.endTimeMs ?? startedAtMs);
}

export function isPaused({ pauses }: Pick<RecordingHeader, "pauses">): boolean {
    return pauses.at(-1)?.endTimeMs === MAX_TIME_MS;
}

/** Returns `header` itself when the action does not apply, as for a second Pause. */
export function reduceRecording(header: RecordingHeader, { type, timeMs }: RecordingAction): RecordingHeader {
    if (isPaused(header) === (type === "pause")) return header;
    const closePause = (pause: Pause): Pause =>
        pause.endTimeMs === MAX_TIME_MS ? { ...pause, endTimeMs: Math.max(pause.startTimeMs, timeMs) } : pause;
    const pauses =
        type === "pause"
            ? [...header.pauses, { startTimeMs: timeMs, endTimeMs: MAX_TIME_MS }]
            : header.pauses.map(closePause);
    return { ...header, pauses };
}

/** Returns the time on the athlete's stopwatch: since the start, without pauses. */
export function getTimerSeconds({ startedAtMs, pauses }: RecordingHeader, nowMs: number): number {
    const pausedMs = pauses.reduce(
        (sumMs, pause) => sumMs + Math.max(0, Math.min(pause.endTimeMs, nowMs) - pause.startTimeMs),
        0,
    );
    return Math.max(0, nowMs - startedAtMs - pausedMs) / SECOND_MS;
}
