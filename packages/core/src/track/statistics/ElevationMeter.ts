import type { TrackSample } from "../track";

const AVERAGE_POINT_COUNT = 5;
const AVERAGE_DISTANCE_M = 150;
const MAX_COARSE_POINT_COUNT = 500;
const MIN_CHANGE_M = 1;
const NOISE_CHECK_MIN_DISTANCE_M = 1000;
const NOISE_GAIN_PER_M = 8 / 1000;

/** Sums the rises of a moving average, each measured from the last accepted altitude. */
class SmoothedGain {
    gainM = 0;
    private window: TrackSample[] = [];
    private altitudeSumM = 0;
    private acceptedAltM: number | undefined;

    /** The average never reaches past `AVERAGE_DISTANCE_M`, where sparse fixes would flatten real hills. */
    constructor(private readonly maxPointCount: number) {}

    addSample(sample: TrackSample, altM: number): void {
        const { window } = this;
        window.push(sample);
        this.altitudeSumM += altM;
        const minDistanceM = sample.distanceM - AVERAGE_DISTANCE_M;
        while (window.length > this.maxPointCount || (window[0] ?? sample).distanceM < minDistanceM) this.dropSample();
        this.acceptAverage();
    }

    /** Lets the average catch up with the last altitudes. The height gained before the next span does not count. */
    endSpan(): void {
        while (this.window.length > AVERAGE_POINT_COUNT / 2) {
            this.dropSample();
            this.acceptAverage();
        }
        this.window = [];
        this.altitudeSumM = 0;
        this.acceptedAltM = undefined;
    }

    private dropSample(): void {
        this.altitudeSumM -= this.window.shift()?.altM ?? 0;
    }

    private acceptAverage(): void {
        const averageM = this.altitudeSumM / this.window.length;
        const changeM = averageM - (this.acceptedAltM ??= averageM);
        if (Math.abs(changeM) <= MIN_CHANGE_M) return;
        this.gainM += Math.max(0, changeM);
        this.acceptedAltM = averageM;
    }
}

/** Uses a short average where altitude is clean, and a long one where the two disagree, which means noise. */
export class ElevationMeter {
    private readonly fine = new SmoothedGain(AVERAGE_POINT_COUNT);
    private readonly coarse = new SmoothedGain(MAX_COARSE_POINT_COUNT);

    addSample(sample: TrackSample): void {
        if (sample.altM === null) return;
        this.fine.addSample(sample, sample.altM);
        this.coarse.addSample(sample, sample.altM);
    }

    endSpan(): void {
        this.fine.endSpan();
        this.coarse.endSpan();
    }

    getGainM(distanceM: number): number {
        const isNoisy =
            distanceM > NOISE_CHECK_MIN_DISTANCE_M &&
            this.fine.gainM - this.coarse.gainM > NOISE_GAIN_PER_M * distanceM;
        return (isNoisy ? this.coarse : this.fine).gainM;
    }
}
