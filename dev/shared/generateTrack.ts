import { offsetPosition, resamplePath, SECOND_MS, type LatLng, type TrackPoint } from "@lapwing/core";
import { getTerrainAltitudeM, TOWN_CENTER } from "./demoTown";

export type TrackOptions = { path: readonly LatLng[]; speedMps: number; startTimeMs: number; intervalS?: number };

/** Returns the fixes of an athlete who follows `path` at a constant speed. */
export function generateTrack({ path, speedMps, startTimeMs, intervalS = 1 }: TrackOptions): TrackPoint[] {
    return resamplePath(path, speedMps * intervalS).map((position, index) => ({
        t: startTimeMs + index * intervalS * SECOND_MS,
        lat: position.lat,
        lng: position.lng,
        altM: getTerrainAltitudeM(position),
        accuracyM: 5,
        speedMps,
    }));
}

/** Returns a straight path due north. */
export function buildStraightPath(lengthM: number, start = TOWN_CENTER): LatLng[] {
    return [start, offsetPosition(start, { x: 0, y: lengthM })];
}
