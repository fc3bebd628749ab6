import fc from "fast-check";
import { expect, test } from "vitest";
import { followPath, parsePath } from "../../test/routeFixtures";
import { isRouteCompleted, RouteMatcher } from "./RouteMatcher";
import { TrackIndex } from "./TrackIndex";

const LINE = "0,0 2000,0";
const LOOP = "0,0 500,0 500,500 0,500 0,0";
const OUT_AND_BACK = "0,0 1000,0 0,0";

test.each([
    ["a line, with a warm-up and a cool-down", LINE, "-300,400 0,0 2000,0 2500,900", true],
    ["a line, 24 m beside it", LINE, "0,24 2000,24", true],
    ["a line, 26 m beside it", LINE, "0,26 2000,26", false],
    ["a line, backwards", LINE, "2000,0 0,0", false],
    ["91% of a line", LINE, "0,0 1800,0", true],
    ["89% of a line", LINE, "0,0 1750,0", false],
    ["a line, second half first", LINE, "1000,0 2000,0 1000,300 0,0 1000,0", false],
    ["a loop", LOOP, LOOP, true],
    ["a loop, backwards", LOOP, "0,0 0,500 500,500 500,0 0,0", false],
    ["a loop, with a shortcut", LOOP, "0,0 500,0 0,500 0,0", false],
    ["a loop, on the second try", LOOP, `0,0 500,0 0,500 ${LOOP}`, true],
    ["an out-and-back route", OUT_AND_BACK, OUT_AND_BACK, true],
    ["only the outward leg", OUT_AND_BACK, "0,0 1000,0", false],
    ["an out-and-back route, with an early detour", OUT_AND_BACK, "0,0 50,0 50,60 150,60 150,0 1000,0 0,0", true],
])("%s", (_name, route, track, isExpected) => {
    expect(isRouteCompleted(parsePath(route), followPath(parsePath(track)))).toBe(isExpected);
});

test("the line between sparse fixes counts, in its own direction only", () => {
    expect(isRouteCompleted(parsePath(LOOP), followPath(parsePath(LOOP), 22))).toBe(true);
    const twoFixes = followPath(parsePath(LINE), 501);
    expect(isRouteCompleted(parsePath(LINE), twoFixes)).toBe(true);
    expect(isRouteCompleted(parsePath(LINE).reverse(), twoFixes)).toBe(false);
});

test("the line across a pause does not count", () => {
    const points = followPath(parsePath(LINE));
    const isCompletedBy = (spans) => new RouteMatcher(parsePath(LINE), new TrackIndex(spans)).isCompleted();
    expect(isCompletedBy([points.slice(0, 100), points.slice(100)])).toBe(true);
    expect(isCompletedBy([points.slice(0, 100), points.slice(200)])).toBe(false);
});

test("the line across more than 10 min without a fix does not count", () => {
    expect(isRouteCompleted(parsePath(LINE), followPath(parsePath(LINE), 601))).toBe(false);
});

test("an empty route or track is not completed", () => {
    expect(isRouteCompleted([], followPath(parsePath(LINE)))).toBe(false);
    expect(isRouteCompleted(parsePath(LINE), [])).toBe(false);
});

test("any route, also across longitude 180, is completed by following it and not by half of it", () => {
    const coordinate = fc.integer({ min: -800, max: 800 });
    const corners = fc.array(fc.tuple(coordinate, coordinate), { maxLength: 8 });
    const origins = fc.record({ lat: fc.integer({ min: -75, max: 75 }), lng: fc.constantFrom(0, -73, 180, -180) });
    fc.assert(
        fc.property(corners, origins, (middleCorners, origin) => {
            const route = parsePath(["-1000,0", ...middleCorners, "1000,0"].join(" "), origin);
            const points = followPath(route);
            expect(isRouteCompleted(route, points)).toBe(true);
            expect(isRouteCompleted(route, points.slice(0, points.length / 2))).toBe(false);
        }),
    );
});
