import { blur2, cross, deviation, range } from "d3-array";

const GRID_SIZE = 48;
/** The detail that identifies a scene lies between these blur radii: finer is noise, and coarser is lighting. */
const FINE_BLUR_RADIUS = 0.5;
const COARSE_BLUR_RADIUS = 2;
/** Added before the logarithm, so that sensor noise in a dark image does not count as detail. */
const LUMINANCE_OFFSET = 16;
/** Contrast saturates at about this ratio, so that a lamp or a window does not outweigh the rest of the scene. */
const CONTRAST_LIMIT = 0.1;
const MIN_DETAIL_DEVIATION = 0.14;
const MIN_MATCH_CORRELATION = 0.6;

const MAX_SHIFT = 8;
const SHIFTS = range(-MAX_SHIFT, MAX_SHIFT + 1);
const SCALES = [0.89, 1, 1.12];
const ROTATIONS_RAD = [-0.1, 0, 0.1];
const SAMPLE_COORDINATES = range(4, GRID_SIZE - 3, 2);

export type RgbaImage = { width: number; height: number; data: ArrayLike<number> };

/** `featureless` stands for a covered lens, a dark room or a blank wall. */
export type SceneComparison = "match" | "mismatch" | "featureless";

/** Returns the local contrast of `image` on a square grid. Exposure and smooth shading cancel out. */
function extractDetail({ width, height, data }: RgbaImage): number[] {
    const getPixelIndices = (cellIndex: number, length: number): number[] =>
        range(Math.floor((cellIndex * length) / GRID_SIZE), ((cellIndex + 1) * length) / GRID_SIZE);
    const getLuminance = (y: number, x: number): number => {
        const offset = 4 * (y * width + x);
        return 0.3 * (data[offset] ?? 0) + 0.59 * (data[offset + 1] ?? 0) + 0.11 * (data[offset + 2] ?? 0);
    };
    const fine = cross(range(GRID_SIZE), range(GRID_SIZE), (row, column) => {
        const values = cross(getPixelIndices(row, height), getPixelIndices(column, width), getLuminance);
        return Math.log(values.reduce((sum, value) => sum + value) / values.length + LUMINANCE_OFFSET);
    });
    const coarse = [...fine];
    blur2({ data: fine, width: GRID_SIZE }, FINE_BLUR_RADIUS);
    blur2({ data: coarse, width: GRID_SIZE }, COARSE_BLUR_RADIUS);
    return fine.map((value, index) => Math.tanh((value - (coarse[index] ?? 0)) / CONTRAST_LIMIT));
}

function hasEnoughDetail(detail: number[]): boolean {
    return (deviation(detail) ?? 0) >= MIN_DETAIL_DEVIATION;
}

type Sample = { value: number; x: number; y: number };

/** Samples `detail`, and moves each sample by `scale` and `rotationRad` around the center. */
function transformSamples(detail: number[], scale: number, rotationRad: number): Sample[] {
    const center = GRID_SIZE / 2;
    const [cosine, sine] = [scale * Math.cos(rotationRad), scale * Math.sin(rotationRad)];
    return cross(SAMPLE_COORDINATES, SAMPLE_COORDINATES, (x, y) => ({
        value: detail[y * GRID_SIZE + x] ?? 0,
        x: Math.round(center + cosine * (x - center) - sine * (y - center)),
        y: Math.round(center + sine * (x - center) + cosine * (y - center)),
    }));
}

/** Returns the normalized correlation over the area in which the shifted samples overlap `detail`. */
function correlateSamples(samples: Sample[], detail: number[], shiftX: number, shiftY: number): number {
    let [productSum, sampleEnergy, detailEnergy] = [0, 0, 0];
    for (const sample of samples) {
        const x = sample.x + shiftX;
        const y = sample.y + shiftY;
        if (x < 0 || y < 0 || x >= GRID_SIZE || y >= GRID_SIZE) continue;
        const value = detail[y * GRID_SIZE + x] ?? 0;
        productSum += sample.value * value;
        sampleEnergy += sample.value * sample.value;
        detailEnergy += value * value;
    }
    // The lower bound keeps two blank areas from correlating.
    const minEnergy = samples.length * MIN_DETAIL_DEVIATION ** 2;
    return productSum / Math.sqrt(Math.max(sampleEnergy, minEnergy) * Math.max(detailEnergy, minEnergy));
}

export function isSceneRecognizable(image: RgbaImage): boolean {
    return hasEnoughDetail(extractDetail(image));
}

/** Compares two thumbnails, searching over small shifts, zooms and tilts of the camera. */
export function compareScenes(scene: RgbaImage, photo: RgbaImage): SceneComparison {
    const photoDetail = extractDetail(photo);
    if (!hasEnoughDetail(photoDetail)) return "featureless";
    const sceneDetail = extractDetail(scene);
    const isMatch = cross(SCALES, ROTATIONS_RAD).some(([scale, rotationRad]) => {
        const samples = transformSamples(sceneDetail, scale, rotationRad);
        return cross(SHIFTS, SHIFTS).some(
            ([shiftX, shiftY]) => correlateSamples(samples, photoDetail, shiftX, shiftY) >= MIN_MATCH_CORRELATION,
        );
    });
    return isMatch ? "match" : "mismatch";
}
