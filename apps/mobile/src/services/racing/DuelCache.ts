import { DUEL_INVITE_LIFETIME_MS, isDuelOpen, type Clock, type Duel, type DuelProgress } from "@lapwing/core";
import { createStore } from "zustand/vanilla";

const STATUS_ORDER: Record<Duel["status"], number> = { invited: 0, live: 1, done: 2, declined: 2, expired: 2 };

/** `clockOffsetMs` is the phone's clock minus the server's. */
export type CachedDuel = Duel & { clockOffsetMs: number };

/** Returns the time on the phone's clock at which the invite expires. */
export function getInviteExpiryTimeMs({ createdAtMs, clockOffsetMs }: CachedDuel): number {
    return createdAtMs + DUEL_INVITE_LIFETIME_MS + clockOffsetMs;
}

/** What this process knows of the server's duels. Events and responses overtake each other, so nothing goes back. */
export class DuelCache {
    /** Newest first. */
    readonly store = createStore<{ duels: CachedDuel[] }>(() => ({ duels: [] }));

    constructor(private readonly clock: Clock) {}

    findDuel(duelId: string | null): CachedDuel | undefined {
        return this.store.getState().duels.find(({ id }) => id === duelId);
    }

    listOpenDuels(): CachedDuel[] {
        return this.store.getState().duels.filter(isDuelOpen);
    }

    putDuel(duel: Duel): void {
        const cachedDuel = this.findDuel(duel.id);
        if (!cachedDuel || STATUS_ORDER[duel.status] > STATUS_ORDER[cachedDuel.status]) {
            this.replaceDuel({ ...duel, clockOffsetMs: this.clock.now() - duel.serverTimeMs });
        } else if (cachedDuel.status === "live" && duel.status === "live") {
            this.replaceDuel({ ...cachedDuel, ownProgress: duel.ownProgress });
            this.putOpponentProgress(duel.id, duel.opponentProgress);
        }
    }

    putOpponentProgress(duelId: string, opponentProgress: DuelProgress): void {
        const duel = this.findDuel(duelId);
        if (duel?.status === "live" && opponentProgress.t > duel.opponentProgress.t)
            this.replaceDuel({ ...duel, opponentProgress });
    }

    removeDuels(shouldRemove: (duel: Duel) => boolean): void {
        const { duels } = this.store.getState();
        if (duels.some(shouldRemove)) this.store.setState({ duels: duels.filter((duel) => !shouldRemove(duel)) });
    }

    private replaceDuel(duel: CachedDuel): void {
        const otherDuels = this.store.getState().duels.filter(({ id }) => id !== duel.id);
        this.store.setState({
            duels: [duel, ...otherDuels].sort((left, right) => right.createdAtMs - left.createdAtMs),
        });
    }
}
