import { SECOND_MS } from "@lapwing/core";
import type { VibrationPulse } from "../../adapters/racing";
import { i18n } from "../../i18n/i18n";
import type { BaseServices } from "../createBaseServices";
import { notifyInBackground } from "./notifyInBackground";
import type { RaceTracker } from "./RaceTracker";

/** Three short pulses and a long one. The offsets count from the start of the race. */
const COUNTDOWN_PULSES: VibrationPulse[] = [
    ...[-3, -2, -1].map((offsetS) => ({ offsetMs: offsetS * SECOND_MS, durationMs: 150 })),
    { offsetMs: 0, durationMs: 800 },
];
const FINISH_PULSES: VibrationPulse[] = [0, 600].map((offsetMs) => ({ offsetMs, durationMs: 400 }));

/** Signals the start and the finish of each race to an athlete who cannot see the screen. */
export function startRaceSignals(base: BaseServices, tracker: RaceTracker): void {
    const { vibration, clock, lifecycle } = base.adapters;
    /** The start time of the race that is counting down. */
    let pendingStartTimeMs: number | null = null;

    function scheduleCountdown(): void {
        if (pendingStartTimeMs === null) return;
        const remainingMs = pendingStartTimeMs - clock.now();
        if (remainingMs < 0) return;
        const pulses = COUNTDOWN_PULSES.map((pulse) => ({ ...pulse, offsetMs: pulse.offsetMs + remainingMs }));
        vibration.cancelPulses();
        vibration.playPulses(pulses.filter(({ offsetMs }) => offsetMs >= 0));
    }

    tracker.store.subscribe(({ race }, previous) => {
        if (!race) return;
        if (race.startTimeMs > clock.now()) {
            pendingStartTimeMs = race.startTimeMs;
            scheduleCountdown();
            notifyInBackground(base, { title: i18n.t("race.getReady"), body: i18n.t("race.signals.countdown") });
        } else if (race.durationMs !== null && previous.race?.durationMs === null) {
            vibration.playPulses(FINISH_PULSES);
            notifyInBackground(base, { title: i18n.t("race.finished"), body: i18n.t("race.signals.finish") });
        }
    });
    tracker.progressStore.subscribe(({ progress }) => {
        if (progress || pendingStartTimeMs === null) return;
        pendingStartTimeMs = null;
        vibration.cancelPulses();
    });
    base.location.addFixHandler(async () => {
        if (pendingStartTimeMs === null) return;
        if (clock.now() >= pendingStartTimeMs) {
            pendingStartTimeMs = null;
            notifyInBackground(base, { title: i18n.t("race.go"), body: i18n.t("race.signals.start") });
        } else if (!lifecycle.isForeground()) {
            // Android cancels an app's vibration when the screen turns off.
            scheduleCountdown();
        }
    });
}
