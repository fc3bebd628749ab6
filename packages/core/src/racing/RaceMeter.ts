import { interpolatePosition } from "../geo/geometry";
import { SECOND_MS } from "../time/durations";
import { TrackAccumulator } from "../track/statistics/TrackAccumulator";
import type { ActivityType, Track, TrackPoint } from "../track/track";

/** Long enough to put the phone away. */
export const RACE_COUNTDOWN_MS = 10 * SECOND_MS;

export type RaceCourse = { type: ActivityType; distanceM: number; startTimeMs: number };

/** The distance covered by `timeMs`. At the course's distance, `timeMs` is the finish time. */
export type RaceProgress = { distanceM: number; timeMs: number };

/** Measures a growing track from the start signal to the finish. Both lie between fixes and are interpolated. */
export class RaceMeter {
    private readonly accumulator: TrackAccumulator;
    private progress: RaceProgress;
    private pointCount = 0;
    private lastPointBeforeStart: TrackPoint | undefined;

    constructor(private readonly course: RaceCourse) {
        this.accumulator = new TrackAccumulator({ type: course.type, pauses: [] });
        this.progress = { distanceM: 0, timeMs: course.startTimeMs };
    }

    /** Reads the points that were appended since the last call. */
    measureTrack({ points, pauses }: Pick<Track, "points" | "pauses">): RaceProgress {
        this.accumulator.setPauses(pauses);
        for (const point of points.slice(this.pointCount).sort((left, right) => left.t - right.t)) {
            if (point.t < this.course.startTimeMs) this.lastPointBeforeStart = point;
            else if (this.progress.distanceM < this.course.distanceM) this.addPoint(point);
        }
        this.pointCount = points.length;
        return this.progress;
    }

    private addPoint(point: TrackPoint): void {
        const { course, progress: previous, lastPointBeforeStart } = this;
        if (lastPointBeforeStart) {
            this.accumulator.addPoints([interpolatePoint(lastPointBeforeStart, point, course.startTimeMs)]);
            this.lastPointBeforeStart = undefined;
        }
        this.accumulator.addPoints([point]);

        const { distanceM, timeMs } = this.accumulator.getLiveStats();
        if (timeMs === null) return;
        if (distanceM < course.distanceM) {
            // The live distance drops by the jitter of a stop once that is recognized. Progress never goes back.
            this.progress = { distanceM: Math.max(distanceM, previous.distanceM), timeMs };
            return;
        }
        const fraction = (course.distanceM - previous.distanceM) / (distanceM - previous.distanceM);
        this.progress = {
            distanceM: course.distanceM,
            timeMs: Math.round(previous.timeMs + (timeMs - previous.timeMs) * fraction),
        };
    }
}

function interpolatePoint(before: TrackPoint, after: TrackPoint, timeMs: number): TrackPoint {
    return {
        ...after,
        ...interpolatePosition(before, after, (timeMs - before.t) / (after.t - before.t)),
        t: timeMs,
        accuracyM: Math.max(before.accuracyM ?? 0, after.accuracyM ?? 0),
    };
}
