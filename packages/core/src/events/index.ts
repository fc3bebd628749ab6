export * from "./events.contracts";
