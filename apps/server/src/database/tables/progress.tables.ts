// TODO: implement.
export type ProgressTables = object;
