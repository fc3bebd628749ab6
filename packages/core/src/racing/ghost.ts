import { SECOND_MS } from "../time/durations";
import type { ActivitySummary } from "../track/activities.contracts";
import { isTooFastToRank } from "../track/ranking";
import { ACTIVITY_TYPES, type Pause, type TrackSample } from "../track/track";
import { interpolateSample } from "../track/trackLookup";

/** Keeps sprints, which would always be the fastest, out of the suggestions. */
const MIN_SUGGESTED_DISTANCE_M = 800;

/** Both are positive while the athlete is ahead. */
export type GhostGap = { distanceM: number; durationS: number };

/** Returns the race time at `timeMs`. The ghost waits while the athlete has paused the recording. */
export function getGhostRaceSeconds(startTimeMs: number, pauses: readonly Pause[], timeMs: number): number {
    const pausedMs = pauses.reduce(
        (sumMs, pause) =>
            sumMs + Math.max(0, Math.min(pause.endTimeMs, timeMs) - Math.max(pause.startTimeMs, startTimeMs)),
        0,
    );
    return Math.max(0, timeMs - startTimeMs - pausedMs) / SECOND_MS;
}

/** The ghost advances by its moving time, so it skips its own pauses and stops. */
export function locateGhost(ghostSamples: readonly TrackSample[], raceSeconds: number): TrackSample | null {
    return interpolateSample(ghostSamples, "movingSeconds", raceSeconds);
}

export function getGhostGap(ghostSamples: readonly TrackSample[], distanceM: number, raceSeconds: number): GhostGap {
    return {
        distanceM: distanceM - (locateGhost(ghostSamples, raceSeconds)?.distanceM ?? 0),
        durationS: (interpolateSample(ghostSamples, "distanceM", distanceM)?.movingSeconds ?? 0) - raceSeconds,
    };
}

/** Returns the activity with the highest average speed for each type. */
export function suggestGhosts(activities: readonly ActivitySummary[]): ActivitySummary[] {
    const candidates = activities
        .filter(({ type, stats }) => stats.distanceM >= MIN_SUGGESTED_DISTANCE_M && !isTooFastToRank(type, stats))
        .sort((left, right) => right.stats.avgSpeedMps - left.stats.avgSpeedMps);
    return ACTIVITY_TYPES.flatMap((type) => candidates.find((activity) => activity.type === type) ?? []);
}
