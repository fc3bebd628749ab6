import { MINUTE_MS, SECOND_MS, type TrackPoint } from "@lapwing/core";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { FixHandler } from "../adapters/location";
import type { PlatformAdapters } from "../adapters/PlatformAdapters";
import { i18n } from "../i18n/i18n";

const MAX_RECENT_FIX_AGE_MS = 5 * MINUTE_MS;
const FIX_TIMEOUT_MS = 15 * SECOND_MS;

/** Shares the one background location task among its consumers. */
export class LocationService {
    /** The newest fix that this process has seen, from any source. */
    readonly store = createStore<{ lastFix: TrackPoint | null }>(() => ({ lastFix: null }));
    private readonly consumerNames = new Set<string>();
    private readonly fixHandlers: FixHandler[] = [];
    private readonly mutex = new Mutex();
    private hasStartedUpdates = false;

    constructor(private readonly adapters: Pick<PlatformAdapters, "location" | "lifecycle" | "clock">) {}

    /** Android stops timers in the background, so periodic work must run from `handleFixes`. */
    addFixHandler(handleFixes: FixHandler): void {
        this.fixHandlers.push(handleFixes);
    }

    /** Runs the handlers concurrently, so that one waiting for the network delays no write. */
    async dispatchFixes(fixes: TrackPoint[]): Promise<void> {
        this.rememberFix(fixes.at(-1));
        const results = await Promise.allSettled(this.fixHandlers.map((handleFixes) => handleFixes(fixes)));
        for (const result of results) {
            if (result.status === "rejected") console.warn(`fix handler failed: ${String(result.reason)}`);
        }
    }

    /**
     * Restarts updates, because a registered task can be silent after a force quit. Android refuses a start in the
     * background, so there it only joins updates that this process already started.
     */
    acquireUpdates(consumerName: string): Promise<void> {
        return this.mutex.runExclusive(async () => {
            if (!this.hasStartedUpdates || this.adapters.lifecycle.isForeground()) {
                await this.stopUpdates();
                await this.adapters.location.startUpdates({
                    title: i18n.t("recording.notificationTitle"),
                    body: i18n.t("recording.notificationBody"),
                });
                this.hasStartedUpdates = true;
            }
            this.consumerNames.add(consumerName);
        });
    }

    /** Keeps updates that an earlier process started. Call it while the services start; it is safe when headless. */
    retainUpdates(consumerName: string): void {
        this.consumerNames.add(consumerName);
    }

    releaseUpdates(consumerName: string): Promise<void> {
        this.consumerNames.delete(consumerName);
        return this.stopUnusedUpdates();
    }

    stopUnusedUpdates(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            if (this.consumerNames.size === 0) await this.stopUpdates();
        });
    }

    /** Requests a new fix. Returns null without permission or after `FIX_TIMEOUT_MS`; a late fix reaches `store`. */
    requestFix(): Promise<TrackPoint | null> {
        return new Promise((resolve) => {
            const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
            void this.adapters.location
                .getCurrentFix()
                .catch(() => null)
                .then((fix) => {
                    clearTimeout(timer);
                    this.rememberFix(fix);
                    resolve(fix);
                });
        });
    }

    /** Returns the newest fix that the app or the system already has, of any age. */
    async getLastKnownFix(): Promise<TrackPoint | null> {
        this.rememberFix(await this.adapters.location.getLastKnownFix().catch(() => null));
        return this.store.getState().lastFix;
    }

    /** Returns a position for "near me" lists: a recent fix, else a new one, else an old one. */
    async getRecentFix(): Promise<TrackPoint | null> {
        const knownFix = await this.getLastKnownFix();
        if (knownFix && this.adapters.clock.now() - knownFix.t < MAX_RECENT_FIX_AGE_MS) return knownFix;
        return (await this.requestFix()) ?? knownFix;
    }

    private stopUpdates(): Promise<void> {
        this.hasStartedUpdates = false;
        return this.adapters.location.stopUpdates();
    }

    private rememberFix(fix: TrackPoint | null | undefined): void {
        if (fix && fix.t >= (this.store.getState().lastFix?.t ?? 0)) this.store.setState({ lastFix: fix });
    }
}
