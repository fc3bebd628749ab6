import polylineCodec from "@mapbox/polyline";
import { offsetPosition, projectPosition, type LatLng, type PlanarOffset } from "../geo/geometry";
import { BORDER_PRECISION, type BorderBounds, type BorderPolygon } from "./borderFormat";
import borders from "./borders.generated.json" with { type: "json" };

/** Simplification leaves slivers between neighbors, and some buffer zones belong to no country. */
const MAX_GAP_M = 10_000;

let parsedPolygons: BorderPolygon[] | undefined;

/** The file holds one string, so importing it builds no objects. Smaller countries come first. */
function getPolygons(): BorderPolygon[] {
    return (parsedPolygons ??= JSON.parse(borders.polygonsJson) as BorderPolygon[]);
}

function hasOverlap(left: BorderBounds, right: BorderBounds): boolean {
    return left[0] <= right[2] && left[2] >= right[0] && left[1] <= right[3] && left[3] >= right[1];
}

/** Visits at least every edge that touches `area`. */
function visitEdges({ chunks }: BorderPolygon, area: BorderBounds, visit: (from: LatLng, to: LatLng) => void): void {
    for (const chunk of chunks) {
        if (!hasOverlap(chunk[0], area)) continue;
        let previous: LatLng | undefined;
        for (const pair of polylineCodec.decode(chunk[1], BORDER_PRECISION)) {
            const vertex = { lat: pair[0], lng: pair[1] };
            if (previous) visit(previous, vertex);
            previous = vertex;
        }
    }
}

/** Applies the even-odd rule to a ray that runs east. */
function containsPosition(polygon: BorderPolygon, { lat, lng }: LatLng): boolean {
    let isInside = false;
    visitEdges(polygon, [lat, lng, lat, 180], (from, to) => {
        if (from.lat > lat === to.lat > lat) return;
        if (lng < from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng)) isInside = !isInside;
    });
    return isInside;
}

/** Returns the distance from the origin to an edge. */
function getEdgeDistanceM(from: PlanarOffset, to: PlanarOffset): number {
    const deltaX = to.x - from.x;
    const deltaY = to.y - from.y;
    const projection = -(from.x * deltaX + from.y * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    return Math.hypot(from.x + fraction * deltaX, from.y + fraction * deltaY);
}

/** Returns the countries that have a border within `radiusM`, nearest first. */
export function findBorderingCountryCodes(position: LatLng, radiusM: number): string[] {
    const { lat, lng } = position;
    const corner = offsetPosition({ lat, lng: 0 }, { x: radiusM, y: radiusM });
    const area: BorderBounds = [2 * lat - corner.lat, lng - corner.lng, corner.lat, lng + corner.lng];
    const matches = getPolygons()
        .filter((polygon) => hasOverlap(polygon.bounds, area))
        .map((polygon) => {
            let distanceM = Infinity;
            visitEdges(polygon, area, (from, to) => {
                if (Math.max(from.lng, to.lng) < area[1] || Math.min(from.lng, to.lng) > area[3]) return;
                const edgeDistanceM = getEdgeDistanceM(projectPosition(position, from), projectPosition(position, to));
                distanceM = Math.min(distanceM, edgeDistanceM);
            });
            return { code: polygon.code, distanceM };
        })
        .filter(({ distanceM }) => distanceM <= radiusM)
        .sort((left, right) => left.distanceM - right.distanceM);
    return [...new Set(matches.map(({ code }) => code))];
}

/** Returns the ISO 3166-1 code of the country or territory, coastal waters included, or null on the open sea. */
export function findCountryCode(position: LatLng): string | null {
    const area: BorderBounds = [position.lat, position.lng, position.lat, position.lng];
    const match = getPolygons().find(
        (polygon) => hasOverlap(polygon.bounds, area) && containsPosition(polygon, position),
    );
    return match?.code ?? findBorderingCountryCodes(position, MAX_GAP_M)[0] ?? null;
}
