import type { TrackSample } from "../track";

const AVERAGE_POINT_COUNT = 5;
const AVERAGE_DISTANCE_M = 150;
const MIN_CHANGE_M = 1;
const NOISE_CHECK_MIN_DISTANCE_M = 1000;
const NOISE_GAIN_PER_M = 8 / 1000;

/** Sums the rises of a moving average, each measured from the last accepted altitude. */
class SmoothedGain {
    gainM = 0;
    private readonly window: TrackSample[] = [];
    private altitudeSumM = 0;
    private acceptedAltM: number | undefined;

    constructor(private readonly windowLengthM: number) {}

    addSample(sample: TrackSample, altM: number): void {
        const { window } = this;
        window.push(sample);
        this.altitudeSumM += altM;
        while (
            window.length > AVERAGE_POINT_COUNT &&
            sample.distanceM - (window[0] ?? sample).distanceM >= this.windowLengthM
        ) {
            this.altitudeSumM -= window.shift()?.altM ?? 0;
        }
        const averageM = this.altitudeSumM / window.length;
        const changeM = averageM - (this.acceptedAltM ??= averageM);
        if (Math.abs(changeM) <= MIN_CHANGE_M) return;
        this.gainM += Math.max(0, changeM);
        this.acceptedAltM = averageM;
    }
}

export class ElevationMeter {
    private readonly fine = new SmoothedGain(0);
    private readonly coarse = new SmoothedGain(AVERAGE_DISTANCE_M);

    addSample(sample: TrackSample): void {
        if (sample.altM === null) return;
        this.fine.addSample(sample, sample.altM);
        this.coarse.addSample(sample, sample.altM);
    }

    getGainM(distanceM: number): number {
        const isNoisy =
            distanceM > NOISE_CHECK_MIN_DISTANCE_M &&
            this.fine.gainM - this.coarse.gainM > NOISE_GAIN_PER_M * distanceM;
        return (isNoisy ? this.coarse : this.fine).gainM;
    }
}
