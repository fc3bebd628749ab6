import {
    LIVE_SHARE_DURATION_MS,
    LIVE_UPDATE_INTERVAL_MS,
    MAX_LIVE_ACCURACY_M,
    MAX_LIVE_POSITION_AGE_MS,
    SECOND_MS,
    type LivePosition,
    type SosFix,
} from "@lapwing/core";
import { Mutex } from "async-mutex";
import { i18n } from "../../i18n/i18n";
import { getRefusal } from "../api/ApiError";
import type { BaseServices } from "../createBaseServices";
import { runInBackground } from "../runInBackground";
import { createWriteBehindStore, type WriteBehindStore } from "./createWriteBehindStore";
import { liveShareStateSchema, type LiveShare, type LiveShareState } from "./liveShareState";
import type { SosLocationService } from "./sosLocation.service";

const LOCATION_CONSUMER = "liveShare";
const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Runs one live-location share. Location events drive it in the background, and a timer covers the lack of a signal.
 * Offline behaviour: a share starts and stops on the phone at once, and the server follows when it can be reached.
 */
export class LiveShareService {
    readonly store: WriteBehindStore<LiveShareState>;
    private readonly uploadMutex = new Mutex();
    private readonly stopMutex = new Mutex();
    private readonly updatesMutex = new Mutex();
    /** `retained`: an earlier process started the location updates, which may be silent now. */
    private updatesState: "released" | "retained" | "acquired" = "released";
    private retryTimeMs = 0;
    private timer: ReturnType<typeof setTimeout> | undefined;

    constructor(
        private readonly base: BaseServices,
        private readonly sosLocation: SosLocationService,
    ) {
        this.store = createWriteBehindStore(base.stores, {
            name: "liveShare",
            schema: liveShareStateSchema,
            initialState: { share: null, pendingStops: [] },
        });
        base.location.addFixHandler(() => this.runDueWork());
    }

    start(): void {
        const { location, session, connection, adapters } = this.base;
        this.store.restoreState();
        if (this.store.getState().share) {
            location.retainUpdates(LOCATION_CONSUMER);
            this.updatesState = "retained";
        }
        session.onUserChange(() => this.startDueWork());
        connection.store.subscribe(() => this.startDueWork());
        adapters.lifecycle.subscribe(() => this.startDueWork());
        this.startDueWork();
    }

    getShare(): LiveShare | null {
        return this.store.getState().share;
    }

    /** Keeps a share that is active. It resolves once location updates run, and does not wait for the server. */
    startShare(): Promise<void> {
        const { adapters, session } = this.base;
        this.endLapsedShare();
        const share = this.getShare() ?? {
            id: adapters.system.createUuid(),
            stopKey: adapters.system.createUuid(),
            userId: session.requireUserId(),
            url: null,
            expiresAtMs: adapters.clock.now() + LIVE_SHARE_DURATION_MS,
            uploadedFixTimeMs: null,
            textStatusByPhone: {},
        };
        this.store.setState({ share });
        this.startDueWork();
        return this.updatesMutex.waitForUnlock();
    }

    stopShare(): void {
        this.queueStop();
        this.startDueWork();
    }

    /** Does nothing when the share with `id` has ended. */
    updateShare(id: string, changes: Partial<LiveShare>): void {
        const share = this.getShare();
        if (share?.id === id) this.store.setState({ share: { ...share, ...changes } });
    }

    /** Resolves when the running upload has succeeded or failed. */
    waitForUpload(): Promise<void> {
        return this.uploadMutex.waitForUnlock();
    }

    private startDueWork(): void {
        this.retryTimeMs = 0;
        runInBackground("liveShare", this.runDueWork());
    }

    private async runDueWork(): Promise<void> {
        this.endLapsedShare();
        const { share, pendingStops } = this.store.getState();
        clearTimeout(this.timer);
        if (!share && pendingStops.length === 0 && this.updatesState === "released") return;
        this.timer = setTimeout(() => this.startDueWork(), RETRY_INTERVAL_MS);
        await Promise.all([
            this.updatesMutex.runExclusive(() => this.reconcileLocationUpdates()),
            this.attemptRequest(this.uploadMutex, () => this.uploadShare()),
            this.attemptRequest(this.stopMutex, () => this.sendPendingStops()),
        ]);
    }

