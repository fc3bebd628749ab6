import * as Location from "expo-location";
import { Platform } from "react-native";
import { location } from "./location";

jest.mock("expo-location");
jest.mock("expo-task-manager");
const library = jest.mocked(Location);

const GRANTED = {
    status: Location.PermissionStatus.GRANTED,
    granted: true,
    canAskAgain: true,
    expires: "never",
} as const;
const DENIED = { ...GRANTED, status: Location.PermissionStatus.DENIED, granted: false } as const;

afterEach(() => jest.restoreAllMocks());

test.each([
    ["ios", { altitude: 0, altitudeAccuracy: -1, accuracy: -1, speed: -1 }],
    ["android", { altitude: 0, altitudeAccuracy: 0, accuracy: 0, speed: 0 }],
] as const)("unknown values on %s become null", async (platform, values) => {
    jest.replaceProperty(Platform, "OS", platform);
    library.getCurrentPositionAsync.mockResolvedValue({
        timestamp: 1000.4,
        coords: { latitude: 1, longitude: 2, heading: 0, ...values },
    });
    expect(await location.getCurrentFix()).toEqual({
        t: 1000,
        lat: 1,
        lng: 2,
        altM: null,
        accuracyM: null,
        speedMps: null,
    });
});

test.each([
    [DENIED, DENIED, { level: "denied" }],
    [GRANTED, GRANTED, { level: "always", isPrecise: true }],
    [{ ...GRANTED, android: { accuracy: "coarse" } }, DENIED, { level: "foreground", isPrecise: false }],
    [{ ...GRANTED, ios: { scope: "always", accuracy: "reduced" } }, GRANTED, { level: "always", isPrecise: false }],
] as const)("permission case %# is normalized", async (foreground, background, expected) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    library.getBackgroundPermissionsAsync.mockResolvedValue(background);
    expect(await location.getPermission()).toMatchObject(expected);
});

test("updates are unfiltered, never paused by the system, and kept alive by a foreground service", async () => {
    await location.startUpdates({ title: "Title", body: "Body" });
    expect(library.startLocationUpdatesAsync.mock.lastCall?.[1]).toMatchObject({
        accuracy: Location.Accuracy.BestForNavigation,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: "Title" },
    });
});

test("stopping updates that are not running does not call the library, which would throw", async () => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    await location.stopUpdates();
    expect(library.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
