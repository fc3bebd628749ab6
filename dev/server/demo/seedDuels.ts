import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@lapwing/core";
import { createDuelState, reduceDuel, type DuelAction } from "@lapwing/server/features/duels/duelReducer";
import type { DemoWorld } from "./demoWorld";

/** The durations are what each athlete would need for the whole distance. */
const PAST_DUELS = [
    { ageDays: 3, type: "run", distanceM: 3000, ownDurationS: 884, friendDurationS: 903 },
    { ageDays: 9, type: "run", distanceM: 1000, ownDurationS: 262, friendDurationS: 251 },
    { ageDays: 17, type: "ride", distanceM: 10_000, ownDurationS: 1271, friendDurationS: 1342 },
    { ageDays: 25, type: "run", distanceM: 5000, ownDurationS: 1585, friendDurationS: 1498 },
] as const;

/** A duel takes place in real time, so past ones are replayed through the server's rules and inserted. */
export async function seedDuels({ backend, demoAthlete, otherAthletes }: DemoWorld): Promise<void> {
    const duels = PAST_DUELS.flatMap(({ ageDays, ownDurationS, friendDurationS, ...terms }, index) => {
        const inviteeId = otherAthletes[index]?.id;
        if (!inviteeId) return [];
        const createdAtMs = backend.clock.now() - ageDays * DAY_MS;
        const invite = createDuelState({
            ...terms,
            id: randomUUID(),
            inviterId: demoAthlete.id,
            inviteeId,
            createdAtMs,
        });
        const liveDuel = reduceDuel(invite, [{ type: "accept", userId: inviteeId }], createdAtMs + MINUTE_MS);

        const winningDurationS = Math.min(ownDurationS, friendDurationS);
        const t = Number(liveDuel.startsAtMs) + winningDurationS * SECOND_MS;
        const buildReport = (userId: string, durationS: number): DuelAction => ({
            type: "progress",
            userId,
            progress: { t, distanceM: (terms.distanceM * winningDurationS) / durationS },
        });
        return reduceDuel(
            liveDuel,
            [buildReport(demoAthlete.id, ownDurationS), buildReport(inviteeId, friendDurationS)],
            t,
        );
    });
    await backend.database.insertInto("duels").values(duels).execute();
}
