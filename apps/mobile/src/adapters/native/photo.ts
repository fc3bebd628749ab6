import { Directory, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { LocalPhoto, PhotoAdapters } from "../photo";

const JPEG_QUALITY = 0.85;
/** Where the two libraries write, on iOS and Android alike. */
const CACHE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

/** The server cannot decode HEIC, which iPhones save by default. */
async function convertToJpeg(uri: string, maxSizePx: number): Promise<LocalPhoto> {
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxSizePx, maxHeight: maxSizePx });
    const image = await context.renderAsync().finally(() => context.release());
    const file = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => image.release());
    return { uri: file.uri };
}

export const photoAdapters: PhotoAdapters = {
    photos: {
        async pickPhotos({ maxCount, maxSizePx }) {
            const { assets } = await launchImageLibraryAsync({
                mediaTypes: "images",
                allowsMultipleSelection: maxCount > 1,
                selectionLimit: maxCount,
                orderedSelection: true,
            });
            // Android's fallback picker does not enforce `selectionLimit`.
            return Promise.all((assets ?? []).slice(0, maxCount).map(({ uri }) => convertToJpeg(uri, maxSizePx)));
        },
        async appendPhoto(formData, fieldName, { uri }) {
            // React Native's FormData takes a file by its URI, which the DOM's types do not describe.
            formData.append(fieldName, { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
        },
        async deleteCachedPhotos() {
            for (const name of CACHE_DIRECTORY_NAMES) {
                const directory = new Directory(Paths.cache, name);
                if (directory.exists) directory.delete();
            }
        },
    },
};
