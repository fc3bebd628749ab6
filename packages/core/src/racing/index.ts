export * from "./duels.contracts";
export * from "./push.contracts";
