/** `offsetMs` counts from the call. */
export type VibrationPulse = { offsetMs: number; durationMs: number };

export type RacingAdapters = {
    vibration: {
        /** `pulses` are in order and do not overlap. They play even while Android has stopped JavaScript timers. */
        playPulses(pulses: VibrationPulse[]): void;
        cancelPulses(): void;
    };
};
