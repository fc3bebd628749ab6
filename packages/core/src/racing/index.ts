export * from "./duels.contracts";
export * from "./ghost";
export * from "./push.contracts";
export * from "./RaceMeter";
export * from "./socket.contracts";
export * from "./sprints";
