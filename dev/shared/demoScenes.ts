import { createSeededRandom } from "@lapwing/core";
import { SCENE_THUMBNAIL_SIZE } from "@lapwing/mobile/src/adapters/alarm";

/** How the camera is held and how bright the room is. Shifts are fractions of the frame. */
export type CameraPose = { shiftX: number; shiftY: number; scale: number; rotationDeg: number; brightness: number };

export const NEUTRAL_POSE: CameraPose = { shiftX: 0, shiftY: 0, scale: 1, rotationDeg: 0, brightness: 1 };

const { width, height } = SCENE_THUMBNAIL_SIZE;

/** Draws a wall of shelves with books and pots. It extends beyond the frame, so that the camera can move. */
function drawShelves(seed: string): string {
    const getRandom = createSeededRandom(seed);
    const getBetween = (min: number, max: number): number => Math.round(min + (max - min) * getRandom());
    const shapes = [];
    for (let shelfY = getBetween(0, 50); shelfY < 1.5 * height; shelfY += getBetween(52, 80)) {
        const startX = getBetween(-40, 50);
        let x = startX + 6;
        for (const endX = startX + getBetween(90, 160); x < endX;) {
            const isPot = getRandom() < 0.25;
            const [itemWidth, itemHeight] = isPot
                ? [getBetween(16, 26), getBetween(14, 28)]
                : [getBetween(6, 13), getBetween(22, 44)];
            const color = `hsl(${getBetween(0, 360)}, 40%, ${getBetween(20, 60)}%)`;
            shapes.push(
                `<rect x="${x}" y="${shelfY - itemHeight}" width="${itemWidth}" height="${itemHeight}" rx="${isPot ? 8 : 1}" fill="${color}"/>`,
            );
            x += itemWidth + (getRandom() < 0.3 ? getBetween(6, 20) : 1);
        }
        shapes.push(`<rect x="${startX}" y="${shelfY}" width="${x - startX + 6}" height="5" fill="#7a5230"/>`);
    }
    return shapes.join("");
}

/** Returns what the fake camera sees. Each `seed` gives another scene. */
export function buildSceneSvg(seed: string, { shiftX, shiftY, scale, rotationDeg, brightness }: CameraPose): string {
    const transform = `translate(${width * (0.5 + shiftX)} ${height * (0.5 + shiftY)}) rotate(${rotationDeg}) scale(${scale}) translate(${-width / 2} ${-height / 2})`;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
        <rect width="100%" height="100%" fill="#e9e1d3"/>
        <g transform="${transform}">${drawShelves(seed)}</g>
        <rect width="100%" height="100%" opacity="${1 - brightness}"/>
    </svg>`;
}
