// TODO: implement.
export type RacingTables = object;
