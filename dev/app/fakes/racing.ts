import type { RacingAdapters } from "@lapwing/mobile/src/adapters/racing";

const SHAKE_PERIOD_MS = 50;
const SHAKE_KEYFRAMES = { translate: ["0", "2px", "-2px", "0"] };

let animations: (Animation | undefined)[] = [];

/** Shakes the phone's frame. */
export const fakeRacingAdapters: RacingAdapters = {
    vibration: {
        playPulses(pulses) {
            animations = pulses.map(({ offsetMs, durationMs }) =>
                document.querySelector(".phone")?.animate(SHAKE_KEYFRAMES, {
                    delay: offsetMs,
                    duration: SHAKE_PERIOD_MS,
                    iterations: durationMs / SHAKE_PERIOD_MS,
                }),
            );
        },
        cancelPulses: () => animations.forEach((animation) => animation?.cancel()),
    },
};
