// TODO: implement.
export type CommunityTables = object;
