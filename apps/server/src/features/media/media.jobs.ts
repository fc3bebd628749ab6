// TODO: implement.
import type { PeriodicTask } from "../../context";

export const mediaTasks: Record<string, PeriodicTask> = {};
