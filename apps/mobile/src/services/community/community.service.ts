import type { NewPost } from "@lapwing/core";
import { createStore } from "zustand/vanilla";
import type { LocalPhoto } from "../../adapters/photo";
import type { ActivitiesService } from "../activities/activities.service";
import { getRefusal } from "../api/ApiError";
import type { BaseServices } from "../createBaseServices";
import { uploadPhoto } from "./uploadPhoto";

export type PostDraft = Omit<NewPost, "photoKeys"> & { photos: LocalPhoto[] };

/** Offline behaviour: publishing fails, and the composer keeps its draft for a retry. */
export class CommunityService {
    readonly store = createStore<{ lastPublishedPostId: string | null }>(() => ({ lastPublishedPostId: null }));
    private readonly uploadedKeys = new WeakMap<LocalPhoto, string>();

    constructor(
        private readonly base: BaseServices,
        private readonly activities: ActivitiesService,
    ) {
        base.stores.addEraseHandler(() => base.adapters.photos.deleteCachedPhotos());
    }

    /** Idempotent by `draft.id`. A retry uploads only the photos that the server does not have. */
    async publishPost({ photos, ...post }: PostDraft): Promise<void> {
        if (post.activityId) await this.activities.outbox.flushEntries();
        const photoKeys: string[] = [];
        for (const photo of photos) {
            const photoKey = this.uploadedKeys.get(photo) ?? (await uploadPhoto(this.base, photo));
            this.uploadedKeys.set(photo, photoKey);
            photoKeys.push(photoKey);
        }
        try {
            await this.base.api.call("createPost", { body: { ...post, photoKeys } });
            this.store.setState({ lastPublishedPostId: post.id });
        } catch (error) {
            if (getRefusal(error)?.code === "photo_unavailable")
                photos.forEach((photo) => this.uploadedKeys.delete(photo));
            throw error;
        }
    }
}
