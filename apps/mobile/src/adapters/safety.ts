// TODO: implement.
export type SafetyAdapters = object;
