// TODO: implement.
export type RacingAdapters = object;
