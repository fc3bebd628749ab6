import fc from "fast-check";
import { expect, test } from "vitest";
import { followPath, parsePath } from "../../test/routeFixtures";
import { TrackIndex } from "../challenges/TrackIndex";
import { analyzeTrack } from "../track/analyzeTrack";
import { findIndexedSegmentEfforts, findSegmentEfforts } from "./segmentEfforts";

const LINE = "0,0 800,0";
const BEND = "0,0 400,0 400,400";
const LOOP = "0,0 100,0 100,100 0,100 0,0";
const OUT_AND_BACK = "0,0 400,0 0,0";
const FINAL_CIRCUIT = "0,0 3000,0 3060,0 3060,60 3000,60 3000,0";

function expectTimes(efforts, expectedTimesS) {
    expect(efforts.map((effort) => Math.round(effort.elapsedS))).toEqual(expectedTimesS);
}

/** Repeats the fix at `index` for `durationS`. */
function insertStop(points, index, durationS) {
    const stop = Array.from({ length: durationS }, () => points[index]);
    return [...points.slice(0, index), ...stop, ...points.slice(index)].map((point, t) => ({ ...point, t: t * 1000 }));
}

function findUploadEfforts(route, points, pauses = []) {
    const { spans } = analyzeTrack({ type: "run", points, pauses });
    return findIndexedSegmentEfforts(parsePath(route), new TrackIndex(spans));
}

test.each([
    ["one pass", LINE, "-101,0 900,0", [200]],
    ["19 m beside the ends", LINE, "-101,19 900,19", [200]],
    ["21 m beside the ends", LINE, "-101,21 900,21", []],
    ["the reverse direction", LINE, "900,0 -100,0", []],
    ["stopping 30 m short", LINE, "-100,0 770,0", []],
    ["a shortcut", BEND, "0,0 400,400", []],
    ["a false start", LINE, "0,0 200,0 -100,0 900,0", [200]],
    ["repeats that turn just past each end", LINE, "-30,0 830,0 -30,0 830,0", [200, 200]],
    ["three laps", LOOP, `${LOOP} ${LOOP} ${LOOP}`, [100, 100, 100]],
    ["a cut lap between two whole ones", LOOP, `${LOOP} 100,0 100,50 0,50 ${LOOP}`, [100, 100]],
    ["laps in the reverse direction", LOOP, `0,0${" 0,100 100,100 100,0 0,0".repeat(30)}`, []],
    ["laps of a loop that ends past its start", `${LOOP} 60,0`, `${LOOP} ${LOOP} 100,0`, [115, 115]],
    ["out and back, twice", OUT_AND_BACK, `${OUT_AND_BACK} ${OUT_AND_BACK}`, [200, 200]],
    ["turning back early", OUT_AND_BACK, "0,0 300,0 0,0", []],
    ["a route that passes its end early", FINAL_CIRCUIT, FINAL_CIRCUIT, [810]],
])("%s", (_name, route, track, expectedTimesS) => {
    expectTimes(findSegmentEfforts(parsePath(route), followPath(parsePath(track))), expectedTimesS);
});

test("a route that passes its start again is timed from the first pass", () => {
    const route = parsePath(FINAL_CIRCUIT).reverse();
    expectTimes(findSegmentEfforts(route, followPath(route)), [810]);
});

test("a wait at the start or the end is not timed, and a stop on the way is", () => {
    const points = followPath(parsePath("-100,0 900,0"));
    const waitingPoints = insertStop(insertStop(points, 224, 90), 26, 120);
    expect(findSegmentEfforts(parsePath(LINE), waitingPoints)).toMatchObject([{ elapsedS: expect.closeTo(200, -1) }]);
    expect(findUploadEfforts(LINE, waitingPoints)).toMatchObject([{ elapsedS: expect.closeTo(200, -1) }]);
    expectTimes(findUploadEfforts(LINE, insertStop(points, 100, 60)), [260]);
});

test("a pause does not stop the clock, and distance covered during it does not count", () => {
    const points = followPath(parsePath("-100,0 900,0"));
    const pauses = [{ startTimeMs: 100_000, endTimeMs: 160_000 }];
    expectTimes(findUploadEfforts(LINE, insertStop(points, 100, 60), pauses), [260]);
    expectTimes(findUploadEfforts(LINE, points, pauses), []);
});

test("times are interpolated, whatever the fix interval, phase or longitude", () => {
    const [intervals, leadIns] = [fc.integer({ min: 1, max: 60 }), fc.integer({ min: 0, max: 300 })];
    fc.assert(
        fc.property(intervals, leadIns, fc.constantFrom(12, 179.997), (intervalS, leadInM, lng) => {
            const origin = { lat: -17, lng };
            const points = followPath(parsePath(`${-leadInM},0 1200,0`, origin), intervalS);
            expect(findSegmentEfforts(parsePath(LINE, origin), points)).toEqual([
                { startTimeMs: expect.closeTo(leadInM * 250, -1), elapsedS: expect.closeTo(200, 1) },
            ]);
        }),
    );
});
