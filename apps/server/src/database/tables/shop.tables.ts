// TODO: implement.
export type ShopTables = object;
