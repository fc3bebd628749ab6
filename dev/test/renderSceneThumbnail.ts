import sharp from "sharp";
import { buildSceneSvg, NEUTRAL_POSE, type CameraPose } from "../shared/demoScenes";

/** Returns what the camera adapter would: a JPEG in base64. */
export async function renderSceneThumbnail(seed: string, pose?: Partial<CameraPose>) {
    const svg = buildSceneSvg(seed, { ...NEUTRAL_POSE, ...pose });
    return (await sharp(Buffer.from(svg)).jpeg().toBuffer()).toString("base64");
}
