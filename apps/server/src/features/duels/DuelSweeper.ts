import { SECOND_MS } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { reduceDuel, type DuelAction, type DuelState } from "./duelReducer";
import { listAllOpenDuels } from "./duels.repository";
import { transitionDuels } from "./duelTransitions";

/** A longer time without a completed sweep is an outage of this process or of its database. */
const MAX_SWEEP_GAP_MS = 15 * SECOND_MS;

/** Records which athletes are connected to this process, and ends the duels whose deadline has passed. */
export class DuelSweeper {
    /** Every athlete counts as connected until this time, so that no one loses by an outage of the server. */
    private availableSinceMs: number;
    private lastSweepUptimeMs = performance.now();

    constructor(private readonly context: ServerContext) {
        this.availableSinceMs = context.clock.now();
    }

    async sweepDuels(): Promise<void> {
        const { context } = this;
        const startUptimeMs = performance.now();
        const dueDuels = (await listAllOpenDuels(context.database)).filter(
            (duel) => reduceDuel(duel, this.createPresenceActions(duel), context.clock.now()) !== duel,
        );
        if (dueDuels.length > 0) {
            await transitionDuels(
                context,
                () => new Map(dueDuels.map((duel) => [duel.id, this.createPresenceActions(duel)])),
            );
        }
        this.lastSweepUptimeMs = startUptimeMs;
    }

    private createPresenceActions({ inviterId, inviteeId }: DuelState): DuelAction[] {
        const { clock, realtime } = this.context;
        if (performance.now() - this.lastSweepUptimeMs > MAX_SWEEP_GAP_MS) this.availableSinceMs = clock.now();
        return [inviterId, inviteeId].map((userId) => ({
            type: "presence",
            userId,
            seenAtMs: Math.max(this.availableSinceMs, clock.now() - realtime.getLocalIdleTimeMs(userId)),
        }));
    }
}
