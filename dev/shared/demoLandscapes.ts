import { createSeededRandom } from "@lapwing/core";

const WIDTH = 1200;
const HEIGHT = 900;
const HORIZON_Y = 590;

type Landscape = {
    /** From the top of the sky to the horizon. */
    sky: [string, string];
    sun: { x: number; y: number };
    /** From the farthest to the nearest. */
    ridges: [string, string, string];
    ground: string;
    foreground: "lake" | "road";
};

const LANDSCAPES = {
    "Sunrise lake": {
        sky: ["#7FA8D9", "#FFD3A1"],
        sun: { x: 470, y: 330 },
        ridges: ["#B59AB5", "#7C7BA3", "#44547E"],
        ground: "#1C2B45",
        foreground: "lake",
    },
    "Country road": {
        sky: ["#4BA3E3", "#DDF2FA"],
        sun: { x: 330, y: 220 },
        ridges: ["#A3C6D6", "#74AD94", "#4F9560"],
        ground: "#235C37",
        foreground: "road",
    },
    "Evening pass": {
        sky: ["#4A3170", "#FF9A62"],
        sun: { x: 520, y: 350 },
        ridges: ["#C4627A", "#8A4470", "#552F5E"],
        ground: "#261836",
        foreground: "road",
    },
    "Misty forest": {
        sky: ["#A9CFC9", "#F4F6E4"],
        sun: { x: 430, y: 250 },
        ridges: ["#B2CFC2", "#7CAC9C", "#467F70"],
        ground: "#173F38",
        foreground: "lake",
    },
    "Autumn lane": {
        sky: ["#8FB8CC", "#FCE9C2"],
        sun: { x: 850, y: 260 },
        ridges: ["#D9BC98", "#D0904F", "#A85A2C"],
        ground: "#57301C",
        foreground: "road",
    },
} satisfies Record<string, Landscape>;

export type LandscapeName = keyof typeof LANDSCAPES;
export const LANDSCAPE_NAMES = Object.keys(LANDSCAPES) as LandscapeName[];

function drawRidge(color: string, index: number, phase: number): string {
    const amplitude = 62 - 17 * index;
    const vertices = Array.from({ length: WIDTH / 10 + 1 }, (_, step) => {
        const waves = [1, 2.3, 5.1, 11.7].map((factor) => Math.sin((step / 13 + phase) * factor) / factor);
        return `${10 * step},${390 + 72 * index + amplitude * waves.reduce((sum, wave) => sum + wave)}`;
    });
    return `<polygon points="0,${HORIZON_Y} ${vertices.join(" ")} ${WIDTH},${HORIZON_Y}" fill="${color}"/>`;
}

function drawPine(x: number, y: number, scale: number): string {
    const outline = "M0-100L12-72H6L19-46H10L26-16H3V0H-3V-16H-26L-10-46H-19L-6-72H-12Z";
    return `<path d="${outline}" transform="translate(${x} ${y}) scale(${scale})"/>`;
}

/** Returns an SVG picture that stands in for an athlete's photo. */
export function drawLandscape(name: LandscapeName): string {
    const { sky, sun, ridges, ground, foreground } = LANDSCAPES[name];
    const getRandom = createSeededRandom(name);
    const backdrop = `<rect width="${WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>
        <circle cx="${sun.x}" cy="${sun.y}" r="280" fill="url(#sun)"/>
        ${ridges.map((color, index) => drawRidge(color, index, 20 * getRandom())).join("")}`;
    const foregrounds = {
        lake: `<g transform="translate(0 ${1.6 * HORIZON_Y}) scale(1 -0.6)">${backdrop}</g>
            <rect y="${HORIZON_Y}" width="${WIDTH}" height="${HEIGHT}" fill="${sky[0]}" opacity="0.4"/>
            <path d="M0 700Q260 720 470 900H0ZM1200 700Q940 720 730 900H1200Z" fill="${ground}"/>`,
        road: `<rect y="${HORIZON_Y - 1}" width="${WIDTH}" height="${HEIGHT - HORIZON_Y + 1}" fill="url(#field)"/>
            <path d="M640 590C470 660 700 720 330 900H830C900 700 530 665 656 590Z" fill="#4A4C57"/>
            <path d="M648 590C500 662 800 710 580 900" fill="none" stroke="${sky[1]}" stroke-width="4" stroke-dasharray="22 18"/>`,
    };
    const pines = Array.from({ length: 12 }, (_, index) => {
        const inset = 230 * getRandom();
        return drawPine(index % 2 ? inset : WIDTH - inset, 770 + inset / 3, 3.6 - inset / 110 - getRandom() / 2);
    });
    const drawGradient = (id: string, top: string, bottom: string): string =>
        `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="0.8" stop-color="${bottom}"/></linearGradient>`;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
        ${drawGradient("sky", ...sky)}${drawGradient("field", ridges[2], ground)}
        <radialGradient id="sun">
            <stop offset="0.18" stop-color="#FFFBEA"/>
            <stop offset="0.2" stop-color="#FFF1C4" stop-opacity="0.6"/>
            <stop offset="1" stop-color="#FFF1C4" stop-opacity="0"/>
        </radialGradient>
        ${backdrop}${foregrounds[foreground]}<g fill="${ground}">${pines.join("")}</g>
    </svg>`;
}
