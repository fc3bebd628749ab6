// TODO: implement.
export type SharingAdapters = object;
