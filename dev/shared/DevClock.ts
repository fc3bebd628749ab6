import type { Clock } from "@lapwing/core";

/** Real time plus an offset, so that playback and tests can skip ahead. */
export class DevClock implements Clock {
    offsetMs = 0;
    private readonly listeners = new Set<() => void>();

    now(): number {
        return Date.now() + this.offsetMs;
    }

    setOffset(offsetMs: number): void {
        this.offsetMs = Math.round(offsetMs);
        for (const listener of this.listeners) listener();
    }

    advanceTime(durationMs: number): void {
        this.setOffset(this.offsetMs + durationMs);
    }

    setTime(timeMs: number): void {
        this.setOffset(timeMs - Date.now());
    }

    subscribe(listener: () => void): () => void {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }
}
