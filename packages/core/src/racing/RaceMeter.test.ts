import fc from "fast-check";
import { expect, test } from "vitest";
import { offsetPosition } from "../geo/geometry";
import type { TrackPoint } from "../track/track";
import { RaceMeter } from "./RaceMeter";

/** Returns a fix per second, `getDistanceM` north of an origin. */
function buildPoints(count: number, getDistanceM: (timeS: number) => number): TrackPoint[] {
    return Array.from({ length: count }, (_, timeS) => ({
        ...offsetPosition({ lat: 51, lng: 12 }, { x: 0, y: getDistanceM(timeS) }),
        t: timeS * 1000,
        altM: null,
        accuracyM: 5,
        speedMps: null,
    }));
}

test("start and finish are interpolated between fixes, however the fixes are batched", () => {
    const speedsMps = fc.double({ min: 2, max: 10, noNaN: true });
    const startTimesMs = fc.integer({ min: 1, max: 9999 });
    fc.assert(
        fc.property(speedsMps, startTimesMs, fc.integer({ min: 1, max: 70 }), (speedMps, startTimeMs, batchSize) => {
            const points = buildPoints(70, (timeS) => timeS * speedMps);
            const meter = new RaceMeter({ type: "run", distanceM: 100, startTimeMs });
            for (let count = 0; count < points.length; count += batchSize)
                meter.measureTrack({ points: points.slice(0, count), pauses: [] });
            const { distanceM, timeMs } = meter.measureTrack({ points, pauses: [] });
            expect(distanceM).toBe(100);
            expect(Math.abs(timeMs - startTimeMs - 100_000 / speedMps)).toBeLessThan(1);
        }),
    );
});

test("a stray fix beyond the finish does not end the race", () => {
    const points = buildPoints(12, (timeS) => (timeS === 8 ? 300 : timeS * 5));
    const meter = new RaceMeter({ type: "run", distanceM: 100, startTimeMs: 0 });
    expect(meter.measureTrack({ points, pauses: [] }).distanceM).toBeCloseTo(50, 0);
});

test("distance covered during a pause does not count", () => {
    const points = buildPoints(60, (timeS) => timeS * 5);
    const meter = new RaceMeter({ type: "run", distanceM: 100, startTimeMs: 0 });
    const { timeMs } = meter.measureTrack({ points, pauses: [{ startTimeMs: 10_000, endTimeMs: 30_000 }] });
    expect(timeMs).toBe(40_000);
});
