import { MAX_SYNCED_DUEL_COUNT, SECOND_MS, type Duel, type RaceProgress } from "@lapwing/core";
import { runInBackground } from "../runInBackground";
import type { DuelCache } from "./DuelCache";
import { getFinishProgress, type RaceTracker } from "./RaceTracker";
import type { RealtimeSocket } from "./RealtimeSocket";

/** While a duel is open, a request at least this often reveals a dead connection and makes up for a lost event. */
const HEARTBEAT_INTERVAL_MS = 2 * SECOND_MS;

/** Reports the athlete's progress to the server, and keeps the cache up to date. One request is in flight at most. */
export class DuelSynchronizer {
    private isRequestPending = false;
    private isCacheStale = true;
    private lastRequestUptimeMs = 0;
    private reportedProgress: RaceProgress | null = null;

    constructor(
        private readonly socket: RealtimeSocket,
        private readonly cache: DuelCache,
        private readonly tracker: RaceTracker,
        /** Returns the id of the last duel that this phone started to measure. */
        private readonly getStartedDuelId: () => string | null,
    ) {
        socket.addListener("duel:accept", (duel) => cache.putDuel(duel));
        socket.addListener("duel:end", (duel) => cache.putDuel(duel));
        socket.addListener("duel:progress", ({ raceId, ...progress }) => cache.putOpponentProgress(raceId, progress));
        socket.store.subscribe(() => this.invalidateCache());
        tracker.progressStore.subscribe(() => this.sendDueRequest());
    }

    invalidateCache(): void {
        this.isCacheStale = true;
        this.sendDueRequest();
    }

    sendDueRequest(): void {
        if (this.isRequestPending || !this.socket.store.getState().isConnected) return;
        const request = this.startDueRequest();
        if (!request) return;
        this.isRequestPending = true;
        this.lastRequestUptimeMs = performance.now();
        request.catch(() => (this.isCacheStale = true));
        runInBackground(
            "synchronizeDuels",
            request.finally(() => (this.isRequestPending = false)),
        );
    }

    private startDueRequest(): Promise<void> | null {
        if (this.isCacheStale) return this.readDuels();
        const isHeartbeatDue = performance.now() - this.lastRequestUptimeMs >= HEARTBEAT_INTERVAL_MS;
        const duel = this.cache.findDuel(this.getStartedDuelId());
        if (duel?.status === "live") {
            const hasMoved = this.tracker.progressStore.getState().progress !== this.reportedProgress;
            return hasMoved || isHeartbeatDue ? this.reportProgress(duel) : null;
        }
        return isHeartbeatDue && this.cache.listOpenDuels().length > 0 ? this.readDuels() : null;
    }

    private async readDuels(): Promise<void> {
        this.isCacheStale = false;
        const raceIds = this.cache
            .listOpenDuels()
            .slice(0, MAX_SYNCED_DUEL_COUNT)
            .map(({ id }) => id);
        const duels = await this.socket.sendRequest("duel:sync", { raceIds });
        for (const duel of duels) this.cache.putDuel(duel);
        // The server omits a duel whose opponent is deleted or blocked.
        this.cache.removeDuels(({ id }) => raceIds.includes(id) && !duels.some((duel) => duel.id === id));
    }

    private async reportProgress({ id: raceId, startsAtMs }: Duel): Promise<void> {
        const { race } = this.tracker.store.getState();
        this.reportedProgress = this.tracker.progressStore.getState().progress;
        const progress = race && (getFinishProgress(race) ?? this.reportedProgress);
        // The recording ended before the finish.
        if (!progress || race.sourceId !== raceId)
            return this.cache.putDuel(await this.socket.sendRequest("duel:forfeit", { raceId }));

        const { status, opponentProgress } = await this.socket.sendRequest("duel:progress", {
            raceId,
            distanceM: progress.distanceM,
            t: Math.round(Number(startsAtMs) + progress.timeMs - race.startTimeMs),
        });
        if (status === "live") this.cache.putOpponentProgress(raceId, opponentProgress);
        else await this.readDuels();
    }
}
