import type { SharingAdapters } from "@lapwing/mobile/src/adapters/sharing";
import { toBlob } from "html-to-image";
import { showSystemSheet } from "./systemSheet";

async function showShareSheet(fileName: string, file: Blob): Promise<void> {
    const url = URL.createObjectURL(file);
    await showSystemSheet<null>("Share sheet", (close) => (
        <>
            {file.type === "image/png" && <img src={url} alt={fileName} width={160} style={{ alignSelf: "center" }} />}
            <a href={url} download={fileName}>
                Save {fileName}
            </a>
            <button onClick={() => close(null)}>Done</button>
        </>
    ));
    URL.revokeObjectURL(url);
}

export const fakeSharingAdapters: SharingAdapters = {
    sharing: {
        async shareView(view) {
            const image = view instanceof HTMLElement && (await toBlob(view, { pixelRatio: 3 }));
            if (!image) throw new Error("view could not be captured");
            await showShareSheet("lapwing.png", image);
        },
        shareGpxFile: (fileName, gpx) => showShareSheet(fileName, new Blob([gpx], { type: "application/gpx+xml" })),
    },
};
