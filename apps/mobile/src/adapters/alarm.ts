// TODO: implement.
export type AlarmAdapters = object;
