export * from "./shop.contracts";
