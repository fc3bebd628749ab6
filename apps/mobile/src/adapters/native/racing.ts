// TODO: implement.
import type { RacingAdapters } from "../racing";

export const racingAdapters: RacingAdapters = {};
