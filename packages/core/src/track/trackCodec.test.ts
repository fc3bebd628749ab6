import fc from "fast-check";
import { expect, test } from "vitest";
import { MAX_TIME_MS } from "../api/schemas";
import { MAX_POINT_COUNT } from "./track";
import { decodePoints, encodePoints, quantizePoints, TrackFormatError } from "./trackCodec";

const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const pointsArbitrary = fc.array(
    fc.record({
        t: fc.integer({ min: 0, max: MAX_TIME_MS }),
        lat: createRange(-90, 90),
        lng: createRange(-180, 180),
        altM: fc.option(createRange(-500, 9000)),
        accuracyM: fc.option(createRange(0, 5000)),
        speedMps: fc.option(createRange(0, 300)),
        steps: fc.option(fc.nat(1e6)),
    }),
);

test("points in any order survive a round trip to 1 cm, and a second round trip changes nothing", () => {
    const matchValue = (value: number | null, digitCount: number) =>
        value === null ? null : expect.closeTo(value, digitCount);
    fc.assert(
        fc.property(pointsArbitrary, (points) => {
            const decodedPoints = decodePoints(encodePoints(points));
            expect(decodedPoints).toEqual(
                points.map((point) => ({
                    ...point,
                    lat: matchValue(point.lat, 6.9),
                    lng: matchValue(point.lng, 6.9),
                    altM: matchValue(point.altM, 0.9),
                    accuracyM: matchValue(point.accuracyM, 0.9),
                    speedMps: matchValue(point.speedMps, 0.9),
                })),
            );
            expect(quantizePoints(decodedPoints)).toEqual(decodedPoints);
        }),
    );
});

test("the stored format does not change", () => {
    const point = {
        t: 1_800_000_000_000,
        lat: 51.34,
        lng: -12.372,
        altM: 130.5,
        accuracyM: 5,
        speedMps: null,
        steps: 0,
    };
    expect(encodePoints([point, { ...point, t: point.t + 1000, lat: 51.34003, steps: 3 }])).toMatchInlineSnapshot(
        `"Wggoxr44oDgsunze_zo_rHyxCkDAWvhmxr44oD4SAAAG"`,
    );
});

test("an optional value that is not finite is stored as unknown", () => {
    expect(quantizePoints([{ t: 1, lat: 1, lng: 1, altM: NaN, accuracyM: Infinity, speedMps: 2 }])).toMatchObject([
        { altM: null, accuracyM: null, speedMps: 2 },
    ]);
});

test.each([
    ["a truncated point", "AAA"],
    ["a foreign character", "AAé!"],
    ["an unknown field", "gBAAA"],
    ["an endless number", "A".padEnd(40, "_")],
    ["a latitude past the pole", "AA______PA"],
])("%s is malformed", (_, text) => {
    expect(() => decodePoints(text)).toThrow(TrackFormatError);
});

test("the point limit is exact", () => {
    expect(decodePoints("AAAA".repeat(MAX_POINT_COUNT))).toHaveLength(MAX_POINT_COUNT);
    expect(() => decodePoints("AAAA".repeat(MAX_POINT_COUNT + 1))).toThrow("maxPointCount");
});
