/** A JPEG file in the phone's cache. */
export type LocalPhoto = { uri: string };

export type PhotoAdapters = {
    photos: {
        /** Opens the system's picker. Returns copies whose longer side is at most `maxSizePx`, or none when canceled. */
        pickPhotos(options: { maxCount: number; maxSizePx: number }): Promise<LocalPhoto[]>;
        appendPhoto(formData: FormData, fieldName: string, photo: LocalPhoto): Promise<void>;
        /** Deletes the files that `pickPhotos` has created. */
        deleteCachedPhotos(): Promise<void>;
    };
};
