import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import type { SharingAdapters } from "../sharing";

// The files stay in the cache for the system to remove: the receiving app can read one after the sheet has closed.
export const sharingAdapters: SharingAdapters = {
    sharing: {
        async shareView(view) {
            const uri = await captureRef(view, { format: "png", result: "tmpfile" });
            await shareAsync(uri, { mimeType: "image/png", UTI: "public.png" });
        },
        async shareGpxFile(fileName, gpx) {
            const file = new File(Paths.cache, fileName);
            await file.write(gpx);
            await shareAsync(file.uri, { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" });
        },
    },
};
