import type { LocalPhoto, PhotoAdapters } from "@lapwing/mobile/src/adapters/photo";
import { useState, type ReactNode } from "react";
import { drawLandscape, LANDSCAPE_NAMES } from "../../shared/demoLandscapes";
import { showSystemSheet } from "./systemSheet";

const LIBRARY = LANDSCAPE_NAMES.map((name) => ({
    name,
    url: `data:image/svg+xml,${encodeURIComponent(drawLandscape(name))}`,
}));

function PhotoPicker({ maxCount, onPick }: { maxCount: number; onPick(urls: string[]): void }): ReactNode {
    const [urls, setUrls] = useState<string[]>([]);
    return (
        <>
            {LIBRARY.map(({ name, url }) => (
                <label key={name}>
                    <img src={url} alt="" width={56} />
                    {name}
                    <input
                        type="checkbox"
                        disabled={urls.length >= maxCount && !urls.includes(url)}
                        onChange={({ target }) =>
                            setUrls(target.checked ? [...urls, url] : urls.filter((other) => other !== url))
                        }
                    />
                </label>
            ))}
            <label>
                Photo files
                <input
                    type="file"
                    accept="image/*"
                    multiple={maxCount > 1}
                    onChange={({ target }) =>
                        onPick([...(target.files ?? [])].slice(0, maxCount).map(URL.createObjectURL))
                    }
                />
            </label>
            <div className="button-row">
                <button onClick={() => onPick(urls)}>Choose</button>
                <button onClick={() => onPick([])}>Cancel</button>
            </div>
        </>
    );
}

async function convertToJpeg(url: string, maxSizePx: number): Promise<LocalPhoto> {
    const image = Object.assign(new Image(), { src: url });
    await image.decode();
    const scale = Math.min(1, maxSizePx / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
    canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg" })) };
}

export const fakePhotoAdapters: PhotoAdapters = {
    photos: {
        async pickPhotos({ maxCount, maxSizePx }) {
            const urls = await showSystemSheet<string[]>("Photo library", (close) => (
                <PhotoPicker maxCount={maxCount} onPick={close} />
            ));
            return Promise.all(urls.map((url) => convertToJpeg(url, maxSizePx)));
        },
        appendPhoto: async (formData, fieldName, { uri }) =>
            formData.append(fieldName, await (await fetch(uri)).blob()),
        deleteCachedPhotos: async () => undefined,
    },
};
