export * from "./activities.contracts";
export * from "./analyzeTrack";
export * from "./ranking";
export * from "./statistics/TrackAccumulator";
export * from "./track";
export * from "./trackCodec";
export * from "./trackLookup";
