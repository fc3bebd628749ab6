import type { AlarmTask } from "@lapwing/core";
import type { PlatformAdapters } from "../../adapters/PlatformAdapters";

type Adapters = Pick<PlatformAdapters, "pedometer" | "location" | "camera">;

async function canRecordDistance({ location }: Adapters): Promise<boolean> {
    const { level, isPrecise, isServiceEnabled } = await location.getPermission();
    return (level === "foreground" || level === "always") && isPrecise && isServiceEnabled;
}

/** Returns whether the app may use the sensor of `task`. It never prompts, and a failing sensor is unavailable. */
export function isTaskAvailable(adapters: Adapters, task: AlarmTask): Promise<boolean> {
    const checkSensor = {
        steps: () => adapters.pedometer.isUsable(),
        distance: () => canRecordDistance(adapters),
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
