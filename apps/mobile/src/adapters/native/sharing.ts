// TODO: implement.
import type { SharingAdapters } from "../sharing";

export const sharingAdapters: SharingAdapters = {};
