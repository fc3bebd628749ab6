import type { TrackSample } from "../track";

const WINDOW_S = 8;

export class SpeedMeter {
    maxSpeedMps = 0;
    private readonly window: TrackSample[] = [];

    addSample(sample: TrackSample): void {
        const { window } = this;
        window.push(sample);
        while (sample.movingSeconds - (window[1] ?? sample).movingSeconds >= WINDOW_S) window.shift();
        const first = window[0] ?? sample;
        const durationS = sample.movingSeconds - first.movingSeconds;
        if (durationS < WINDOW_S) return;
        this.maxSpeedMps = Math.max(this.maxSpeedMps, (sample.distanceM - first.distanceM) / durationS);
    }
}
