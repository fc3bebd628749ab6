import { getRate } from "./SpeedMeter";

/** How much of the moving time may lack steps. The constant part allows for the delay of the sensor and the filters. */
const MAX_UNCOUNTED_FRACTION = 0.1;
const MAX_UNCOUNTED_S = 30;

/** Sums the rises of a cumulative step reading. A reading that falls is a counter that restarted. */
export class CadenceMeter {
    private stepCount = 0;
    private countedSeconds = 0;
    private reading: number | undefined;
    private readingSeconds = 0;

    addReading(reading: number, movingSeconds: number): void {
        if (reading === this.reading) return;
        if (this.reading !== undefined && reading > this.reading) {
            this.stepCount += reading - this.reading;
            this.countedSeconds += movingSeconds - this.readingSeconds;
        }
        this.reading = reading;
        this.readingSeconds = movingSeconds;
    }

    endSpan(): void {
        this.reading = undefined;
    }

    /** Returns null when the steps of part of the activity are unknown, as after a kill in the background. */
    getCadenceSpm(movingSeconds: number): number | null {
        const uncountedSeconds = movingSeconds - this.countedSeconds;
        if (uncountedSeconds > MAX_UNCOUNTED_S + MAX_UNCOUNTED_FRACTION * movingSeconds) return null;
        return Math.round(getRate(this.stepCount, movingSeconds) * 60) || null;
    }
}
