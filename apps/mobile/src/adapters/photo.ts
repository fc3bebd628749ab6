// TODO: implement.
export type PhotoAdapters = object;
