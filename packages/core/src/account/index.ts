export * from "./account.contracts";
export * from "./auth.contracts";
export * from "./currencies";
export * from "./profile.contracts";
export * from "./regionDefaults";
