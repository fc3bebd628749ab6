import type { AlarmTask } from "@lapwing/core";
import type { PlatformAdapters } from "../../adapters/PlatformAdapters";
import { findLocationBlocker } from "../recording/findLocationBlocker";

type Adapters = Pick<PlatformAdapters, "pedometer" | "location" | "camera">;

/** Returns whether the app may use the sensor of `task`. It never prompts, and a failing sensor is unavailable. */
export function isTaskAvailable(adapters: Adapters, task: AlarmTask): Promise<boolean> {
    const checkSensor = {
        steps: () => adapters.pedometer.isUsable(),
        distance: async () => findLocationBlocker(await adapters.location.getPermission()) === null,
        photo: () => adapters.camera.hasPermission(),
    }[task];
    return checkSensor().catch(() => false);
}

/** Prompts if needed, then returns `isTaskAvailable`. */
export async function requestTaskPermission(adapters: Adapters, task: AlarmTask): Promise<boolean> {
    const requestPermission: () => Promise<unknown> = {
        steps: () => adapters.pedometer.requestPermission(),
        distance: () => adapters.location.requestForegroundPermission(),
        photo: () => adapters.camera.requestPermission(),
    }[task];
    return requestPermission().then(
        () => isTaskAvailable(adapters, task),
        () => false,
    );
}
