// TODO: implement.
import type { PeriodicTask } from "../../context";

export const pushTasks: Record<string, PeriodicTask> = {};
