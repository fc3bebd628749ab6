import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { offsetPosition } from "../geo/geometry";
import { analyzeTrack, computeActivityStats } from "./analyzeTrack";
import { buildPoints, createNoise, motionArbitrary, movePoint, START_TIME_MS, type Motion } from "./test/buildTrack";
import type { Pause, TrackPoint } from "./track";

function testAnyMotion(title: string, check: (motion: Motion, seed: string) => void) {
    test(title, () => fc.assert(fc.property(motionArbitrary, fc.uuid(), check)));
}

function computeStats({ type }: Motion, points: TrackPoint[], pauses: Pause[] = []) {
    return computeActivityStats({ type, points, pauses });
}

function expectWithin(actual: number, expected: number, tolerance: number) {
    expect(Math.abs(actual - expected), `actual=${actual} expected=${expected}`).toBeLessThanOrEqual(tolerance);
}

function removeFixes(points: TrackPoint[], startS: number, endS: number) {
    return points.filter(({ t }) => t <= START_TIME_MS + startS * 1000 || t >= START_TIME_MS + endS * 1000);
}

function changeFixes(points: TrackPoint[], startIndex: number, count: number, change: (fix: TrackPoint) => TrackPoint) {
    return points.map((fix, index) => (index >= startIndex && index < startIndex + count ? change(fix) : fix));
}

function prependFixes(points: TrackPoint[], distanceM: number, ...agesS: number[]) {
    return [
        ...agesS.map((ageS) => ({ ...movePoint(points[0]!, distanceM, 70), t: START_TIME_MS - ageS * 1000 })),
        ...points,
    ];
}

const HARMLESS_FAULTS: Record<string, (points: TrackPoint[], motion: Motion) => TrackPoint[]> = {
    "no fault": (points) => points,
    "a batch delivered twice": (points) => [...points.slice(0, 40), ...points.slice(10)],
    "two swapped batches": (points) => [...points.slice(20, 40), ...points.slice(0, 20), ...points.slice(40)],
    "first fixes at latitude 0, longitude 0": (points) =>
        changeFixes(prependFixes(points, 0, 4, 3, 2, 1), 0, 4, (fix) => ({ ...fix, lat: 0, lng: 0 })),
    "a displaced first fix": (points) => prependFixes(points, 500, 1),
    "a stale first fix": (points) => prependFixes(points, 500, 60),
    "a spike below the speed limit": (points, { headingDeg, intervalS }) =>
        changeFixes(points, 30, 1, (fix) => movePoint(fix, 24 * intervalS, headingDeg + 90)),
    "a burst of distant fixes": (points) => changeFixes(points, 30, 8, (fix) => movePoint(fix, 600, 0)),
    "inaccurate fixes": (points) => changeFixes(points, 30, 20, (fix) => ({ ...movePoint(fix, 9, 0), accuracyM: 31 })),
    "a reported speed of 0": (points) => points.map((fix) => ({ ...fix, speedMps: 0 })),
    "missing altitudes": (points) => points.map((fix, index) => (index % 20 ? fix : { ...fix, altM: null })),
    "short gaps": (points) => removeFixes(removeFixes(points, 60, 75), 120, 140),
    "a tunnel": (points) => removeFixes(points, 100, 340),
    "a displaced fix after a tunnel": (points, { intervalS }) =>
        changeFixes(removeFixes(points, 100, 340), 100 / intervalS + 1, 1, (fix) => movePoint(fix, 500, 0)),
};

describe("a steady 10 min keeps its statistics with", () => {
    for (const [title, addFault] of Object.entries(HARMLESS_FAULTS)) {
        testAnyMotion(title, (motion) => {
            expect(computeStats(motion, addFault(buildPoints(motion, { durationS: 600 }), motion))).toMatchObject({
                distanceM: expect.closeTo(600 * motion.speedMps, 0),
                movingSeconds: 600,
                maxSpeedMps: expect.closeTo(motion.speedMps),
                elevGainM: 0,
                sharpTurns: [],
            });
        });
    }
});

testAnyMotion("a gap over 10 min and a pause add no distance, time or height, and split the line", (motion) => {
    const points = buildPoints(motion, { durationS: 60 }, { durationS: 700, climbM: 300 }, { durationS: 60 });
    const pause = { startTimeMs: START_TIME_MS + 60_000, endTimeMs: START_TIME_MS + 760_000 };
    for (const track of [
        { points, pauses: [pause] },
        { points: removeFixes(points, 60, 760), pauses: [] },
    ]) {
        const { stats, spans } = analyzeTrack({ ...motion, ...track });
        expect(stats).toMatchObject({
            distanceM: expect.closeTo(120 * motion.speedMps, 0),
            movingSeconds: 120,
            elevGainM: 0,
        });
        expect(spans).toHaveLength(2);
    }
});

