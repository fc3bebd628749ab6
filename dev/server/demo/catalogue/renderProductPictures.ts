import sharp from "sharp";
import { drawDisc, drawPatch, transformParts } from "./drawing";

const PICTURE_SIZE_PX = 900;

const DEFINITIONS = `<defs>
    <linearGradient id="shade" x2="1" y2=".35">
        <stop stop-color="#fff" stop-opacity=".2"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/>
        <stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".16"/>
    </linearGradient>
    <radialGradient id="shadow"><stop stop-opacity=".22"/><stop offset="1" stop-opacity="0"/></radialGradient>
</defs>`;
const CANVAS_PATH = "M0 0H400V400H0Z";

/** Renders a drawing as JPEGs: in a studio, close up, and outdoors. `hue` tints the backgrounds. */
export function renderProductPictures(drawing: string[], hue: number): Promise<Buffer[]> {
    const getTint = (lightness: number): string => `hsl(${hue}, 52%, ${lightness}%)`;
    const placeDrawing = (transform: string): string =>
        transformParts(`translate(200 200) ${transform} translate(-200 -200)`, ...drawing);
    const scenes = [
        [
            drawPatch(CANVAS_PATH, getTint(86)),
            drawDisc(200, 196, 164, getTint(91)),
            `<ellipse cx="200" cy="358" rx="130" ry="13" fill="url(#shadow)"/>`,
            placeDrawing("scale(.96)"),
        ],
        [drawPatch(CANVAS_PATH, getTint(78)), placeDrawing("rotate(-12) scale(1.9) translate(-22 14)")],
        [
            drawPatch(CANVAS_PATH, getTint(82)),
            drawDisc(326, 78, 38, "#fff8e1"),
            drawPatch("M0 230L70 150L130 214L214 128L310 226L360 184L400 220V400H0Z", getTint(72)),
            drawPatch("M0 290Q90 236 200 284T400 268V400H0Z", getTint(62)),
            drawPatch("M0 352Q130 312 250 350T400 340V400H0Z", getTint(44)),
            placeDrawing("rotate(9) scale(.8)"),
        ],
    ];
    const size = `width="${PICTURE_SIZE_PX}" height="${PICTURE_SIZE_PX}"`;
    return Promise.all(
        scenes.map((parts) => {
            const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 400 400">${DEFINITIONS}${parts.join("")}</svg>`;
            return sharp(Buffer.from(svg)).jpeg({ quality: 88, chromaSubsampling: "4:4:4" }).toBuffer();
        }),
    );
}
