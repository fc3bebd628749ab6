import { expect, test } from "vitest";
import { analyzeTrack, encodeThumbnailPolylines } from "./analyzeTrack";
import { buildElevationProfile } from "./elevationProfile";
import { buildGpx } from "./gpx";
import { computeSplits } from "./splits";
import { TrackAccumulator } from "./statistics/TrackAccumulator";
import { buildPoints, START_TIME_MS, STEADY_RUN } from "./test/buildTrack";
import type { Track, TrackPoint } from "./track";

function analyzeRun(points: TrackPoint[], overrides?: Partial<Track>) {
    return analyzeTrack({ type: "run", pauses: [], points, ...overrides });
}

function buildRunWithStop(durationS: number) {
    return buildPoints(STEADY_RUN, { durationS: 60 }, { durationS, speedMps: 0 }, { durationS: 60 });
}

test.each([0, 1])("%i points give zeros", (pointCount) => {
    expect(analyzeRun(buildRunWithStop(0).slice(0, pointCount))).toEqual({
        spans: [],
        stats: {
            distanceM: 0,
            movingSeconds: 0,
            elevGainM: 0,
            maxSpeedMps: 0,
            avgSpeedMps: 0,
            cadenceSpm: null,
            sharpTurns: [],
        },
    });
});

test("auto-pause removes a stop of 10 s from its start, unless it is switched off", () => {
    expect(analyzeRun(buildRunWithStop(9)).stats.movingSeconds).toBe(129);
    expect(analyzeRun(buildRunWithStop(10)).stats.movingSeconds).toBe(120);
    expect(analyzeRun(buildRunWithStop(300), { isAutoPauseEnabled: false }).stats.movingSeconds).toBe(420);
});

test("a stop is removed when the receiver reports nothing during it", () => {
    const points = buildRunWithStop(40).filter((_, index) => index <= 60 || index >= 100);
    expect(analyzeRun(points).stats.movingSeconds).toBe(120);
});

test("fixes are thinned to at most 5 per second, which bounds the work per fix", () => {
    const { spans } = analyzeRun(buildPoints({ ...STEADY_RUN, intervalS: 1 / 8 }, { durationS: 60 }));
    expect(spans.flat()).toHaveLength(4 * 60 + 1);
});

test("live figures trail by one fix, through a stop and a departure", () => {
    const accumulator = new TrackAccumulator({ type: "run", pauses: [] });
    const liveStats = buildRunWithStop(60).map((point) => {
        accumulator.addPoints([point]);
        return accumulator.getLiveStats();
    });
    expect(liveStats[31]).toMatchObject({
        distanceM: expect.closeTo(90),
        currentSpeedMps: expect.closeTo(3),
        timeMs: START_TIME_MS + 30_000,
    });
    expect(liveStats[71]).toMatchObject({ isAutoPaused: true, movingSeconds: 60, currentSpeedMps: 0 });
    expect(liveStats[123]).toMatchObject({ isAutoPaused: false, movingSeconds: 62, distanceM: expect.closeTo(186) });
});

test.each([
    ["a reading at every fix", (second: number) => 3 * second, 180],
    ["a reading that catches up at the end", (second: number) => (second < 600 ? 0 : 1800), 180],
    ["a counter that restarts", (second: number) => 3 * (second % 400), 180],
    ["a reading that never catches up", (second: number) => 3 * Math.min(second, 60), null],
    ["no reading", () => null, null],
])("cadence with %s", (_, getSteps, expectedSpm) => {
    const points = buildPoints(STEADY_RUN, { durationS: 600 }).map((point, index) => ({
        ...point,
        steps: getSteps(index),
    }));
    expect(analyzeRun(points).stats.cadenceSpm).toBe(expectedSpm);
    expect(analyzeRun(points, { type: "ride" }).stats.cadenceSpm).toBeNull();
});

test("splits use moving time and end with the remainder", () => {
    const points = buildPoints(
        STEADY_RUN,
        { durationS: 250, speedMps: 4, climbM: 20 },
        { durationS: 100, speedMps: 5 },
        { durationS: 90, speedMps: 0 },
        { durationS: 160, speedMps: 5 },
    );
    expect(computeSplits(analyzeRun(points).spans.flat(), 1000)).toEqual([
        { lengthM: 1000, avgSpeedMps: expect.closeTo(4), elevChangeM: expect.closeTo(20) },
        { lengthM: 1000, avgSpeedMps: expect.closeTo(5), elevChangeM: 0 },
        { lengthM: expect.closeTo(300), avgSpeedMps: expect.closeTo(5), elevChangeM: 0 },
    ]);
});

test("the elevation profile spans the distance, and is empty without altitude", () => {
    const samples = analyzeRun(buildPoints(STEADY_RUN, { durationS: 1000, climbM: 100 })).spans.flat();
    const profile = buildElevationProfile(samples, 11);
    expect(profile).toHaveLength(11);
    expect(profile[5]).toEqual({ distanceM: expect.closeTo(1500), altM: expect.closeTo(850, 0) });
    const flatSamples = samples.map((sample) => ({ ...sample, altM: null }));
    expect(buildElevationProfile(flatSamples, 11)).toEqual([]);
});

test("a thumbnail stays small with a thousand pauses", () => {
    const pauses = Array.from({ length: 1000 }, (_, index) => {
        const startTimeMs = START_TIME_MS + index * 10_000;
        return { startTimeMs, endTimeMs: startTimeMs + 2000 };
    });
    const polylines = encodeThumbnailPolylines(analyzeRun(buildPoints(STEADY_RUN, { durationS: 10_000 }), { pauses }));
    expect(polylines).toHaveLength(40);
});

test("GPX has one segment per span and omits an unknown altitude", () => {
    const point = { t: START_TIME_MS, lat: 1e-7, lng: -12.5, altM: 3, accuracyM: null, speedMps: null };
    expect(
        buildGpx("ride", [[point], [{ ...point, altM: null }]])
            .split("\n")
            .slice(2),
    ).toEqual([
        "<trk><type>cycling</type>",
        "<trkseg>",
        '<trkpt lat="0.0000001" lon="-12.5000000"><ele>3.0</ele><time>2027-01-04T00:00:00.000Z</time></trkpt>',
        "</trkseg>",
        "<trkseg>",
        '<trkpt lat="0.0000001" lon="-12.5000000"><time>2027-01-04T00:00:00.000Z</time></trkpt>',
        "</trkseg>",
        "</trk>",
        "</gpx>",
        "",
    ]);
});
