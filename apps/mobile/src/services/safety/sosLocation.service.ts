import {
    applyFixToOverride,
    countryOverrideSchema,
    createCountryOverride,
    getDistanceM,
    MINUTE_MS,
    sosFixSchema,
    type SosFix,
} from "@lapwing/core";
import { z } from "zod";
import type { BaseServices } from "../createBaseServices";
import { createWriteBehindStore, type WriteBehindStore } from "./createWriteBehindStore";

const SAVE_INTERVAL_MS = MINUTE_MS;
const SAVE_DISTANCE_M = 500;

const stateSchema = z.object({ savedFix: sosFixSchema.nullable(), override: countryOverrideSchema.nullable() });

/** Keeps the last fix and the country override. Both belong to the phone, so SOS has them while signed out. */
export class SosLocationService {
    readonly store: WriteBehindStore<z.infer<typeof stateSchema>>;

    constructor(private readonly base: BaseServices) {
        this.store = createWriteBehindStore(base.stores, {
            name: "sosLocation",
            schema: stateSchema,
            initialState: { savedFix: null, override: null },
        });
    }

    start(): void {
        this.store.restoreState();
        this.base.location.store.subscribe(() => this.saveLastFix());
    }

    /** Returns the newest fix of this process or an earlier one. */
    getLastFix(): SosFix | null {
        const { lastFix } = this.base.location.store.getState();
        const { savedFix } = this.store.getState();
        if (!lastFix || !savedFix) return lastFix ?? savedFix;
        // A saved fix lies in the future after the phone's clock has been set back.
        return savedFix.t > lastFix.t && savedFix.t <= this.base.adapters.clock.now() ? savedFix : lastFix;
    }

    /** Reads the system's cached fix, which is immediate, and requests a new one. */
    async refreshFix(): Promise<void> {
        await Promise.all([this.base.location.getLastKnownFix(), this.base.location.requestFix()]);
    }

    /** Null returns to automatic detection. */
    async setCountryOverride(countryCode: string | null): Promise<void> {
        await this.base.location.getLastKnownFix();
        const nowMs = this.base.adapters.clock.now();
        this.store.setState({
            override: countryCode ? createCountryOverride(countryCode, this.getLastFix(), nowMs) : null,
        });
    }

    private saveLastFix(): void {
        const fix = this.getLastFix();
        const { savedFix, override } = this.store.getState();
        if (!fix) return;
        const isRedundant =
            savedFix &&
            Math.abs(fix.t - savedFix.t) < SAVE_INTERVAL_MS &&
            getDistanceM(savedFix, fix) < SAVE_DISTANCE_M;
        if (!isRedundant) this.store.setState({ savedFix: fix, override: applyFixToOverride(override, fix) });
    }
}
