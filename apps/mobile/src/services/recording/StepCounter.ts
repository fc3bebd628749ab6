import type { PedometerAdapter } from "../../adapters/pedometer";
import type { Unsubscribe } from "../../adapters/subscription";

/** A cumulative step reading for a run. It stays null without a usable sensor. */
export class StepCounter {
    reading: number | null = null;
    private unsubscribe: Unsubscribe | undefined;
    private startTimeMs = 0;

    constructor(private readonly pedometer: PedometerAdapter) {}

    async startCounting(timeMs: number): Promise<void> {
        if (this.unsubscribe || !(await this.pedometer.isUsable().catch(() => false))) return;
        this.startTimeMs = timeMs;
        this.reading = 0;
        this.unsubscribe = this.pedometer.watchStepCount((stepCount) => this.raiseReading(stepCount));
    }

    /** Adds the steps that were taken in the background, where the platform keeps a history. */
    async refreshReading(timeMs: number): Promise<void> {
        if (this.unsubscribe)
            this.raiseReading((await this.pedometer.getStepCount(this.startTimeMs, timeMs).catch(() => 0)) ?? 0);
    }

    stopCounting(): void {
        this.unsubscribe?.();
        this.unsubscribe = undefined;
    }

    private raiseReading(stepCount: number): void {
        this.reading = Math.max(this.reading ?? 0, stepCount);
    }
}
