import type { TrackSample } from "./track";

export type ElevationPoint = { distanceM: number; altM: number };

/** Averages the known altitudes in `binCount` bins of equal distance. A bin without one is left out. */
export function buildElevationProfile(samples: readonly TrackSample[], binCount: number): ElevationPoint[] {
    const binLengthM = (samples.at(-1)?.distanceM ?? 0) / (binCount - 1);
    const bins = new Map<number, { altitudeSumM: number; sampleCount: number }>();
    for (const { distanceM, altM } of samples) {
        if (altM === null) continue;
        const binIndex = Math.round(distanceM / binLengthM);
        const bin = bins.get(binIndex) ?? { altitudeSumM: 0, sampleCount: 0 };
        bin.altitudeSumM += altM;
        bin.sampleCount++;
        bins.set(binIndex, bin);
    }
    return Array.from(bins, ([binIndex, bin]) => ({
        distanceM: binIndex * binLengthM,
        altM: bin.altitudeSumM / bin.sampleCount,
    }));
}
