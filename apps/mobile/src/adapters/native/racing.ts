import { Platform, Vibration } from "react-native";
import type { RacingAdapters } from "../racing";

export const racingAdapters: RacingAdapters = {
    vibration: {
        playPulses(pulses) {
            // Android's pattern alternates waits and durations. On iOS a pulse has a fixed duration, and the pattern
            // holds the intervals between the starts.
            const pattern = pulses.flatMap(({ offsetMs, durationMs }, index) => {
                const previous = pulses[index - 1] ?? { offsetMs: 0, durationMs: 0 };
                const intervalMs = offsetMs - previous.offsetMs;
                return Platform.OS === "android" ? [intervalMs - previous.durationMs, durationMs] : [intervalMs];
            });
            Vibration.vibrate(pattern);
        },
        cancelPulses: () => Vibration.cancel(),
    },
};
