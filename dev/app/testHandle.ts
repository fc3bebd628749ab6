import type { Services } from "@lapwing/mobile/src/services/createServices";
import { advanceClockTo } from "./control";
import { phone } from "./phone";
import { playTrack } from "./playback";
import { signInTestAthlete } from "./testLogin";

const controls = { phone, playTrack, advanceClockTo, signInTestAthlete };

declare global {
    interface Window {
        /** Lets browser tests operate the fake phone as the dev panel does. */
        lapwingDev: typeof controls & { services: Services };
    }
}

export function exposeTestHandle(services: Services): void {
    window.lapwingDev = { ...controls, services };
}
