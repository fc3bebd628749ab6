import { encodeSimplifiedPaths } from "../geo/path";
import { TrackAccumulator, type SampleListener } from "./statistics/TrackAccumulator";
import type { ActivityStats, Track, TrackSample } from "./track";

const THUMBNAIL_POINT_COUNT = 80;

export type TrackAnalysis = {
    stats: ActivityStats;
    /** The kept, moving fixes, split at each pause and long gap. */
    spans: TrackSample[][];
};

export function computeActivityStats(track: Track, onSample?: SampleListener): ActivityStats {
    const accumulator = new TrackAccumulator(track, onSample);
    accumulator.addPoints(track.points);
    accumulator.endSpan();
    return accumulator.getStats();
}

export function analyzeTrack(track: Track): TrackAnalysis {
    const spans: TrackSample[][] = [];
    const stats = computeActivityStats(track, (sample, isSpanStart) => {
        if (isSpanStart) spans.push([]);
        spans.at(-1)?.push(sample);
    });
    return { stats, spans: spans.filter((span) => span.length > 1) };
}

export function encodeThumbnailPolylines({ spans }: TrackAnalysis): string[] {
    return encodeSimplifiedPaths(spans, THUMBNAIL_POINT_COUNT);
}

export function sumStat(
    activities: readonly { stats: ActivityStats }[],
    name: "distanceM" | "movingSeconds" | "elevGainM",
): number {
    return activities.reduce((sum, { stats }) => sum + stats[name], 0);
}
