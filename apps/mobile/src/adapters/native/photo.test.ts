import { Directory } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { photoAdapters } from "./photo";

jest.mock("expo-file-system", () => ({ Directory: jest.fn(), Paths: { cache: "cache" } }));
jest.mock("expo-image-manipulator", () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker");

const { photos } = photoAdapters;

test("picked photos are limited in count and size, and saved as JPEG", async () => {
    const assets = ["a.heic", "b.png", "c.jpg"].map((uri) => ({ uri, width: 4000, height: 3000 }));
    const image = { saveAsync: jest.fn(async () => ({ uri: "copy.jpg" })), release: jest.fn() };
    const manipulate = jest.mocked(ImageManipulator.manipulate);
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() } as never);

    expect(await photos.pickPhotos({ maxCount: 2, maxSizePx: 512 })).toEqual([
        { uri: "copy.jpg" },
        { uri: "copy.jpg" },
    ]);
    expect(manipulate.mock.calls).toEqual(["a.heic", "b.png"].map((uri) => [uri, { maxWidth: 512, maxHeight: 512 }]));
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
    expect(image.release).toHaveBeenCalledTimes(2);
});

test("a canceled picker returns no photo", async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickPhotos({ maxCount: 1, maxSizePx: 512 })).toEqual([]);
});

test("a photo is appended as a named file", async () => {
    const formData = { append: jest.fn() };
    await photos.appendPhoto(formData as never, "photos", { uri: "copy.jpg" });
    expect(formData.append).toHaveBeenCalledWith("photos", { uri: "copy.jpg", name: "photo.jpg", type: "image/jpeg" });
});

test("only the cache directories that exist are deleted", async () => {
    const deletedNames: unknown[] = [];
    jest.mocked(Directory).mockImplementation(
        (_parent, name) => ({ exists: name === "ImagePicker", delete: () => deletedNames.push(name) }) as never,
    );
    await photos.deleteCachedPhotos();
    expect(deletedNames).toEqual(["ImagePicker"]);
});
