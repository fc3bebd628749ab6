import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { ViewInstance } from "react-native";
import { captureRef } from "react-native-view-shot";
import { sharingAdapters } from "./sharing";

jest.mock("expo-file-system", () => ({ File: jest.fn(), Paths: { cache: "file:///cache" } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test("a view is captured to a PNG file, which is shared", async () => {
    const view = {} as ViewInstance;
    jest.mocked(captureRef).mockResolvedValue("file:///cache/card.png");
    await sharingAdapters.sharing.shareView(view);
    expect(captureRef).toHaveBeenCalledWith(view, { format: "png", result: "tmpfile" });
    expect(shareAsync).toHaveBeenCalledWith("file:///cache/card.png", { mimeType: "image/png", UTI: "public.png" });
});

test("a GPX file is shared only once it is written", async () => {
    const write = jest.fn().mockRejectedValueOnce(new Error("disk is full"));
    jest.mocked(File).mockImplementation((...parts) => ({ uri: parts.join("/"), write }) as unknown as File);
    await expect(sharingAdapters.sharing.shareGpxFile("run.gpx", "<gpx/>")).rejects.toThrow("disk is full");
    expect(shareAsync).not.toHaveBeenCalled();

    await sharingAdapters.sharing.shareGpxFile("run.gpx", "<gpx/>");
    expect(write).toHaveBeenLastCalledWith("<gpx/>");
    expect(shareAsync).toHaveBeenCalledWith(
        "file:///cache/run.gpx",
        expect.objectContaining({ mimeType: "application/gpx+xml" }),
    );
});
