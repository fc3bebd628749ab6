import fc from "fast-check";
import { expect, test } from "vitest";
import { addSprintResult, SPRINT_DISTANCES_M, type SprintResult } from "./sprints";

const buildResult = (activityId: string, distanceM: number, durationMs: number): SprintResult => ({
    activityId,
    type: "run",
    distanceM,
    durationMs,
    startTimeMs: 0,
});

test("the ten fastest results of each distance are kept, each once", () => {
    const sprint = fc.tuple(fc.constantFrom(...SPRINT_DISTANCES_M), fc.integer({ min: 45_000, max: 200_000 }));
    fc.assert(
        fc.property(fc.array(sprint, { minLength: 25, maxLength: 60 }), (sprints) => {
            const results = sprints.map((figures, index) => buildResult(String(index), ...figures));
            const keptResults = [...results, ...results].reduce(addSprintResult, []);
            for (const distanceM of SPRINT_DISTANCES_M) {
                const listDurations = (list: SprintResult[]) =>
                    list.filter((result) => result.distanceM === distanceM).map(({ durationMs }) => durationMs);
                const sortedDurations = listDurations(results).sort((left, right) => left - right);
                expect(listDurations(keptResults)).toEqual(sortedDurations.slice(0, 10));
            }
        }),
    );
});

test("a run faster than any human is not a result", () => {
    expect(addSprintResult([], buildResult("a", 100, 8000))).toEqual([]);
    expect(addSprintResult([], buildResult("a", 100, 9600))).toHaveLength(1);
});
