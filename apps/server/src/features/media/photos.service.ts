import { randomUUID } from "node:crypto";
import { DAY_MS } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { HttpError } from "../../http/HttpError";

const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;

export function getPhotoDirectory(userId: string): string {
    return `photos/${userId}`;
}

/** Returns the photo's key. The row is written first, so that a crash leaves no file that the cleanup cannot find. */
export async function storePhoto(context: ServerContext, userId: string, jpeg: Buffer): Promise<string> {
    const key = `${getPhotoDirectory(userId)}/${randomUUID()}.jpg`;
    const expiresAt = new Date(context.clock.now() + UNUSED_PHOTO_LIFETIME_MS);
    await context.database.insertInto("photos").values({ key, userId, expiresAt }).execute();
    await context.mediaDirectory.writeFile(key, jpeg);
    return key;
}

/** The photo is removed as soon as this usage ends. @throws HttpError 422 unless it is an unused upload of `userId`. */
export async function attachPhoto(
    transaction: Database,
    userId: string,
    key: string,
    usage: { postId: string; sortIndex: number } | { isAvatar: true },
): Promise<void> {
    const { numUpdatedRows } = await transaction
        .updateTable("photos")
        .set({ ...usage, expiresAt: new Date(0) })
        .where((builder) => builder.and({ key, userId, isAvatar: false }))
        .where("postId", "is", null)
        .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) return;
    throw new HttpError(`photoKey is not an unused upload of userId=${userId}`, {
        status: 422,
        code: "photo_unavailable",
        userMessage: "A photo didn't reach us. Please try again.",
    });
}
