import { projectPosition, type LatLng, type PlanarOffset } from "../geo/geometry";
import { hashToFraction } from "../random/seededRandom";
import type { SharpTurn } from "../track/track";

export const MIN_HIDDEN_RADIUS_M = 200;
const MAX_CENTER_OFFSET_M = 150;
const MAX_EXTRA_RADIUS_M = 50;
const AREA_SIZE_DEG = 0.005;

type Route = { paths: LatLng[][]; sharpTurns: SharpTurn[] };
type PrivacyCircle = { hiddenPosition: LatLng; centerOffset: PlanarOffset; radiusM: number };

/**
 * Removes what lies in a circle around the start and in one around the end, wherever the route enters them.
 * An edge that touches a circle is removed whole, because its remainder would point at a hidden position.
 * So pass every fix, and simplify the result.
 */
export function hideRouteEnds({ paths, sharpTurns }: Route, privacySeed: string): Route {
    const positions = paths.flat();
    const circles = [positions[0], positions.at(-1)].flatMap((end) => (end ? getPrivacyCircle(end, privacySeed) : []));
    const isEdgeVisible = (from: LatLng, to: LatLng): boolean =>
        circles.length > 0 && circles.every((circle) => getDistanceToCenterM(circle, from, to) > circle.radiusM);

    const visiblePaths: LatLng[][] = [];
    for (const path of paths) {
        path.forEach((position, index) => {
            const previous = path[index - 1];
            if (!previous || !isEdgeVisible(previous, position)) visiblePaths.push([]);
            visiblePaths.at(-1)?.push({ lat: position.lat, lng: position.lng });
        });
    }
    return {
        paths: visiblePaths.filter((path) => path.length > 1),
        sharpTurns: sharpTurns.filter((turn) => isEdgeVisible(turn, turn)),
    };
}

/** The offset and radius are fixed per athlete and area, because values drawn per activity would average out. */
function getPrivacyCircle(hiddenPosition: LatLng, privacySeed: string): PrivacyCircle {
    const deriveFraction = (name: string): number => hashToFraction(`${privacySeed}:${name}`);
    // The grid's shift is secret too: a doorstep that alternates between two circles lies on a line of the grid.
    const areaKey = (["lat", "lng"] as const)
        .map((axis) => Math.floor(hiddenPosition[axis] / AREA_SIZE_DEG + deriveFraction(axis)))
        .join();
    // The square root makes the offset uniform over its disc, and the radius does not depend on it.
    const offsetM = MAX_CENTER_OFFSET_M * Math.sqrt(deriveFraction(`${areaKey}:offset`));
    const angleRad = 2 * Math.PI * deriveFraction(`${areaKey}:angle`);
    return {
        hiddenPosition,
        centerOffset: { x: offsetM * Math.cos(angleRad), y: offsetM * Math.sin(angleRad) },
        radiusM: MIN_HIDDEN_RADIUS_M + MAX_CENTER_OFFSET_M + MAX_EXTRA_RADIUS_M * deriveFraction(`${areaKey}:radius`),
    };
}

/** Returns the closest approach of an edge to the circle's center. */
function getDistanceToCenterM({ hiddenPosition, centerOffset }: PrivacyCircle, from: LatLng, to: LatLng): number {
    const start = projectPosition(hiddenPosition, from);
    const end = projectPosition(hiddenPosition, to);
    const edge = { x: end.x - start.x, y: end.y - start.y };
    const center = { x: centerOffset.x - start.x, y: centerOffset.y - start.y };
    const projection = (center.x * edge.x + center.y * edge.y) / (edge.x ** 2 + edge.y ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    return Math.hypot(center.x - fraction * edge.x, center.y - fraction * edge.y);
}
