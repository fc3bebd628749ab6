export type LatLng = { lat: number; lng: number };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Wraps an angle or a longitude into [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
    return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Returns the haversine distance. */
export function getDistanceM(from: LatLng, to: LatLng): number {
    const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
    const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
    const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
    const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Meters east (`x`) and north (`y`) of an origin. */
export type PlanarOffset = { x: number; y: number };

/** Projects `position` onto the equirectangular plane at `origin`. Continuous across longitude 180. */
export function projectPosition(origin: LatLng, position: LatLng): PlanarOffset {
    return {
        x: wrapDegrees(position.lng - origin.lng) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
        y: (position.lat - origin.lat) * METERS_PER_DEGREE,
    };
}

/** The inverse of `projectPosition`. */
export function offsetPosition(origin: LatLng, { x, y }: PlanarOffset): LatLng {
    return {
        lat: origin.lat + y / METERS_PER_DEGREE,
        lng: wrapDegrees(origin.lng + x / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE))),
    };
}

/** Returns the heading between two nearby positions, clockwise from north, in [-180, 180]. */
export function getHeadingDeg(from: LatLng, to: LatLng): number {
    const { x, y } = projectPosition(from, to);
    return Math.atan2(x, y) / RADIANS_PER_DEGREE;
}

export function interpolatePosition(from: LatLng, to: LatLng, fraction: number): LatLng {
    return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lng: wrapDegrees(from.lng + wrapDegrees(to.lng - from.lng) * fraction),
    };
}
