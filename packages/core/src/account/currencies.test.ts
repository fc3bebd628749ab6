import { expect, test } from "vitest";
import { searchCurrencies } from "./currencies";

test.each([" chf ", "ＣＨＦ", "swiss fr", "Switzerland", "SCHWEIZ"])("%j finds the Swiss franc", (searchText) => {
    expect(searchCurrencies(searchText)).toEqual(["CHF"]);
});

test("an empty search lists each currency once, and no metal or fund", () => {
    const codes = searchCurrencies("");
    expect(codes.filter((code) => code === "EUR")).toHaveLength(1);
    expect(codes).not.toContain("XAU");
});
