export * from "./borders";
export * from "./contacts.contracts";
export * from "./emergencyCountry";
export * from "./emergencyNumbers";
export * from "./liveLocation.contracts";
export * from "./phoneNumbers";
export * from "./sosText";
