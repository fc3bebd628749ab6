import { expect, test } from "vitest";
import { offsetPosition } from "../geo/geometry";
import type { ActivitySummary } from "../track/activities.contracts";
import { analyzeTrack } from "../track/analyzeTrack";
import { getGhostGap, getGhostRaceSeconds, locateGhost, suggestGhosts } from "./ghost";

/** 4 m/s for 200 s, with a pause of 5 min after the first 100 s. */
const ghostSamples = analyzeTrack({
    type: "run",
    pauses: [{ startTimeMs: 100_000, endTimeMs: 400_000 }],
    points: Array.from({ length: 202 }, (_, index) => ({
        ...offsetPosition({ lat: 51, lng: 12 }, { x: 0, y: 4 * (index > 100 ? index - 1 : index) }),
        t: (index > 100 ? index + 299 : index) * 1000,
        altM: null,
        accuracyM: 5,
        speedMps: null,
    })),
}).spans.flat();

test("the ghost skips its own pause and waits at its finish", () => {
    expect(locateGhost(ghostSamples, 150)?.distanceM).toBeCloseTo(600);
    expect(locateGhost(ghostSamples, 999)?.distanceM).toBeCloseTo(800);
});

test("the gap is positive ahead of the ghost and negative behind it", () => {
    expect(getGhostGap(ghostSamples, 640, 150)).toEqual({
        distanceM: expect.closeTo(40),
        durationS: expect.closeTo(10),
    });
    expect(getGhostGap(ghostSamples, 380, 105)).toEqual({
        distanceM: expect.closeTo(-40),
        durationS: expect.closeTo(-10),
    });
});

test("the race time excludes the countdown and the athlete's pauses", () => {
    const pauses = [
        { startTimeMs: 2000, endTimeMs: 12_000 },
        { startTimeMs: 30_000, endTimeMs: Infinity },
    ];
    expect([5000, 20_000, 90_000].map((timeMs) => getGhostRaceSeconds(10_000, pauses, timeMs))).toEqual([0, 8, 18]);
});

test("the fastest run and ride are suggested, but no sprint and no drive", () => {
    const activities = [
        ["slow run", "run", 5000, 2.5],
        ["ride", "ride", 20_000, 7],
        ["sprint", "run", 400, 6],
        ["drive", "run", 9000, 15],
        ["fast run", "run", 1000, 4],
    ].map(([id, type, distanceM, avgSpeedMps]) => ({ id, type, stats: { distanceM, avgSpeedMps } }) as ActivitySummary);
    expect(suggestGhosts(activities).map(({ id }) => id)).toEqual(["fast run", "ride"]);
});
