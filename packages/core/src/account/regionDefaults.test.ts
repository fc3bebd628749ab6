import { expect, test } from "vitest";
import { getRegionDefaults } from "./regionDefaults";

test.each([
    ["US", "mi", "USD"],
    ["GB", "mi", "GBP"],
    ["LR", "mi", "LRD"],
    ["JP", "km", "JPY"],
    [null, "km", "USD"],
])("%s defaults to %s and %s", (countryCode, units, currency) => {
    expect(getRegionDefaults(countryCode)).toEqual({ units, currency });
});
