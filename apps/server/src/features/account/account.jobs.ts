// TODO: implement.
import type { PeriodicTask } from "../../context";

export const accountTasks: Record<string, PeriodicTask> = {};
