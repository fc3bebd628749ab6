import { expect, test } from "vitest";
import { z } from "zod";
import { searchCountries } from "../geo/countries";
import { EMERGENCY_SERVICES, getEmergencyNumbers } from "./emergencyNumbers";
import table from "./emergencyNumberTable.json" with { type: "json" };

test.each(
    Object.entries({
        ...{ IN: "112", US: "911", GB: "999", AU: "000", JP: "119", NO: "113", CN: "120", BR: "192" },
        ...{ HN: "911", NI: "911", LK: "1990", SL: "117", UZ: "112", LA: "1195", " jp ": "119" },
    }),
)("the primary number of %j is %s", (countryCode, expected) => {
    expect(getEmergencyNumbers(countryCode).primary).toBe(expected);
});

test.each([null, "", "ZZ", "BV", "constructor"])("%j falls back to 112", (countryCode) => {
    expect(getEmergencyNumbers(countryCode)).toEqual({ primary: "112", primaryService: "general" });
});

test("a service without its own number gets the general one", () => {
    expect(getEmergencyNumbers("BE")).toMatchObject({ general: "112", ambulance: "112", police: "101", fire: "112" });
});

test("the fire brigade comes first where no ambulance is listed", () => {
    expect(getEmergencyNumbers("CG")).toMatchObject({ primary: "118", primaryService: "fire" });
});

test("every country that can be picked has a row", () => {
    const countryCodes = searchCountries("").map(({ code }) => code);
    expect(Object.keys(table)).toEqual(countryCodes.sort());
});

test("every row has short numbers, and either two sources or the reason for its decision", () => {
    const rowSchema = z
        .strictObject({
            numbers: z.partialRecord(z.enum(EMERGENCY_SERVICES), z.string().regex(/^\d{2,5}$/)),
            sources: z.array(z.string()),
            modelLabelled: z.string().optional(),
        })
        .refine(({ sources, modelLabelled }) => sources.length >= 2 || modelLabelled);
    expect(z.record(z.string(), rowSchema).safeParse(table).error).toBeUndefined();
});
