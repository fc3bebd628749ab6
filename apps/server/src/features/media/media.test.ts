import { randomUUID } from "node:crypto";
import { DAY_MS } from "@lapwing/core";
import { buildPhotoForm, renderLandscape, uploadLandscape } from "@lapwing/dev/server/testPhotos";
import { test } from "@lapwing/dev/test/backendTest";
import sharp from "sharp";
import { expect } from "vitest";

const createImage = (width: number, height: number, background = "red") =>
    sharp({ create: { width, height, channels: 4, background } });

test("a photo is rotated upright, resized and stripped of its metadata", async ({ ana, backend }) => {
    const original = await createImage(3200, 1600)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD0: { Model: "Secret phone" }, IFD3: { GPSLatitude: "51/1 20/1 24/1" } })
        .jpeg()
        .toBuffer();
    expect(original.includes("Secret phone")).toBe(true);

    const { photoKeys } = await ana.call("uploadPhotos", { body: buildPhotoForm(original) });
    const response = await fetch(`${backend.apiUrl}/media/${photoKeys[0]}`);
    const { format, width, height, exif, xmp, orientation } = await sharp(await response.arrayBuffer()).metadata();
    expect({ format, width, height, exif, xmp, orientation }).toEqual({ format: "jpeg", width: 800, height: 1600 });
});

test("transparent, CMYK, 16-bit and WebP pictures keep their colors and order", async ({ ana, backend }) => {
    const contents = await Promise.all([
        createImage(8, 8, "#0000").png().toBuffer(),
        createImage(8, 8).toColorspace("cmyk").jpeg({ progressive: true }).toBuffer(),
        createImage(8, 8, "lime").toColorspace("rgb16").png().toBuffer(),
        createImage(8, 8, "blue").webp().toBuffer(),
    ]);
    const { photoKeys } = await ana.call("uploadPhotos", { body: buildPhotoForm(...contents) });
    const colors = photoKeys.map(async (key) => {
        const { channels } = await sharp(`${backend.context.mediaDirectory.path}/${key}`).stats();
        return channels.map(({ mean }) => Math.round(mean / 255)).join("");
    });
    expect(await Promise.all(colors)).toEqual(["111", "100", "010", "001"]);
});

test("an upload is refused whole for its content, size, pixel count or number of files", async ({ ana, backend }) => {
    const jpeg = await renderLandscape();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    const cases: [unknown, string][] = [
        [buildPhotoForm(jpeg, Buffer.from("<html>")), "unreadable_photo"],
        [buildPhotoForm(svg), "unreadable_photo"],
        [buildPhotoForm(Buffer.alloc(0)), "unreadable_photo"],
        [buildPhotoForm(jpeg.subarray(0, jpeg.length / 2)), "unreadable_photo"],
        [buildPhotoForm(Buffer.concat([jpeg, Buffer.alloc(10e6)])), "too_large"],
        [buildPhotoForm(await createImage(7100, 7100).png({ compressionLevel: 1 }).toBuffer()), "too_many_pixels"],
        [buildPhotoForm(jpeg, jpeg, jpeg, jpeg, jpeg), "invalid_upload"],
        [buildPhotoForm(), "invalid_upload"],
        [{ photos: [] }, "invalid_upload"],
    ];
    for (const [body, expectedCode] of cases) {
        expect((await ana.send("uploadPhotos", { body })).body.error.code).toBe(expectedCode);
    }
    expect(await backend.database.selectFrom("photos").selectAll().execute()).toEqual([]);
});

test("a photo is removed when its usage ends, or after a day without one", async ({ ana, backend }) => {
    const [postKey, avatarKey, unusedKey] = [
        await uploadLandscape(ana),
        await uploadLandscape(ana),
        await uploadLandscape(ana),
    ];
    const getStatusesAfterCleanup = async () => {
        await backend.runPeriodicTasks();
        const keys = [postKey, avatarKey, unusedKey];
        return Promise.all(
            keys.map(async (key) => (await fetch(`${backend.apiUrl}/media/${key}`, { method: "HEAD" })).status),
        );
    };
    const { id } = await ana.call("createPost", { body: { id: randomUUID(), photoKeys: [postKey] } });
    await ana.call("setAvatar", { body: { photoKey: avatarKey } });
    expect(await ana.call("setAvatar", { body: { photoKey: avatarKey } })).toMatchObject({ avatarKey });
    expect(await getStatusesAfterCleanup()).toEqual([200, 200, 200]);

    backend.clock.advanceTime(DAY_MS);
    expect(await getStatusesAfterCleanup()).toEqual([200, 200, 404]);

    await ana.call("deletePost", { params: { id } });
    await ana.call("setAvatar", { body: { photoKey: null } });
    expect(await getStatusesAfterCleanup()).toEqual([404, 404, 404]);
});

test("another athlete's photo cannot be posted or used as an avatar", async ({ ana, ben }) => {
    const photoKey = await uploadLandscape(ana);
    expect((await ben.send("createPost", { body: { id: randomUUID(), photoKeys: [photoKey] } })).status).toBe(422);
    expect((await ben.send("setAvatar", { body: { photoKey } })).status).toBe(422);
    expect((await ben.call("listPosts", { query: {} })).items).toEqual([]);
    expect((await ben.call("getProfile", {})).avatarKey).toBeNull();
});
