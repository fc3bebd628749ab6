import { offsetPosition, projectPosition, type LatLng } from "./geometry";

export type ViewportSize = { width: number; height: number };
export type Viewport = ViewportSize & { center: LatLng; metersPerPixel: number };

const MIN_SPAN_M = 150;

/** Returns the north-up viewport that shows all `positions` inside `paddingPx`, or null when there is none. */
export function fitViewport(positions: readonly LatLng[], size: ViewportSize, paddingPx: number): Viewport | null {
    const origin = positions[0];
    if (!origin) return null;
    let [west, east, south, north] = [0, 0, 0, 0];
    for (const position of positions) {
        const { x, y } = projectPosition(origin, position);
        west = Math.min(west, x);
        east = Math.max(east, x);
        south = Math.min(south, y);
        north = Math.max(north, y);
    }
    const getScale = (spanM: number, sizePx: number): number =>
        Math.max(spanM, MIN_SPAN_M) / Math.max(1, sizePx - 2 * paddingPx);
    return {
        ...size,
        center: offsetPosition(origin, { x: (west + east) / 2, y: (south + north) / 2 }),
        metersPerPixel: Math.max(getScale(east - west, size.width), getScale(north - south, size.height)),
    };
}

export function projectToPixel(viewport: Viewport, position: LatLng): { x: number; y: number } {
    const { x, y } = projectPosition(viewport.center, position);
    return {
        x: viewport.width / 2 + x / viewport.metersPerPixel,
        y: viewport.height / 2 - y / viewport.metersPerPixel,
    };
}

/** Returns the `d` attribute of an SVG path that draws `paths`. */
export function buildSvgPath(viewport: Viewport, paths: readonly (readonly LatLng[])[]): string {
    const formatVertex = (position: LatLng, index: number): string => {
        const { x, y } = projectToPixel(viewport, position);
        return `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`;
    };
    return paths.map((path) => path.map(formatVertex).join("")).join("");
}
