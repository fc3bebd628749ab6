import { isDuelOpen, type SocketInput, type SocketOutput } from "@lapwing/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import type { BaseServices } from "../createBaseServices";
import { runInBackground } from "../runInBackground";
import type { PersistedStore } from "../storage/StoreRegistry";
import { DuelCache, getInviteExpiryTimeMs, type CachedDuel } from "./DuelCache";
import { DuelSynchronizer } from "./DuelSynchronizer";
import { notifyInBackground } from "./notifyInBackground";
import type { PushGateway } from "./pushGateway";
import { describeDuelEnd } from "./raceText";
import type { RaceTracker } from "./RaceTracker";
import type { RealtimeSocket } from "./RealtimeSocket";

const LOCATION_CONSUMER = "duelInvite";
const MAX_JOINED_DUEL_COUNT = 20;

/** Offline behaviour: a live duel keeps measuring and catches up after reconnecting. Every command needs the server. */
export class DuelService {
    readonly cache: DuelCache;
    private readonly synchronizer: DuelSynchronizer;
    /** The duels that were sent or accepted on this phone. The athlete's other phones must not start recording. */
    private readonly joinedStore: PersistedStore<{ duelIds: string[]; startedDuelId: string | null }>;
    private readonly mutex = new Mutex();
    private isHoldingLocation = false;

    constructor(
        private readonly base: BaseServices,
        private readonly socket: RealtimeSocket,
        pushGateway: PushGateway,
        private readonly tracker: RaceTracker,
    ) {
        this.cache = new DuelCache(base.adapters.clock);
        this.synchronizer = new DuelSynchronizer(
            socket,
            this.cache,
            tracker,
            () => this.joinedStore.getState().startedDuelId,
        );
        this.joinedStore = base.stores.createUserStore({
            name: "joinedDuels",
            schema: z.object({ duelIds: z.array(z.string()), startedDuelId: z.string().nullable() }),
            initialState: { duelIds: [], startedDuelId: null },
        });
        pushGateway.onMessage(async (message) => {
            if (message.kind === "duelInvite") this.cache.putDuel(message.duel);
        });
        base.session.onUserChange(() => this.cache.removeDuels(() => true));
        base.connection.addSyncTask("readDuels", async () => this.synchronizer.invalidateCache());
        this.cache.store.subscribe((_state, previous) => {
            this.notifyOfEndedDuels(previous.duels);
            this.scheduleReconciliation();
        });
    }

    async inviteFriend(invite: Omit<SocketInput<"duel:invite">, "raceId">): Promise<SocketOutput<"duel:invite">> {
        const raceId = this.base.adapters.system.createUuid();
        await this.joinDuel(raceId);
        const output = await this.socket.sendRequest("duel:invite", { ...invite, raceId });
        this.cache.putDuel(output.duel);
        return output;
    }

    async acceptInvite(raceId: string): Promise<void> {
        await this.joinDuel(raceId);
        this.cache.putDuel(await this.socket.sendRequest("duel:accept", { raceId }));
        await this.reconcilePhone();
    }

    /** Declines a received invite, or withdraws a sent one. */
    async declineInvite(raceId: string): Promise<void> {
        this.cache.putDuel(await this.socket.sendRequest("duel:decline", { raceId }));
    }

    /** The recording continues. */
    async forfeitDuel(raceId: string): Promise<void> {
        this.cache.putDuel(await this.socket.sendRequest("duel:forfeit", { raceId }));
    }

    runTick(): void {
        this.synchronizer.sendDueRequest();
        this.scheduleReconciliation();
    }

    private joinDuel(duelId: string): Promise<void> {
        return this.joinedStore.update(({ duelIds }) => ({
            duelIds: [...new Set([duelId, ...duelIds])].slice(0, MAX_JOINED_DUEL_COUNT),
        }));
    }

    private isJoined({ id }: CachedDuel): boolean {
        return this.joinedStore.getState().duelIds.includes(id);
    }

    private notifyOfEndedDuels(previousDuels: CachedDuel[]): void {
        for (const { id } of previousDuels.filter(isDuelOpen)) {
            const duel = this.cache.findDuel(id);
            if (duel && !isDuelOpen(duel) && this.isJoined(duel)) notifyInBackground(this.base, describeDuelEnd(duel));
        }
    }

    private scheduleReconciliation(): void {
        runInBackground("reconcilePhone", this.reconcilePhone());
    }

    /** Starts the race of a duel that went live, and holds location updates while a sent invite is open. */
    private reconcilePhone(): Promise<void> {
        const { adapters, location } = this.base;
        return this.mutex.runExclusive(async () => {
            const duels = this.cache.listOpenDuels().filter((duel) => this.isJoined(duel));
            const liveDuel = duels.find(({ status }) => status === "live");
            if (liveDuel && this.joinedStore.getState().startedDuelId !== liveDuel.id) {
                const { id, type, distanceM, startsAtMs, clockOffsetMs } = liveDuel;
                const startTimeMs = Number(startsAtMs) + clockOffsetMs;
                await this.tracker.startRace({ kind: "duel", sourceId: id, type, distanceM, startTimeMs });
                await this.joinedStore.update({ startedDuelId: id });
            }

            // The updates keep the app running in a pocket, from where they could not be started.
            const isWaiting = duels.some(
                (duel) =>
                    duel.status === "invited" && duel.isInviter && adapters.clock.now() < getInviteExpiryTimeMs(duel),
            );
            if (isWaiting === this.isHoldingLocation || (isWaiting && !adapters.lifecycle.isForeground())) return;
            await (isWaiting ? location.acquireUpdates(LOCATION_CONSUMER) : location.releaseUpdates(LOCATION_CONSUMER));
            this.isHoldingLocation = isWaiting;
        });
    }
}
