export * from "./contacts.contracts";
export * from "./liveLocation.contracts";
export * from "./phoneNumbers";
