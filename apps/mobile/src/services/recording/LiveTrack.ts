import { TrackAccumulator, type LatLng, type LiveStats, type TrackPoint } from "@lapwing/core";
import { LiveRoute } from "./LiveRoute";
import { isPaused, type RecordingHeader } from "./recordingHeader";

/** A rebuild waits until the track has grown by this factor since the last, which keeps its cost per fix constant. */
const REBUILD_GROWTH_FACTOR = 1.01;

type Analysis = { accumulator: TrackAccumulator; route: LiveRoute; initialPointCount: number };

/** The points, figures and line of a recording. A late fix rebuilds the figures, so they equal the saved ones. */
export class LiveTrack {
    private analysis: Analysis;
    private hasLatePoints = false;

    constructor(
        private header: RecordingHeader,
        /** In time order, without repeated times. */
        readonly points: TrackPoint[],
    ) {
        this.analysis = this.analyzePoints();
    }

    /** Returns false for a point whose time the track already has. */
    addPoint(point: TrackPoint): boolean {
        const { points } = this;
        const index = points.findLastIndex(({ t }) => t <= point.t) + 1;
        if (points[index - 1]?.t === point.t) return false;
        const isLate = index < points.length || point.t < (this.header.pauses.at(-1)?.endTimeMs ?? 0);
        points.splice(index, 0, point);
        if (isLate) this.hasLatePoints = true;
        else this.analysis.accumulator.addPoints([point]);
        return true;
    }

    setHeader(header: RecordingHeader): void {
        this.header = header;
        this.analysis.accumulator.setPauses(header.pauses);
        if (isPaused(header)) this.analysis.accumulator.endSpan();
    }

    getSnapshot(): { stats: LiveStats; paths: LatLng[][] } {
        const hasGrown = this.points.length >= REBUILD_GROWTH_FACTOR * this.analysis.initialPointCount;
        if (this.hasLatePoints && (hasGrown || isPaused(this.header))) {
            this.analysis = this.analyzePoints();
            this.hasLatePoints = false;
        }
        return { stats: this.analysis.accumulator.getLiveStats(), paths: this.analysis.route.getPaths() };
    }

    private analyzePoints(): Analysis {
        const route = new LiveRoute();
        const accumulator = new TrackAccumulator(this.header, (sample, isSpanStart) =>
            route.addPosition(sample, isSpanStart),
        );
        accumulator.addPoints(this.points);
        if (isPaused(this.header)) accumulator.endSpan();
        return { accumulator, route, initialPointCount: this.points.length };
    }
}
