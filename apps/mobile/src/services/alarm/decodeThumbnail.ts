import type { RgbaImage } from "@lapwing/core";
import { toByteArray } from "base64-js";
import { decode } from "jpeg-js";

export function decodeThumbnail(jpegBase64: string): RgbaImage {
    return decode(toByteArray(jpegBase64), { useTArray: true });
}
