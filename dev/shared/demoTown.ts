import type { ActivityType, LatLng } from "@lapwing/core";

/** The demo town is a street grid around this position. The fake map continues the grid everywhere. */
export const TOWN_CENTER: LatLng = { lat: 51.34, lng: 12.372 };
export const BLOCK_SIZE_DEG = { lat: 0.002, lng: 0.003 };

/** Returns the position `column` blocks east and `row` blocks north of the center. */
export function getGridPosition(column: number, row: number): LatLng {
    return { lat: TOWN_CENTER.lat + row * BLOCK_SIZE_DEG.lat, lng: TOWN_CENTER.lng + column * BLOCK_SIZE_DEG.lng };
}

export function getTerrainAltitudeM({ lat, lng }: LatLng): number {
    return 130 + 22 * Math.sin(lat * 310) + 14 * Math.sin(lng * 230);
}

/** Builds a route from the center out of moves such as `N2 E1`, counted in blocks. */
function buildGridRoute(moves: string): LatLng[] {
    let [column, row] = [0, 0];
    const corners = moves.split(" ").map((move) => {
        const blockCount = Number(move.slice(1)) * (/^[SW]/.test(move) ? -1 : 1);
        if (/^[NS]/.test(move)) row += blockCount;
        else column += blockCount;
        return getGridPosition(column, row);
    });
    return [TOWN_CENTER, ...corners];
}

export const DEMO_ROUTES = {
    block: { title: "Around the block", type: "run", path: buildGridRoute("N2 E1 S2 W1") },
    park: { title: "Park loop", type: "run", path: buildGridRoute("N3 E2 N2 E3 S4 W2 S2 W3 N1") },
    oldTown: { title: "Old town", type: "run", path: buildGridRoute("N3 W3 N2 W4 S3 W1 S5 E3 S2 E4 N3 E1 N2") },
    ringRoad: { title: "Ring road", type: "ride", path: buildGridRoute("E8 N5 E4 N9 W7 N3 W12 S6 W5 S9 E4 S8 E8 N6") },
} satisfies Record<string, { title: string; type: ActivityType; path: LatLng[] }>;
