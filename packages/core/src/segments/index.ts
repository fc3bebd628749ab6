export * from "./segments.contracts";
