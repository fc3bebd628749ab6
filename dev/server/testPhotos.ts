import { PHOTO_FIELD_NAME, type RouteInput } from "@lapwing/core";
import sharp from "sharp";
import { drawLandscape, type LandscapeName } from "../shared/demoLandscapes";
import type { TestClient } from "./testClient";

export function renderLandscape(name: LandscapeName = "Sunrise lake"): Promise<Buffer> {
    return sharp(Buffer.from(drawLandscape(name)))
        .jpeg({ quality: 92 })
        .toBuffer();
}

/** Declares each of `contents` as a JPEG, whatever it holds. */
export function buildPhotoForm(...contents: Buffer[]): FormData {
    const formData = new FormData();
    for (const content of contents) {
        formData.append(PHOTO_FIELD_NAME, new Blob([new Uint8Array(content)], { type: "image/jpeg" }), "photo.jpg");
    }
    return formData;
}

/** Returns the photo's key. */
export async function uploadLandscape(athlete: TestClient, name?: LandscapeName): Promise<string> {
    const input: RouteInput<"uploadPhotos"> = { body: buildPhotoForm(await renderLandscape(name)) };
    return (await athlete.call("uploadPhotos", input)).photoKeys.join();
}
