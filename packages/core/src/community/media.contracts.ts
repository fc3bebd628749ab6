import { z } from "zod";
import { defineContracts } from "../api/contract";

export const MAX_POST_PHOTO_COUNT = 4;
/** The longer side of a stored photo. */
export const MAX_PHOTO_SIZE_PX = 1600;
export const PHOTO_FIELD_NAME = "photos";

export const photoKeySchema = z.string().regex(/^[\w/.-]{1,200}$/);

export const mediaContracts = defineContracts({
    uploadPhotos: {
        method: "post",
        path: "/media",
        summary: `Upload up to ${MAX_POST_PHOTO_COUNT} JPEG, PNG or WebP files in the multipart field "${PHOTO_FIELD_NAME}"`,
        response: z.object({ photoKeys: z.array(z.string()) }),
    },
});
