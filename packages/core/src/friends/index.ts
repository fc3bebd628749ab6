export * from "./friends.contracts";
