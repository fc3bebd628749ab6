import fc from "fast-check";
import { expect, test } from "vitest";
import { getDistanceM, offsetPosition, projectPosition, type LatLng } from "../geo/geometry";
import { getPathLengthM, resamplePath } from "../geo/path";
import { createSeededRandom } from "../random/seededRandom";
import { hideRouteEnds, MIN_HIDDEN_RADIUS_M } from "./routePrivacy";

const DOORSTEP = { lat: 51.34, lng: 12.372 };

const buildPath = (origin: LatLng, ...offsets: [number, number][]) =>
    offsets.map(([x, y]) => offsetPosition(origin, { x, y }));
const hidePath = (path: LatLng[], seed = "seed") => hideRouteEnds({ paths: [path], sharpTurns: [] }, seed).paths;
const getMean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

test("no line or turn marker comes within 200 m of the start or the end", () => {
    const originArbitrary = fc.record({
        lat: fc.double({ min: -80, max: 80, noNaN: true }),
        lng: fc.oneof(fc.constant(180), fc.double({ min: -180, max: 180, noNaN: true })),
    });
    const coordinateArbitrary = fc.integer({ min: -1500, max: 1500 });
    const offsetsArbitrary = fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 2 });
    fc.assert(
        fc.property(
            originArbitrary,
            fc.array(offsetsArbitrary, { minLength: 1, maxLength: 3 }),
            fc.boolean(),
            fc.uuid(),
            (origin, spans, hasLongEdges, seed) => {
                const corners = spans.map((offsets) => buildPath(origin, ...offsets));
                const paths = hasLongEdges ? corners : corners.map((path) => resamplePath(path, 25));
                const sharpTurns = corners.flat().map((corner) => ({ ...corner, angleDeg: 90 }));
                const route = hideRouteEnds({ paths, sharpTurns }, seed);
                const shown = [...route.paths.flatMap((path) => resamplePath(path, 10)), ...route.sharpTurns];
                for (const end of [sharpTurns[0]!, sharpTurns.at(-1)!]) {
                    const distancesM = shown.map((position) => getDistanceM(end, position));
                    expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(MIN_HIDDEN_RADIUS_M);
                }
            },
        ),
    );
});

test("at most 550 m of a straight route is hidden at each end", () => {
    const path = resamplePath(buildPath(DOORSTEP, [0, 0], [0, 5000]), 5);
    fc.assert(
        fc.property(fc.uuid(), (seed) => {
            const [visiblePath, ...otherPaths] = hidePath(path, seed);
            expect(otherPaths).toEqual([]);
            expect(getPathLengthM(visiblePath!)).toBeGreaterThan(5000 - 2 * 555);
        }),
    );
});

test("a route that passes the doorstep halfway is split there, also between two distant fixes", () => {
    const corners = buildPath(DOORSTEP, [0, 0], [0, 900], [-900, 900], [-900, 0], [900, 0], [900, 900], [3000, 900]);
    expect(hidePath(resamplePath(corners, 5))).toHaveLength(2);
    expect(hidePath(corners)).toEqual([corners.slice(1, 4), corners.slice(4, 6)]);
});

test("a short or empty route leaves nothing", () => {
    const sharpTurns = [{ ...DOORSTEP, angleDeg: 90 }];
    expect(hidePath(resamplePath(buildPath(DOORSTEP, [0, 0], [0, 390]), 5))).toEqual([]);
    expect(hideRouteEnds({ paths: [], sharpTurns }, "seed")).toEqual({ paths: [], sharpTurns: [] });
});

test("averaging many activities from one doorstep does not converge on it", () => {
    const getRandom = createSeededRandom("doorstep");
    const getEstimateErrorM = (seed: string, activityCount: number) => {
        const exits = Array.from({ length: activityCount }, (_, index) => {
            const angleRad = (2 * Math.PI * index) / activityCount;
            const path = buildPath(
                DOORSTEP,
                [20 * getRandom() - 10, 20 * getRandom() - 10],
                [1300 * Math.cos(angleRad), 1300 * Math.sin(angleRad)],
            );
            return projectPosition(DOORSTEP, hidePath(resamplePath(path, 10), seed)[0]![0]!);
        });
        // The mean of the exits of evenly spread rays lies halfway between their origin and the circle's center.
        return 2 * Math.hypot(getMean(exits.map(({ x }) => x)), getMean(exits.map(({ y }) => y)));
    };
    const seeds = Array.from({ length: 40 }, (_, index) => `athlete-${index}`);
    for (const activityCount of [8, 200]) {
        expect(getMean(seeds.map((seed) => getEstimateErrorM(seed, activityCount)))).toBeGreaterThan(80);
    }
});
