import type { TrackSample } from "./track";
import { interpolateSample } from "./trackLookup";

/** The pace of a shorter remainder is mostly noise. */
const MIN_SPLIT_LENGTH_M = 50;

export type Split = {
    lengthM: number;
    avgSpeedMps: number;
    /** The altitude at the end minus that at the start, or null for a track without altitude. */
    elevChangeM: number | null;
};

/** Divides a track into splits of `splitLengthM`, timed by moving time. The last can be shorter. */
export function computeSplits(samples: readonly TrackSample[], splitLengthM: number): Split[] {
    const distanceM = samples.at(-1)?.distanceM ?? 0;
    const altitudeSamples = samples.filter((sample) => sample.altM !== null);
    const splits: Split[] = [];
    for (let startM = 0; distanceM - startM >= MIN_SPLIT_LENGTH_M; startM += splitLengthM) {
        const lengthM = Math.min(splitLengthM, distanceM - startM);
        const getChange = (source: readonly TrackSample[], name: "movingSeconds" | "altM"): number =>
            (interpolateSample(source, "distanceM", startM + lengthM)?.[name] ?? 0) -
            (interpolateSample(source, "distanceM", startM)?.[name] ?? 0);
        splits.push({
            lengthM,
            avgSpeedMps: lengthM / getChange(samples, "movingSeconds"),
            elevChangeM: altitudeSamples.length > 0 ? getChange(altitudeSamples, "altM") : null,
        });
    }
    return splits;
}
