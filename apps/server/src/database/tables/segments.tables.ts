// TODO: implement.
export type SegmentsTables = object;
