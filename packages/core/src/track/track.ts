import type { LatLng } from "../geo/geometry";
import { MINUTE_MS } from "../time/durations";

export const ACTIVITY_TYPES = ["run", "ride"] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

/** Movement faster than this between two fixes is a positioning fault. */
export const MAX_SPEED_MPS: Record<ActivityType, number> = { run: 25, ride: 30 };
export const MAX_ACCURACY_M = 30;
/** Up to this time without a fix counts as a straight line. A longer gap counts as a pause. */
export const MAX_FIX_GAP_MS = 10 * MINUTE_MS;
export const MAX_POINT_COUNT = 200_000;
export const MIN_ACTIVITY_DISTANCE_M = 50;

/** One raw fix. An unknown value is null. */
export type TrackPoint = LatLng & {
    /** Epoch milliseconds. */
    t: number;
    altM: number | null;
    accuracyM: number | null;
    speedMps: number | null;
    /** The reading of a cumulative step counter. */
    steps?: number | null;
};

/** Covers `startTimeMs < t < endTimeMs`. */
export type Pause = { startTimeMs: number; endTimeMs: number };

/** Everything that the statistics of an activity are computed from. */
export type Track = {
    type: ActivityType;
    points: TrackPoint[];
    pauses: Pause[];
    /** Defaults to true. */
    isAutoPauseEnabled?: boolean;
};

/** A kept fix with the running totals at it. */
export type TrackSample = TrackPoint & { distanceM: number; movingSeconds: number };

export type SharpTurn = LatLng & { angleDeg: number };

export type ActivityStats = {
    distanceM: number;
    movingSeconds: number;
    elevGainM: number;
    maxSpeedMps: number;
    avgSpeedMps: number;
    cadenceSpm: number | null;
    sharpTurns: SharpTurn[];
};
