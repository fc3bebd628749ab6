// TODO: implement.
import type { PeriodicTask } from "../../context";

export const shopTasks: Record<string, PeriodicTask> = {};
