import { encodeSimplifiedPaths } from "../geo/path";
import { TrackAccumulator, type SampleListener } from "./statistics/TrackAccumulator";
import type { ActivityStats, Track, TrackSample } from "./track";

const THUMBNAIL_POINT_COUNT = 80;
/** These bound a thumbnail's size and its simplification time, which is quadratic on a zigzag. */
const MAX_THUMBNAIL_SPAN_COUNT = 40;
const MAX_THUMBNAIL_INPUT_COUNT = 2000;

export type TrackAnalysis = {
    stats: ActivityStats;
    /** The kept, moving fixes, split at each pause, long gap and jump. */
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
    return { stats, spans: spans.filter((span) => getSpanLengthM(span) > 0) };
}

function getSpanLengthM(span: TrackSample[]): number {
    return (span.at(-1)?.distanceM ?? 0) - (span[0]?.distanceM ?? 0);
}

export function encodeThumbnailPolylines({ spans }: TrackAnalysis): string[] {
    const longestSpans = [...spans]
        .sort((left, right) => getSpanLengthM(right) - getSpanLengthM(left))
        .slice(0, MAX_THUMBNAIL_SPAN_COUNT);
    const stride = Math.ceil(longestSpans.reduce((count, span) => count + span.length, 0) / MAX_THUMBNAIL_INPUT_COUNT);
    const paths = spans
        .filter((span) => longestSpans.includes(span))
        .map((span) => span.filter((_, index) => index % stride === 0 || index === span.length - 1));
    return encodeSimplifiedPaths(paths, THUMBNAIL_POINT_COUNT);
}

export function sumStat(
    activities: readonly { stats: ActivityStats }[],
    name: "distanceM" | "movingSeconds" | "elevGainM",
): number {
    return activities.reduce((sum, { stats }) => sum + stats[name], 0);
}
