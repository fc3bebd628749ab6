export * from "./leaderboards.contracts";
export * from "./plans.contracts";
export * from "./progress.contracts";
