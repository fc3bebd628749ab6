// TODO: implement.
import type { SharingAdapters } from "@lapwing/mobile/src/adapters/sharing";

export const fakeSharingAdapters: SharingAdapters = {};
