import fc from "fast-check";
import { expect, test } from "vitest";
import { searchCountries } from "../geo/countries";
import { addressSchema, createEmptyAddress, formatAddressLines, listAddressFields } from "./address";

const countryCodes = searchCountries("").map(({ code }) => code);
const parseAddress = (countryCode, fields) =>
    addressSchema.safeParse({
        ...createEmptyAddress(countryCode),
        name: "Ana",
        line1: "1 High St",
        city: "Town",
        region: { US: "NY", CA: "ON", AU: "NSW" }[countryCode] ?? "Region",
        ...fields,
    });

test.each([
    ["GB", " sw1a1aa", "SW1A 1AA"],
    ["GB", "m1  1ae", "M1 1AE"],
    ["CA", "k1a-0b1", "K1A 0B1"],
    ["NL", "1012ab", "1012 AB"],
    ["US", "100011234", "10001-1234"],
    ["JP", "〒１００ー０００１", "100-0001"],
    ["PL", "00950", "00-950"],
    ["FR", "75 001", "75001"],
    ["CH", "ch-8001", "8001"],
    ["LV", "1050", "LV-1050"],
    ["EG", "١١٥١١", "11511"],
])("the %s postal code %j becomes %j", (countryCode, postalCode, expected) => {
    expect(parseAddress(countryCode, { postalCode }).data?.postalCode).toBe(expected);
});

test.each(["HK", "AE", "QA"])("%s has no postal code", (countryCode) => {
    expect(listAddressFields(countryCode).map(({ name }) => name)).not.toContain("postalCode");
    expect(parseAddress(countryCode, { postalCode: "04109" }).data?.postalCode).toBe("");
});

test("every broken field is reported at once", () => {
    const { error } = parseAddress("US", { name: " ", region: "Ontario", postalCode: "1234" });
    expect(error?.issues.map(({ path }) => path[0])).toEqual(["name", "region", "postalCode"]);
});

test("labels and lines follow the country", () => {
    expect(listAddressFields("US").map(({ label }) => label)).toEqual([
        "name",
        "line1",
        "line2",
        "city",
        "state",
        "zipCode",
    ]);
    const { data } = parseAddress("US", { line2: "Apt 4", region: " new york", postalCode: "10001" });
    expect(formatAddressLines(data)).toEqual(["Ana", "1 High St, Apt 4", "Town, NY 10001", "United States"]);
});

test("every country requires a recipient and a street", () => {
    for (const countryCode of countryCodes) {
        const requiredNames = listAddressFields(countryCode).flatMap(({ name, isRequired }) =>
            isRequired ? name : [],
        );
        expect(requiredNames, countryCode).toEqual(expect.arrayContaining(["name", "line1"]));
    }
});

test("the server leaves an address that the app normalized unchanged", () => {
    const postalCodes = fc.stringMatching(/^[a-z]{0,1}\d{2,3}[ -]?\d{1,3}$/);
    fc.assert(
        fc.property(fc.constantFrom(...countryCodes), postalCodes, (countryCode, postalCode) => {
            const { data } = parseAddress(countryCode, { postalCode });
            fc.pre(data !== undefined);
            expect(addressSchema.parse(data)).toEqual(data);
        }),
        { numRuns: 500 },
    );
});