testAnyMotion("a displaced first fix after a pause is dropped", (motion) => {
    const points = buildPoints(motion, { durationS: 180 });
    const pause = { startTimeMs: START_TIME_MS + 60_000, endTimeMs: START_TIME_MS + 120_000 };
    const faultyPoints = changeFixes(points, 120 / motion.intervalS, 1, (fix) => movePoint(fix, 900, 0));
    expectWithin(computeStats(motion, faultyPoints, [pause]).distanceM, (120 - motion.intervalS) * motion.speedMps, 1);
});

testAnyMotion("a displaced first fix that repeats is not drawn and locks no fix out", (motion) => {
    const points = buildPoints(motion, { durationS: 120 });
    const { spans } = analyzeTrack({ ...motion, pauses: [], points: prependFixes(points, 500, 5, 4, 3, 2, 1) });
    expect(spans.map((span) => span.length)).toEqual([points.length]);
});

testAnyMotion("a lasting jump of the position adds no distance", (motion) => {
    const points = changeFixes(buildPoints(motion, { durationS: 600 }), 40, Infinity, (fix) => movePoint(fix, 800, 0));
    const { distanceM, maxSpeedMps } = computeStats(motion, points);
    expectWithin(distanceM, (600 - 2 * motion.intervalS) * motion.speedMps, 5);
    expectWithin(maxSpeedMps, motion.speedMps, 0.1);
});

describe.each([
    { deviationM: 1, correlationPerS: 0 },
    { deviationM: 3, correlationPerS: 0 },
    { deviationM: 3, correlationPerS: 0.8 },
    { deviationM: 3, correlationPerS: 0.95 },
    { deviationM: 5, correlationPerS: 0.99 },
])("with $deviationM m of noise that correlates by $correlationPerS per second", ({ deviationM, correlationPerS }) => {
    function addNoise(points: TrackPoint[], { intervalS }: Motion, seed: string) {
        const [drawX, drawY] = ["x", "y"].map((axis) =>
            createNoise(seed + axis, deviationM, correlationPerS ** intervalS),
        );
        return points.map((fix) => ({ ...fix, ...offsetPosition(fix, { x: drawX!(), y: drawY!() }) }));
    }

    testAnyMotion("distance is within 5% and moving time within 3%", (motion, seed) => {
        const points = buildPoints(motion, { durationS: 300 }, { durationS: 300, turnDeg: 90 });
        const { distanceM, movingSeconds } = computeStats(motion, addNoise(points, motion, seed));
        expectWithin(distanceM / (600 * motion.speedMps), 1, 0.05);
        expectWithin(movingSeconds / 600, 1, 0.03);
    });

    testAnyMotion("a 10 min stop adds at most 60 m and 60 s", (motion, seed) => {
        const points = buildPoints(motion, { durationS: 60 }, { durationS: 600, speedMps: 0 }, { durationS: 60 });
        const { distanceM, movingSeconds } = computeStats(motion, addNoise(points, motion, seed));
        expectWithin(distanceM, 120 * motion.speedMps, 60);
        expectWithin(movingSeconds, 120, 60);
    });
});

testAnyMotion("a gradual climb counts in full", (motion) => {
    expectWithin(computeStats(motion, buildPoints(motion, { durationS: 300, climbM: 60 })).elevGainM, 59, 2);
});

testAnyMotion("noisy altitude over 10 km is within 25% of a 300 m climb", (motion, seed) => {
    const drawErrorM = createNoise(seed, 3, 0.5 ** motion.intervalS);
    const durationS = 5000 / motion.speedMps;
    const points = buildPoints(motion, { durationS, climbM: 300 }, { durationS, climbM: -300 });
    const noisyPoints = points.map((fix) => ({ ...fix, altM: fix.altM! + drawErrorM() }));
    expectWithin(computeStats(motion, noisyPoints).elevGainM / 300, 1, 0.25);
});

testAnyMotion("a short sprint sets the max speed", (motion) => {
    const speedMps = 1.8 * motion.speedMps;
    const points = buildPoints(motion, { durationS: 60 }, { durationS: 10, speedMps }, { durationS: 60 });
    expectWithin(computeStats(motion, points).maxSpeedMps, speedMps, 0.1);
});

testAnyMotion("each corner is one sharp turn, and the five sharpest are kept in order", (motion) => {
    const legs = [0, 90, -40, -150, 70, 120, -80, 180].map((turnDeg) => ({ durationS: 60, turnDeg }));
    const { sharpTurns, movingSeconds } = computeStats(motion, buildPoints(motion, ...legs));
    expect(sharpTurns.map((turn) => Math.round(turn.angleDeg))).toEqual([180, 150, 120, 90, 80]);
    expect(movingSeconds).toBe(480);
});
