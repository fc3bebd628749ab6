export * from "./challenges.contracts";
