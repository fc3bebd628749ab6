import { expect, test } from "vitest";
import { searchCountries } from "./countries";

test.each([
    [" JAPAN ", "JP"],
    ["日本", "JP"],
    ["réunion", "RE"],
    ["curacao", "CW"],
    ["osterreich", "AT"],
    ["Côte d’Ivoire", "CI"],
    ["türkiye", "TR"],
    ["usa", "US"],
    ["ind", "IN"],
])("%j finds %s first", (searchText, expectedCode) => {
    expect(searchCountries(searchText)[0]?.code).toBe(expectedCode);
});
