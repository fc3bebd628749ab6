import { expect, test } from "vitest";
import { followPath, parsePath } from "../../test/routeFixtures";
import { getPathLengthM } from "../geo/path";
import { analyzeTrack } from "../track/analyzeTrack";
import { cutStretch, findStretchProblem, getDefaultStretch } from "./segmentStretch";

const LAPS = `0,0${" 100,0 100,100 0,100 0,0".repeat(4)}`;

function listSamples(corners, pauses = []) {
    return analyzeTrack({ type: "run", points: followPath(parsePath(corners)), pauses }).spans.flat();
}

test("a stretch is interpolated and clamped, and by default avoids the activity's ends", () => {
    const samples = listSamples("0,0 900,0");
    expect(getPathLengthM(cutStretch(samples, { startDistanceM: 101, endDistanceM: 503 }))).toBeCloseTo(402);
    expect(getPathLengthM(cutStretch(samples, { startDistanceM: 100, endDistanceM: 1e9 }))).toBeCloseTo(800);
    expect(getDefaultStretch(900)).toEqual({ startDistanceM: 300, endDistanceM: 600 });
});

test.each([
    ["0,0 900,0", 100, 300, null],
    ["0,0 900,0", 100, 299, "tooShort"],
    ["0,0 900,0", 600, 100, "tooShort"],
    ["0,0 51000,0", 0, 50_001, "tooLong"],
    ["0,0 500,0 0,0", 0, 1000, null],
    [LAPS, 50, 450, null],
    [LAPS, 50, 850, "repeatsLap"],
])("on %s, the stretch from %i to %i m has the problem %s", (corners, startDistanceM, endDistanceM, expected) => {
    expect(findStretchProblem(cutStretch(listSamples(corners), { startDistanceM, endDistanceM }))).toBe(expected);
});

test("a stretch cannot include distance covered during a pause", () => {
    const samples = listSamples("0,0 1500,0", [{ startTimeMs: 100_000, endTimeMs: 150_000 }]);
    expect(findStretchProblem(cutStretch(samples, { startDistanceM: 200, endDistanceM: 700 }))).toBe("crossesPause");
    expect(findStretchProblem(cutStretch(samples, { startDistanceM: 450, endDistanceM: 700 }))).toBeNull();
});
