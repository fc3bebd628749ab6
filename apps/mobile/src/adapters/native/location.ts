import type { TrackPoint } from "@lapwing/core";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import type { FixHandler, LocationAdapter, LocationPermission } from "../location";

const LOCATION_TASK_NAME = "lapwing-location";

/** Android reports an unknown value as 0. iOS reports an unknown speed or accuracy as negative. */
function convertToFix({ timestamp, coords }: Location.LocationObject): TrackPoint {
    const dropUnknown = (value: number | null, isValid: boolean): number | null =>
        !isValid || (Platform.OS === "android" && value === 0) ? null : value;
    return {
        t: Math.round(timestamp),
        lat: coords.latitude,
        lng: coords.longitude,
        altM: dropUnknown(coords.altitude, (coords.altitudeAccuracy ?? 0) >= 0),
        accuracyM: dropUnknown(coords.accuracy, (coords.accuracy ?? 0) >= 0),
        speedMps: dropUnknown(coords.speed, (coords.speed ?? 0) >= 0),
    };
}

/** Call it at module scope of the entry point: an event for an undefined task unregisters the task. */
export function defineLocationTask(handleFixes: FixHandler): void {
    defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
        // An error event means no fix, which the recording screen shows as lost GPS.
        if (!error) await handleFixes(data.locations.map(convertToFix));
    });
}

async function getPermissionLevel(
    foreground: Location.LocationPermissionResponse,
): Promise<LocationPermission["level"]> {
    if (!foreground.granted)
        return foreground.status === Location.PermissionStatus.UNDETERMINED ? "undetermined" : "denied";
    return (await Location.getBackgroundPermissionsAsync()).granted ? "always" : "foreground";
}

async function getPermission(): Promise<LocationPermission> {
    const foreground = await Location.getForegroundPermissionsAsync();
    return {
        level: await getPermissionLevel(foreground),
        isPrecise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
        isServiceEnabled: await Location.hasServicesEnabledAsync(),
    };
}

export const location: LocationAdapter = {
    getPermission,
    requestForegroundPermission: () => Location.requestForegroundPermissionsAsync().then(getPermission),
    requestBackgroundPermission: () => Location.requestBackgroundPermissionsAsync().then(getPermission),
    startUpdates: ({ title, body }) =>
        Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
            accuracy: Location.Accuracy.BestForNavigation,
            activityType: Location.ActivityType.Fitness,
            distanceInterval: 0,
            timeInterval: 1000,
            pausesUpdatesAutomatically: false,
            showsBackgroundLocationIndicator: true,
            foregroundService: { notificationTitle: title, notificationBody: body },
        }),
    async stopUpdates() {
        if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
            await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
        }
    },
    // The system's dialog about location settings must not cover the screen that asked, which can be SOS.
    getCurrentFix: () =>
        Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Highest,
            mayShowUserSettingsDialog: false,
        }).then(convertToFix),
    getLastKnownFix: () => Location.getLastKnownPositionAsync().then((position) => position && convertToFix(position)),
};
