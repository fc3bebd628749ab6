import { sql } from "kysely";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { DUEL_ROLES, OPPOSITE_ROLES, reduceDuel, type DuelAction, type DuelState } from "./duelReducer";
import { lockDuels, updateDuels } from "./duels.repository";
import { buildDuelViews } from "./duelViews";

/** The actions for each duel id. */
export type DuelActionMap = Map<string, DuelAction[]>;

type DuelTransition = { previous: DuelState; next: DuelState };

/**
 * Changes duels under their row locks, which is what makes a result unique among processes, and then tells their
 * athletes. `prepareActions` runs first, in the same transaction. Returns the new state of each duel that exists.
 */
export async function transitionDuels(
    context: ServerContext,
    prepareActions: (transaction: Database) => DuelActionMap | Promise<DuelActionMap>,
): Promise<Map<string, DuelState>> {
    const transitions = await context.database.transaction().execute(async (transaction) => {
        const nowMs = context.clock.now();
        const actions = await prepareActions(transaction);
        const duels = await lockDuels(transaction, [...actions.keys()]);
        const results = duels.map((previous) => ({
            previous,
            next: reduceDuel(previous, actions.get(previous.id) ?? [], nowMs),
        }));
        const changedDuels = results.flatMap(({ previous, next }) => (next === previous ? [] : next));
        await updateDuels(transaction, changedDuels);
        // Phones repeat their progress every second, so only a change of status has to wait for the disk.
        if (results.every(({ previous, next }) => next.status === previous.status))
            await sql`SET LOCAL synchronous_commit = off`.execute(transaction);
        return results;
    });
    await Promise.all(transitions.map((transition) => announceTransition(context, transition)));
    return new Map(transitions.map(({ next }) => [next.id, next]));
}

async function announceTransition(context: ServerContext, { previous, next }: DuelTransition): Promise<void> {
    const { realtime } = context;
    for (const role of DUEL_ROLES) {
        const userId = next[`${role}Id`];
        const { distanceM, t } = next.progress[OPPOSITE_ROLES[role]];
        if (next.status !== previous.status) {
            const [view] = await buildDuelViews(context, userId, [next]);
            if (view) realtime.emitToUser(userId, next.status === "live" ? "duel:accept" : "duel:end", view);
        } else if (t !== previous.progress[OPPOSITE_ROLES[role]].t) {
            realtime.emitToUser(userId, "duel:progress", { raceId: next.id, distanceM, t });
        }
    }
}
