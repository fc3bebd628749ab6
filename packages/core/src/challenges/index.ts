export * from "./challenges.contracts";
export * from "./RouteMatcher";
export { TrackIndex } from "./TrackIndex";
