import { Pedometer } from "expo-sensors";
import { Platform } from "react-native";
import { pedometer } from "./pedometer";

jest.mock("expo-sensors", () => ({
    Pedometer: { isAvailableAsync: jest.fn(), requestPermissionsAsync: jest.fn(), getStepCountAsync: jest.fn() },
}));
const library = jest.mocked(Pedometer);

afterEach(() => jest.restoreAllMocks());

test("a phone without the sensor is not asked for permission", async () => {
    library.isAvailableAsync.mockResolvedValue(false);
    expect(await pedometer.requestPermission()).toBe(false);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
    ["ios", 180],
    ["android", null],
] as const)("the step history on %s is %s", async (platform, expected) => {
    jest.replaceProperty(Platform, "OS", platform);
    library.getStepCountAsync.mockResolvedValue({ steps: 180 });
    expect(await pedometer.getStepCount(0, 60_000)).toBe(expected);
});
