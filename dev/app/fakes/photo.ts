// TODO: implement.
import type { PhotoAdapters } from "@lapwing/mobile/src/adapters/photo";

export const fakePhotoAdapters: PhotoAdapters = {};
