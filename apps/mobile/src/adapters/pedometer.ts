import type { Unsubscribe } from "./subscription";

export type PedometerAdapter = {
    /** Returns whether the phone has a step sensor that the app may read. It never prompts. */
    isUsable(): Promise<boolean>;
    /** Prompts if needed, then returns `isUsable()`. */
    requestPermission(): Promise<boolean>;
    /** Reports the steps since the subscription began. No event arrives in the background. */
    watchStepCount(listener: (stepCount: number) => void): Unsubscribe;
    /** Returns null where the platform keeps no step history (Android). */
    getStepCount(startTimeMs: number, endTimeMs: number): Promise<number | null>;
};
