import type { AlarmTask } from "@lapwing/core";
import type { IconName } from "../../components/AppIcon";

export const TASK_ICONS: Record<AlarmTask, IconName> = { steps: "walk", distance: "run", photo: "camera-outline" };
