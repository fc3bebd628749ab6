import type { TrackSample } from "../track";

const WINDOW_S = 8;

/** Measures speed over a window, because one edge's speed is mostly noise. */
export class SpeedMeter {
    maxSpeedMps = 0;
    private window: TrackSample[] = [];

    addSample(sample: TrackSample): void {
        const { window } = this;
        window.push(sample);
        while (sample.movingSeconds - (window[1] ?? sample).movingSeconds >= WINDOW_S) window.shift();
        const first = window[0] ?? sample;
        const durationS = sample.movingSeconds - first.movingSeconds;
        if (durationS < WINDOW_S) return;
        this.maxSpeedMps = Math.max(this.maxSpeedMps, (sample.distanceM - first.distanceM) / durationS);
    }

    endSpan(): void {
        this.window = [];
    }

    /** Returns the speed from the start of the window to the given totals. */
    getCurrentSpeedMps(distanceM: number, movingSeconds: number): number {
        const [first] = this.window;
        return first ? getRate(distanceM - first.distanceM, movingSeconds - first.movingSeconds) : 0;
    }
}

export function getRate(amount: number, durationS: number): number {
    return durationS > 0 ? amount / durationS : 0;
}
