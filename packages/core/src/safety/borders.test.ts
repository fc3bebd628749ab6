import fc from "fast-check";
import { expect, test } from "vitest";
import { getCountryName } from "../geo/countries";
import { findBorderingCountryCodes, findCountryCode } from "./borders";

test.each([
    ["Tokyo", 35.681, 139.767, "JP"],
    ["Hong Kong", 22.281, 114.158, "HK"],
    ["San Juan", 18.466, -66.118, "PR"],
    ["Saint-Denis", -20.879, 55.448, "RE"],
    ["the sea off Réunion", -20.82, 55.448, "RE"],
    ["Gibraltar", 36.14, -5.353, "GI"],
    ["Kralendijk", 12.15, -68.277, "BQ"],
    ["Willemstad", 12.108, -68.933, "CW"],
    ["Philipsburg", 18.025, -63.046, "SX"],
    ["Oranjestad", 12.52, -70.035, "AW"],
    ["the Vatican Gardens", 41.9031, 12.4505, "VA"],
    ["Lesotho, a hole in South Africa", -29.52, 28.6, "LS"],
    ["Büsingen, an enclave", 47.698, 8.69, "DE"],
    ["the sea off Bondi Beach", -33.9, 151.35, "AU"],
    ["Taveuni, west of longitude 180", -16.85, 179.99, "FJ"],
    ["Taveuni, east of longitude 180", -16.85, -179.99, "FJ"],
    ["Taveuni, on longitude 180", -16.85, 180, "FJ"],
    ["the mid-Atlantic", 30, -40, null],
    ["the North Pole", 90, 0, null],
])("%s (%d, %d) is in %s", (_name, lat, lng, expected) => {
    expect(findCountryCode({ lat, lng })).toBe(expected);
});

test("a territory's border does not bring in its sovereign state", () => {
    expect(findBorderingCountryCodes({ lat: 18.055, lng: -63.07 }, 2000).sort()).toEqual(["MF", "SX"]);
});

test("no gap remains around a tripoint", () => {
    const offset = fc.integer({ min: -500, max: 500 }).map((step) => step / 1e4);
    fc.assert(
        fc.property(offset, offset, (latOffset, lngOffset) => {
            expect(findCountryCode({ lat: 47.59 + latOffset, lng: 7.589 + lngOffset })).toMatch(/^(CH|DE|FR)$/);
        }),
    );
});

test("every position gives null or a country with a name", () => {
    const createCoordinate = (limit: number) =>
        fc.integer({ min: -limit * 100, max: limit * 100 }).map((step) => step / 100);
    fc.assert(
        fc.property(createCoordinate(90), createCoordinate(180), (lat, lng) => {
            const code = findCountryCode({ lat, lng });
            return code === null || getCountryName(code) !== code;
        }),
    );
});
