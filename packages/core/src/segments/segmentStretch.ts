import { ROUTE_TOLERANCE_M } from "../challenges/RouteMatcher";
import { TrackIndex } from "../challenges/TrackIndex";
import { getDistanceM } from "../geo/geometry";
import type { TrackSample } from "../track/track";
import { interpolateSample } from "../track/trackLookup";
import { findIndexedSegmentEfforts } from "./segmentEfforts";

export const MIN_SEGMENT_LENGTH_M = 200;
export const MAX_SEGMENT_LENGTH_M = 50_000;
const DEFAULT_SEGMENT_LENGTH_M = 5000;
const REPEATED_END_LENGTH_M = 100;

/** A part of an activity, as distances from its start. */
export type SegmentStretch = { startDistanceM: number; endDistanceM: number };

export type StretchProblem = "tooShort" | "tooLong" | "crossesPause" | "repeatsLap";

/** Returns the middle of an activity, because its two ends are often at the athlete's home. */
export function getDefaultStretch(activityDistanceM: number): SegmentStretch {
    const lengthM = Math.min(DEFAULT_SEGMENT_LENGTH_M, activityDistanceM / 3);
    return { startDistanceM: (activityDistanceM - lengthM) / 2, endDistanceM: (activityDistanceM + lengthM) / 2 };
}

/** Returns the samples of `stretch`, with its two ends interpolated and clamped to the activity. */
export function cutStretch(
    samples: readonly TrackSample[],
    { startDistanceM, endDistanceM }: SegmentStretch,
): TrackSample[] {
    const start = interpolateSample(samples, "distanceM", startDistanceM);
    const end = interpolateSample(samples, "distanceM", endDistanceM);
    if (!start || !end) return [];
    return [start, ...samples.filter(({ t }) => t > start.t && t < end.t), end];
}

/** Returns why the result of `cutStretch` cannot be a segment, or null when it can. */
export function findStretchProblem(samples: readonly TrackSample[]): StretchProblem | null {
    const [startDistanceM = 0, endDistanceM = 0] = [samples[0]?.distanceM, samples.at(-1)?.distanceM];
    const lengthM = Math.round(endDistanceM - startDistanceM);
    if (lengthM < MIN_SEGMENT_LENGTH_M) return "tooShort";
    if (lengthM > MAX_SEGMENT_LENGTH_M) return "tooLong";

    const hasUnrecordedGap = samples.some((sample, index) => {
        const previous = samples[index - 1] ?? sample;
        return getDistanceM(previous, sample) - (sample.distanceM - previous.distanceM) > 2 * ROUTE_TOLERANCE_M;
    });
    if (hasUnrecordedGap) return "crossesPause";

    // The coverage rule would accept 9 laps as an effort on a segment of 10.
    const track = new TrackIndex([samples]);
    const isEndRepeated = [
        { startDistanceM, endDistanceM: startDistanceM + REPEATED_END_LENGTH_M },
        { startDistanceM: endDistanceM - REPEATED_END_LENGTH_M, endDistanceM },
    ].some((end) => findIndexedSegmentEfforts(cutStretch(samples, end), track).length > 1);
    return isEndRepeated ? "repeatsLap" : null;
}
