export * from "./segmentEfforts";
export * from "./segments.contracts";
export * from "./segmentStretch";
