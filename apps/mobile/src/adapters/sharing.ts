import type { ViewInstance } from "react-native";

/** Each method opens the system's share sheet, and resolves when it closes. */
export type SharingAdapters = {
    sharing: {
        /** Shares a PNG image of `view`, which must not be collapsable. */
        shareView(view: ViewInstance): Promise<void>;
        shareGpxFile(fileName: string, gpx: string): Promise<void>;
    };
};
