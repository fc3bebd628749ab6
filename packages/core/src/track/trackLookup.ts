import { interpolatePosition } from "../geo/geometry";
import type { TrackSample } from "./track";

type SampleAxis = "t" | "distanceM" | "movingSeconds";

/** Interpolates the sample at which `axis` reaches `value`, clamped to the ends. Null when `samples` is empty. */
export function interpolateSample(
    samples: readonly TrackSample[],
    axis: SampleAxis,
    value: number,
): TrackSample | null {
    let lowIndex = 0;
    let highIndex = samples.length - 1;
    while (lowIndex < highIndex) {
        const middleIndex = (lowIndex + highIndex) >> 1;
        if ((samples[middleIndex]?.[axis] ?? Infinity) < value) lowIndex = middleIndex + 1;
        else highIndex = middleIndex;
    }
    const before = samples[lowIndex - 1];
    const after = samples[lowIndex];
    if (!before || !after || after[axis] <= value) return after ?? null;

    const fraction = (value - before[axis]) / (after[axis] - before[axis]);
    const interpolateAxis = (name: SampleAxis): number => before[name] + (after[name] - before[name]) * fraction;
    return {
        ...after,
        ...interpolatePosition(before, after, fraction),
        t: interpolateAxis("t"),
        distanceM: interpolateAxis("distanceM"),
        movingSeconds: interpolateAxis("movingSeconds"),
    };
}
