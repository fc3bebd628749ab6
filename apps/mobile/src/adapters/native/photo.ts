// TODO: implement.
import type { PhotoAdapters } from "../photo";

export const photoAdapters: PhotoAdapters = {};
