export * from "./community.contracts";
export * from "./media.contracts";
export * from "./routePrivacy";
