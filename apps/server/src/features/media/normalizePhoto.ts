import { MAX_PHOTO_SIZE_PX } from "@lapwing/core";
import sharp from "sharp";
import { HttpError } from "../../http/HttpError";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];
const MAX_MEGAPIXELS = 50;
const JPEG_QUALITY = 82;

function rejectUnreadablePhoto(reason: unknown): never {
    throw new HttpError(`photo is unreadable: ${String(reason)}`, {
        status: 415,
        code: "unreadable_photo",
        userMessage: "We couldn't read that photo. Choose a JPEG, PNG or WebP picture.",
    });
}

/** Returns an upright JPEG without metadata. The format comes from the content alone. @throws HttpError 413, 415. */
export async function normalizePhoto(content: Buffer): Promise<Buffer> {
    if (content.length === 0) rejectUnreadablePhoto("content is empty");
    // The pixel limit is checked below, from the header, so that it has its own message.
    const image = sharp(content, { autoOrient: true, failOn: "error", limitInputPixels: false });
    const { format, width, height } = await image.metadata().catch(rejectUnreadablePhoto);
    if (!ACCEPTED_FORMATS.includes(format)) rejectUnreadablePhoto(`format=${format} is not accepted`);
    if (width * height > MAX_MEGAPIXELS * 1e6) {
        throw new HttpError(`width=${width} by height=${height} exceeds maxMegapixels=${MAX_MEGAPIXELS}`, {
            status: 413,
            code: "too_many_pixels",
            userMessage: `That photo is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`,
        });
    }
    return image
        .resize(MAX_PHOTO_SIZE_PX, MAX_PHOTO_SIZE_PX, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer()
        .catch(rejectUnreadablePhoto);
}
