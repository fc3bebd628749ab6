// TODO: implement.
export type EventsTables = object;