    private async attemptRequest(mutex: Mutex, sendRequest: () => Promise<void>): Promise<void> {
        const { connection, adapters } = this.base;
        if (mutex.isLocked() || !connection.store.getState().isOnline || adapters.clock.now() < this.retryTimeMs)
            return;
        try {
            await mutex.runExclusive(sendRequest);
        } catch (error) {
            this.retryTimeMs = adapters.clock.now() + RETRY_INTERVAL_MS;
            throw error;
        }
    }

    private endLapsedShare(): void {
        const share = this.getShare();
        if (!share) return;
        if (share.userId !== this.base.session.getUserId()) {
            this.queueStop();
        } else if (this.base.adapters.clock.now() >= share.expiresAtMs) {
            this.store.setState({ share: null });
            this.notifyAthlete("ended");
        }
    }

    private queueStop(): void {
        const { share, pendingStops } = this.store.getState();
        if (!share) return;
        const { stopKey, url, expiresAtMs } = share;
        this.store.setState({ share: null, pendingStops: [...pendingStops, { stopKey, url, expiresAtMs }] });
    }

    private async reconcileLocationUpdates(): Promise<void> {
        const { location, adapters } = this.base;
        if (!this.getShare()) {
            if (this.updatesState !== "released") await location.releaseUpdates(LOCATION_CONSUMER);
            this.updatesState = "released";
        } else if (this.updatesState !== "acquired" && adapters.lifecycle.isForeground()) {
            const { level } = await adapters.location.getPermission();
            if (level !== "foreground" && level !== "always") return;
            await location.acquireUpdates(LOCATION_CONSUMER);
            this.updatesState = "acquired";
        }
    }

    private async uploadShare(): Promise<void> {
        const { api, adapters } = this.base;
        const share = this.getShare();
        const fix = this.sosLocation.getLastFix();
        if (!share) return;
        if (!share.url) return this.createLink(share, fix);

        // Counting from the uploaded fix also sends the last fix before a loss of signal.
        const uploadedFixTimeMs = share.uploadedFixTimeMs ?? 0;
        const isDue = Math.abs(adapters.clock.now() - uploadedFixTimeMs) >= LIVE_UPDATE_INTERVAL_MS;
        if (!fix || fix.t === uploadedFixTimeMs || !isDue) return;
        try {
            await api.call("addLivePosition", { params: { id: share.id }, body: this.convertToPosition(fix) });
            this.updateShare(share.id, { uploadedFixTimeMs: fix.t });
        } catch (error) {
            if (getRefusal(error)?.status !== 404) throw error;
            this.updateShare(share.id, { expiresAtMs: 0 });
            this.endLapsedShare();
        }
    }

    private async createLink({ id, stopKey }: LiveShare, fix: SosFix | null): Promise<void> {
        const { url, remainingMs } = await this.base.api.call("startLiveShare", {
            body: { id, stopKey, position: fix && this.convertToPosition(fix) },
        });
        const expiresAtMs = this.base.adapters.clock.now() + remainingMs;
        if (this.getShare()?.id === id) {
            this.updateShare(id, { url, expiresAtMs, uploadedFixTimeMs: fix?.t ?? null });
            this.notifyAthlete("linkReady");
        } else {
            // The share was stopped during the request, and that stop may have reached the server first.
            await this.base.api.call("endLiveShare", { body: { stopKey } });
        }
    }

    private async sendPendingStops(): Promise<void> {
        for (const { stopKey } of this.store.getState().pendingStops) {
            await this.base.api.call("endLiveShare", { body: { stopKey } });
            this.store.setState(({ pendingStops }) => ({
                pendingStops: pendingStops.filter((stop) => stop.stopKey !== stopKey),
            }));
        }
    }

    private convertToPosition({ lat, lng, accuracyM, t }: SosFix): LivePosition {
        const ageMs = Math.round(this.base.adapters.clock.now() - t);
        return {
            lat,
            lng,
            accuracyM: accuracyM && Math.min(accuracyM, MAX_LIVE_ACCURACY_M),
            ageMs: Math.min(Math.max(0, ageMs), MAX_LIVE_POSITION_AGE_MS),
        };
    }

    private notifyAthlete(event: "linkReady" | "ended"): void {
        const { lifecycle, notifications } = this.base.adapters;
        if (lifecycle.isForeground()) return;
        const notification = i18n.t(`sos.notifications.${event}`, { returnObjects: true });
        runInBackground("showNotification", notifications.showNotification(notification));
    }
}
