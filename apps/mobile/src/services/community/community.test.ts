import { randomUUID } from "node:crypto";
import { DAY_MS } from "@lapwing/core";
import { renderLandscape } from "@lapwing/dev/server/testPhotos";
import { test } from "@lapwing/dev/test/backendTest";
import { TestPhone } from "@lapwing/dev/test/TestPhone";
import { expect, vi } from "vitest";
import { CommunityService } from "./community.service";

test("a retry uploads a photo again once the server has dropped it", async ({ backend, ana }) => {
    const jpeg = new Blob([await renderLandscape()]);
    const appendPhoto = vi.fn(async (formData: FormData, fieldName: string) => formData.append(fieldName, jpeg));
    const photos = { appendPhoto, pickPhotos: vi.fn(), deleteCachedPhotos: vi.fn() };
    const phone = new TestPhone(backend, { adapters: { photos } });
    const service = new CommunityService(phone.base, phone.activities);
    await (await phone.start()).signIn();
    const draft = { id: randomUUID(), text: "", photos: [{ uri: "photo.jpg" }], activityId: null, win: null };

    await expect(service.publishPost({ ...draft, activityId: randomUUID() })).rejects.toThrow("not_found");
    backend.clock.advanceTime(DAY_MS);
    await backend.runPeriodicTasks();
    await expect(service.publishPost(draft)).rejects.toThrow("photo_unavailable");
    await service.publishPost(draft);
    expect(appendPhoto).toHaveBeenCalledTimes(2);
    expect((await ana.call("listPosts", { query: {} })).items).toMatchObject([{ photoKeys: { length: 1 } }]);
});
