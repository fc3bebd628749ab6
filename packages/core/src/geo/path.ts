import polylineCodec from "@mapbox/polyline";
import simplify from "simplify-js";
import { getDistanceM, interpolatePosition, projectPosition, type LatLng } from "./geometry";

export function getPathLengthM(path: readonly LatLng[]): number {
    return path.reduce((lengthM, position, index) => lengthM + getDistanceM(path[index - 1] ?? position, position), 0);
}

/** Returns the positions at every `spacingM` along `path`, and its last position. */
export function resamplePath(path: readonly LatLng[], spacingM: number): LatLng[] {
    const positions: LatLng[] = [];
    let offsetM = 0;
    path.forEach((from, index) => {
        const to = path[index + 1];
        if (!to) {
            positions.push({ lat: from.lat, lng: from.lng });
            return;
        }
        const edgeLengthM = getDistanceM(from, to);
        for (; offsetM < edgeLengthM; offsetM += spacingM) {
            positions.push(interpolatePosition(from, to, offsetM / edgeLengthM));
        }
        offsetM -= edgeLengthM;
    });
    return positions;
}

/** Returns at most `maxPointCount` of the positions (at least the two ends), doubling the tolerance from 1 m. */
export function simplifyPath<Position extends LatLng>(path: readonly Position[], maxPointCount: number): Position[] {
    const origin = path[0];
    if (!origin) return [];
    let vertices = path.map((position) => {
        const { x, y } = projectPosition(origin, position);
        return { x, y, position };
    });
    let toleranceM = 1;
    do {
        // simplify-js returns a subset of the objects that it is given.
        vertices = simplify(vertices, toleranceM) as typeof vertices;
        toleranceM *= 2;
    } while (vertices.length > Math.max(2, maxPointCount));
    return vertices.map((vertex) => vertex.position);
}

export function encodePolyline(path: readonly LatLng[]): string {
    return polylineCodec.encode(path.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string): LatLng[] {
    return polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** Encodes each path as a polyline, sharing `maxPointCount` among them by their sizes. */
export function encodeSimplifiedPaths(paths: readonly (readonly LatLng[])[], maxPointCount: number): string[] {
    const pointCount = paths.reduce((count, path) => count + path.length, 0);
    return paths.map((path) => encodePolyline(simplifyPath(path, (maxPointCount * path.length) / pointCount)));
}
