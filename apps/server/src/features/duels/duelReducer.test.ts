import { HOUR_MS, MINUTE_MS, RACE_COUNTDOWN_MS } from "@lapwing/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createDuelState, reduceDuel, type DuelAction, type DuelState } from "./duelReducer";

const invite = createDuelState({
    id: "duel",
    inviterId: "ana",
    inviteeId: "ben",
    type: "run",
    distanceM: 1000,
    createdAtMs: -RACE_COUNTDOWN_MS,
});
/** Starts at time 0. */
const liveDuel = reduceDuel(invite, [{ type: "accept", userId: "ben" }], invite.createdAtMs);

const buildReport = (userId: string, distanceM: number, timeS: number): DuelAction => ({
    type: "progress",
    userId,
    progress: { distanceM, t: timeS * 1000 },
});
const reduceAt = (duel: DuelState, timeS: number, ...actions: DuelAction[]) => reduceDuel(duel, actions, timeS * 1000);
const sweepAt = (duel: DuelState, timeS: number, anaSeenAtS: number) =>
    reduceAt(duel, timeS, { type: "presence", userId: "ana", seenAtMs: anaSeenAtS * 1000 });
const nearFinish = reduceAt(liveDuel, 300, buildReport("ana", 900, 300), buildReport("ben", 900, 300));

test("only the invitee accepts, and only within 10 minutes", () => {
    const acceptAfter = (userId: string, delayMs: number) =>
        reduceDuel(invite, [{ type: "accept", userId }], invite.createdAtMs + delayMs);
    expect(acceptAfter("ana", 0)).toBe(invite);
    expect(acceptAfter("cleo", 0)).toBe(invite);
    expect(acceptAfter("ben", 10 * MINUTE_MS - 1).status).toBe("live");
    expect(acceptAfter("ben", 10 * MINUTE_MS)).toMatchObject({ status: "expired", endReason: "timeout" });
});

test.for([
    ["comes from a non-participant", buildReport("cleo", 910, 302)],
    ["runs backwards in distance", buildReport("ana", 890, 302)],
    ["runs backwards in time", buildReport("ana", 905, 299)],
    ["jumps faster than 25 m/s", buildReport("ana", 1000, 302)],
    ["hides a jump behind a future time", buildReport("ana", 1000, 330)],
] as const)("progress that %s is ignored", ([, report]) => {
    expect(reduceAt(nearFinish, 302, report)).toMatchObject({
        status: "live",
        progress: { inviter: { distanceM: 900, t: 300_000 }, invitee: { distanceM: 900, t: 300_000 } },
    });
});

test("a cyclist's average speed is ignored in a run and counts in a ride", () => {
    const report = buildReport("ana", 400, 40);
    expect(reduceAt(liveDuel, 40, report).progress.inviter.distanceM).toBe(0);
    expect(reduceAt({ ...liveDuel, type: "ride" }, 40, report).progress.inviter.distanceM).toBe(400);
});

test("the earlier finish wins even when its report arrives later", () => {
    const anaFinished = reduceAt(nearFinish, 330, buildReport("ana", 1000, 330));
    expect(anaFinished.status).toBe("live");
    expect(reduceAt(anaFinished, 345, buildReport("ben", 1000, 325)).winnerId).toBe("ben");
    expect(reduceAt(anaFinished, 331, buildReport("ben", 990, 331)).winnerId).toBe("ana");
    expect(reduceAt(anaFinished, 391)).toMatchObject({ winnerId: "ana", endReason: "finish" });
});

test("a disconnect loses only when it lasts more than 60 s", () => {
    expect(sweepAt(nearFinish, 360, 360).status).toBe("live");
    expect(sweepAt(nearFinish, 361, 361)).toMatchObject({
        winnerId: "ana",
        endReason: "disconnect",
    });
});

test("a duel expires when both athletes vanish, also one after the other", () => {
    const afterBenDeadline = sweepAt(nearFinish, 365, 320);
    expect(afterBenDeadline.status).toBe("live");
    expect(sweepAt(afterBenDeadline, 381, 320)).toMatchObject({ status: "expired", winnerId: null });
});

test("a duel that nobody finishes expires after 4 hours", () => {
    const presences = ["ana", "ben"].map((userId) => ({ type: "presence" as const, userId, seenAtMs: 4 * HOUR_MS }));
    expect(reduceDuel(nearFinish, presences, 4 * HOUR_MS).endReason).toBe("abandonment");
});

test("under any actions, progress never decreases, only a done duel has a winner, and a result is final", () => {
    const step = fc.record({
        userId: fc.constantFrom("ana", "ben", "cleo"),
        delayS: fc.nat(40),
        distanceM: fc.integer({ min: 850, max: 1050 }).map((distanceM) => Math.min(1000, distanceM)),
        command: fc.option(fc.constantFrom("accept", "decline", "forfeit"), { freq: 2 }),
    });
    fc.assert(
        fc.property(fc.array(step, { maxLength: 30 }), (steps) => {
            let [duel, timeS] = [nearFinish, 300];
            for (const { userId, delayS, distanceM, command } of steps) {
                timeS += delayS;
                const next = reduceAt(
                    duel,
                    timeS,
                    command ? { type: command, userId } : buildReport(userId, distanceM, timeS),
                );
                if (duel.status !== "live") expect(next).toBe(duel);
                expect(next.status === "done" ? ["ana", "ben"] : [null]).toContain(next.winnerId);
                expect(next.progress.inviter.distanceM).toBeGreaterThanOrEqual(duel.progress.inviter.distanceM);
                duel = next;
            }
        }),
    );
});
