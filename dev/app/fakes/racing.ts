// TODO: implement.
import type { RacingAdapters } from "@lapwing/mobile/src/adapters/racing";

export const fakeRacingAdapters: RacingAdapters = {};
