import { expect, test } from "vitest";
import { createSeededRandom } from "../random/seededRandom";
import { compareScenes, isSceneRecognizable } from "./sceneMatching";

function buildImage(getLuminance: (x: number, y: number) => number, width = 144, height = 192) {
    const getRandom = createSeededRandom("noise");
    const data = new Uint8ClampedArray(4 * width * height).map(
        (_, index) =>
            getLuminance(((index >> 2) % width) / width, index / 4 / width / height) + 12 * (getRandom() - 0.5),
    );
    return { width, height, data };
}

const drawRings = (x: number, y: number) => (Math.sin(30 * Math.hypot(x - 0.3, y - 0.4)) > 0 ? 190 : 70);
const scene = buildImage(drawRings);

test.each([
    ["a covered lens", () => 6],
    ["light through a finger", (x: number) => 30 + 80 * x],
    ["a blank wall", (x: number, y: number) => 220 - 80 * Math.hypot(x - 0.5, y - 0.5)],
])("%s is featureless, and does not match itself", (_, getLuminance) => {
    const image = buildImage(getLuminance);
    expect(isSceneRecognizable(image)).toBe(false);
    expect(compareScenes(image, image)).toBe("featureless");
});

test("uneven light and another resolution still match", () => {
    expect(
        compareScenes(
            scene,
            buildImage((x, y) => drawRings(x, y) * (0.2 + x)),
        ),
    ).toBe("match");
    expect(compareScenes(scene, buildImage(drawRings, 45, 70))).toBe("match");
});

test("another scene with the same brightness does not match", () => {
    expect(
        compareScenes(
            scene,
            buildImage((x, y) => (Math.sin(25 * x) * Math.sin(18 * y) > 0 ? 190 : 70)),
        ),
    ).toBe("mismatch");
});
