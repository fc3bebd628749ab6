// TODO: implement.
import type { PeriodicTask } from "../../context";

export const liveLocationTasks: Record<string, PeriodicTask> = {};
