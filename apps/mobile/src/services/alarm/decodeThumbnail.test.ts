import { compareScenes, createSeededRandom } from "@lapwing/core";
import { renderSceneThumbnail } from "@lapwing/dev/test/renderSceneThumbnail";
import { expect, test } from "vitest";
import { decodeThumbnail } from "./decodeThumbnail";

const SCENE_COUNT = 100;

test("decoded thumbnails match across changes of pose and light, and not across scenes", async () => {
    const getRandom = createSeededRandom("poses");
    const getBetween = (min: number, max: number) => min + (max - min) * getRandom();
    const matchCounts = { sameScene: 0, otherScene: 0 };
    for (let index = 0; index < SCENE_COUNT; index++) {
        const scene = decodeThumbnail(await renderSceneThumbnail(`scene ${index}`));
        const pose = {
            shiftX: getBetween(-0.15, 0.15),
            shiftY: getBetween(-0.15, 0.15),
            scale: getBetween(0.85, 1.15),
            rotationDeg: getBetween(-8, 8),
            brightness: getBetween(0.3, 1),
        };
        const isMatch = async (seed: string) =>
            compareScenes(scene, decodeThumbnail(await renderSceneThumbnail(seed, pose))) === "match";
        if (await isMatch(`scene ${index}`)) matchCounts.sameScene++;
        if (await isMatch(`other scene ${index}`)) matchCounts.otherScene++;
    }
    expect(matchCounts).toEqual({ sameScene: SCENE_COUNT, otherScene: 0 });
});
