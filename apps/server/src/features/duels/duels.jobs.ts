// TODO: implement.
import type { PeriodicTask } from "../../context";

export const duelsTasks: Record<string, PeriodicTask> = {};
