import { buildSvgPath, fitViewport, offsetPosition, projectToPixel, type SosFix, type Units } from "@lapwing/core";

const MAP_SIZE = { width: 360, height: 240 };
const GRID_CELL_PX = 60;
const PADDING_PX = 40;
const METERS_PER_FOOT = 0.3048;

export function formatLength(lengthM: number, units: Units): string {
    const length = Math.max(1, Math.round(units === "mi" ? lengthM / METERS_PER_FOOT : lengthM));
    return `${length.toLocaleString("en", { maximumSignificantDigits: 2 })} ${units === "mi" ? "ft" : "m"}`;
}

/** Draws the trail to scale and north up. It has no base map, since tiles would come from a third party. */
export function renderTrailMap(trail: SosFix[], position: SosFix, units: Units): string {
    const { width, height } = MAP_SIZE;
    const accuracyM = position.accuracyM ?? 0;
    const accuracyCorners = [-accuracyM, accuracyM].map((offsetM) =>
        offsetPosition(position, { x: offsetM, y: offsetM }),
    );
    const viewport = fitViewport([position, ...accuracyCorners, ...trail], MAP_SIZE, PADDING_PX);
    if (!viewport) return "";

    const renderCircle = (className: string, center: SosFix, radiusPx: number): string => {
        const { x, y } = projectToPixel(viewport, center);
        return `<circle class="${className}" cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radiusPx.toFixed(1)}"/>`;
    };
    return `<svg class="map" viewBox="0 0 ${width} ${height}" role="img" aria-label="The trail and the latest position">
<pattern id="grid" x="16" y="-16" width="${GRID_CELL_PX}" height="${GRID_CELL_PX}" patternUnits="userSpaceOnUse">
<path class="grid" d="M0.5 ${GRID_CELL_PX}V0.5H${GRID_CELL_PX}"/>
</pattern>
<rect width="${width}" height="${height}" fill="url(#grid)"/>
${renderCircle("accuracy", position, accuracyM / viewport.metersPerPixel)}
<path class="trail" d="${buildSvgPath(viewport, [trail])}"/>
${renderCircle("start", trail[0] ?? position, 5)}
${renderCircle("position", position, 9)}
<path class="scale" d="M16 ${height - 21}v5h${GRID_CELL_PX}v-5M${width - 22} 44V30m-5 5l5-5l5 5"/>
<text x="${GRID_CELL_PX + 22}" y="${height - 14}">${formatLength(GRID_CELL_PX * viewport.metersPerPixel, units)}</text>
<text x="${width - 22}" y="24" text-anchor="middle">N</text>
</svg>`;
}
