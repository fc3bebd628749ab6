import { Platform, Vibration } from "react-native";
import { racingAdapters } from "./racing";

afterEach(() => jest.restoreAllMocks());

test.each([
    ["android", [500, 150, 850, 700]],
    ["ios", [500, 1000]],
] as const)("pulses become a vibration pattern on %s", (platform, expectedPattern) => {
    jest.replaceProperty(Platform, "OS", platform);
    const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation();
    racingAdapters.vibration.playPulses([
        { offsetMs: 500, durationMs: 150 },
        { offsetMs: 1500, durationMs: 700 },
    ]);
    expect(vibrate).toHaveBeenLastCalledWith(expectedPattern);
});
