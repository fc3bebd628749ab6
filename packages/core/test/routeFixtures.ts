import { offsetPosition, resamplePath, type LatLng, type TrackPoint } from "../src";

const DEFAULT_ORIGIN = { lat: 51.34, lng: 12.37 };

/** Parses corners such as `0,0 500,0`, in meters east and north of `origin`. */
export function parsePath(corners: string, origin = DEFAULT_ORIGIN): LatLng[] {
    return corners.split(" ").map((corner) => {
        const [x, y] = corner.split(",").map(Number);
        return offsetPosition(origin, { x, y });
    });
}

/** Returns a fix every `intervalS` along `path`, at 4 m/s from time 0. */
export function followPath(path: LatLng[], intervalS = 1): TrackPoint[] {
    return resamplePath(path, 4 * intervalS).map((position, index) => ({
        ...position,
        t: index * intervalS * 1000,
        altM: null,
        accuracyM: null,
        speedMps: null,
    }));
}
