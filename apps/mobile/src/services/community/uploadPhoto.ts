import { MINUTE_MS, PHOTO_FIELD_NAME } from "@lapwing/core";
import type { LocalPhoto } from "../../adapters/photo";
import type { BaseServices } from "../createBaseServices";

const UPLOAD_TIMEOUT_MS = MINUTE_MS;

/** Returns the photo's key. */
export async function uploadPhoto({ adapters, api }: BaseServices, photo: LocalPhoto): Promise<string> {
    const formData = new FormData();
    await adapters.photos.appendPhoto(formData, PHOTO_FIELD_NAME, photo);
    const [photoKey] = (await api.call("uploadPhotos", {}, { formData, timeoutMs: UPLOAD_TIMEOUT_MS })).photoKeys;
    if (!photoKey) throw new Error("uploadPhotos returned empty photoKeys");
    return photoKey;
}
