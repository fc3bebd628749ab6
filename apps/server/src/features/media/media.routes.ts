import { promisify } from "node:util";
import { MAX_POST_PHOTO_COUNT, PHOTO_FIELD_NAME, type mediaContracts } from "@lapwing/core";
import multer, { MulterError } from "multer";
import type { ServerContext } from "../../context";
import { HttpError } from "../../http/HttpError";
import type { RouteHandlers } from "../../http/routeHandlers";
import { normalizePhoto } from "./normalizePhoto";
import { storePhoto } from "./photos.service";

const MAX_PHOTO_MEGABYTES = 10;

const readMultipartBody = promisify(
    multer({ limits: { fileSize: MAX_PHOTO_MEGABYTES * 1e6, files: MAX_POST_PHOTO_COUNT, fields: 0 } }).array(
        PHOTO_FIELD_NAME,
    ),
);

function rejectUpload(reason: unknown): never {
    throw new HttpError(
        `multipart body is refused: ${String(reason)}`,
        reason instanceof MulterError && reason.code === "LIMIT_FILE_SIZE"
            ? {
                  status: 413,
                  code: "too_large",
                  userMessage: `That photo is too large. The limit is ${MAX_PHOTO_MEGABYTES} MB.`,
              }
            : { status: 400, code: "invalid_upload", userMessage: `Choose 1 to ${MAX_POST_PHOTO_COUNT} photos.` },
    );
}

export function createMediaRoutes(context: ServerContext): RouteHandlers<typeof mediaContracts> {
    return {
        async uploadPhotos({ userId, request, response }) {
            await context.rateLimiter.enforceLimit("photoUploadsPerAthlete", userId);
            await readMultipartBody(request, response).catch(rejectUpload);
            const { files } = request;
            if (!Array.isArray(files) || files.length === 0) rejectUpload(`field=${PHOTO_FIELD_NAME} holds no file`);
            const jpegs = await Promise.all(files.map((file) => normalizePhoto(file.buffer)));
            return { photoKeys: await Promise.all(jpegs.map((jpeg) => storePhoto(context, userId, jpeg))) };
        },
    };
}
