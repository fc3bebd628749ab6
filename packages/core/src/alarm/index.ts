export * from "./alarm";
export * from "./alarmNotifications";
export * from "./alarmReducer";
export * from "./alarmSchedule";
export * from "./sceneMatching";
