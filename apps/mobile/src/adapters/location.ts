import type { TrackPoint } from "@lapwing/core";

export type LocationPermission = {
    level: "undetermined" | "denied" | "foreground" | "always";
    /** False when the athlete allowed only an approximate location. */
    isPrecise: boolean;
    /** False when location is switched off for the whole phone. */
    isServiceEnabled: boolean;
};

export type FixHandler = (fixes: TrackPoint[]) => Promise<void>;

export type LocationAdapter = {
    getPermission(): Promise<LocationPermission>;
    requestForegroundPermission(): Promise<LocationPermission>;
    requestBackgroundPermission(): Promise<LocationPermission>;
    /** Starts delivering fixes to the handler that the entry point registered. Android shows `notification`. */
    startUpdates(notification: { title: string; body: string }): Promise<void>;
    /** Does nothing when updates are not running. */
    stopUpdates(): Promise<void>;
    /** Waits for a new fix, without a timeout. Rejects without permission. */
    getCurrentFix(): Promise<TrackPoint>;
    /** Returns the system's cached fix. Rejects without permission. */
    getLastKnownFix(): Promise<TrackPoint | null>;
};
