import { setTimeout as delay } from "node:timers/promises";
import type { SocketInput, SocketOutput } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { createNotFoundError } from "../../http/HttpError";
import { findDuelRole, OPPOSITE_ROLES, type DuelState } from "./duelReducer";
import { transitionDuels, type DuelActionMap } from "./duelTransitions";

const BATCH_WINDOW_MS = 10;

type Batch = { actions: DuelActionMap; duels: Promise<Map<string, DuelState>> };

/** Commits the progress reports of all duels together, so that they hold one database connection at any rate. */
export class ProgressBatcher {
    private openBatch: Batch | null = null;
    private previousCommit: Promise<unknown> = Promise.resolve();

    constructor(private readonly context: ServerContext) {}

    /** @throws HttpError 404 unless `userId` takes part in the duel. */
    async reportProgress(
        userId: string,
        { raceId, ...progress }: SocketInput<"duel:progress">,
    ): Promise<SocketOutput<"duel:progress">> {
        const { actions, duels } = (this.openBatch ??= this.createBatch());
        actions.set(raceId, [...(actions.get(raceId) ?? []), { type: "progress", userId, progress }]);
        const duel = (await duels).get(raceId);
        const role = duel && findDuelRole(duel, userId);
        if (!role) throw createNotFoundError("duel", raceId);
        return { status: duel.status, opponentProgress: duel.progress[OPPOSITE_ROLES[role]] };
    }

    private createBatch(): Batch {
        const actions: DuelActionMap = new Map();
        const duels = Promise.allSettled([this.previousCommit, delay(BATCH_WINDOW_MS)]).then(() => {
            this.openBatch = null;
            return transitionDuels(this.context, () => actions);
        });
        this.previousCommit = duels;
        return { actions, duels };
    }
}
