import { expect, test } from "vitest";
import { DAY_MS } from "../time/durations";
import { applyFixToOverride, createCountryOverride, resolveEmergencyCountry } from "./emergencyCountry";

const NOW_MS = 100 * DAY_MS;
const createFix = (lat: number, lng: number, t = NOW_MS) => ({ lat, lng, t, accuracyM: 5 });
const TOKYO = createFix(35.68, 139.77);
const OSLO = createFix(59.91, 10.75);
const OPEN_SEA = createFix(30, -40);

function resolveCountry(evidence: Partial<Parameters<typeof resolveEmergencyCountry>[0]>) {
    const defaults = { pickedCountryCode: null, override: null, fix: null, regionCode: "US", nowMs: NOW_MS };
    return resolveEmergencyCountry({ ...defaults, ...evidence });
}

test("the order is pick, override, recent fix, region, unknown", () => {
    const override = createCountryOverride("AU", TOKYO, NOW_MS - 1);
    const results = [
        { pickedCountryCode: "NO", override, fix: TOKYO },
        { override, fix: TOKYO },
        { fix: { ...TOKYO, t: NOW_MS - DAY_MS + 1 } },
        { fix: OPEN_SEA },
        { regionCode: null },
    ].map(resolveCountry);
    expect(results.map(({ source, countryCode }) => `${source} ${countryCode}`)).toEqual([
        "picked NO",
        "override AU",
        "fix JP",
        "region US",
        "unknown null",
    ]);
});

test("a fix of 24 hours yields to the region, and its country is still offered", () => {
    expect(resolveCountry({ fix: { ...TOKYO, t: NOW_MS - DAY_MS } })).toEqual({
        countryCode: "US",
        source: "region",
        alternatives: [{ countryCode: "JP", reason: "lastFix" }],
    });
});

test.each([
    ["Svinesund, 1 km from Sweden", createFix(59.105, 11.27), ["SE"]],
    ["Sarpsborg, 20 km from Sweden", createFix(59.28, 11.11), []],
    ["Kehl, where France has the same number", createFix(48.573, 7.81), []],
    ["the Triple Frontier", createFix(-25.585, -54.585), ["AR", "PY"]],
])("the neighbors offered at %s", (_name, fix, expected) => {
    const { alternatives } = resolveCountry({ fix });
    expect(alternatives.map(({ countryCode }) => countryCode).sort()).toEqual(expected);
});

test("an override outlasts fixes in the country where it was set, at sea, and from before it", () => {
    const override = createCountryOverride("AU", TOKYO, NOW_MS - 1);
    for (const fix of [TOKYO, OPEN_SEA, { ...OSLO, t: NOW_MS - 2 }, null]) {
        expect(applyFixToOverride(override, fix)).toBe(override);
    }
    expect(resolveCountry({ override, fix: OSLO })).toMatchObject({ countryCode: "NO", source: "fix" });
});

test("an override set before a trip holds on arrival, and ends on the return home", () => {
    const onArrival = applyFixToOverride(createCountryOverride("JP", OSLO, NOW_MS - 1), TOKYO);
    expect(onArrival?.countryCode).toBe("JP");
    expect(applyFixToOverride(onArrival, { ...OSLO, t: NOW_MS + 1 })).toBeNull();
});

test("an override set without a fix ends at the first fix in another country", () => {
    expect(applyFixToOverride(createCountryOverride("US", null, NOW_MS - 1), TOKYO)).toBeNull();
});
