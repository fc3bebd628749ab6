export * from "./address";
export * from "./cart";
export * from "./money";
export * from "./order";
export * from "./shop.contracts";
