import { z } from "zod";
import { countryCodeSchema, latLngSchema } from "../api/schemas";
import { DAY_MS } from "../time/durations";
import { findBorderingCountryCodes, findCountryCode } from "./borders";
import { getEmergencyNumbers } from "./emergencyNumbers";

const MAX_FIX_AGE_MS = DAY_MS;
const BORDER_RADIUS_M = 2000;

export const sosFixSchema = latLngSchema.extend({ t: z.number(), accuracyM: z.number().nullable() });
export type SosFix = z.infer<typeof sosFixSchema>;

/** `locatedCountryCode` is where the phone was at `sinceMs`. */
export const countryOverrideSchema = z.object({
    countryCode: countryCodeSchema,
    locatedCountryCode: countryCodeSchema,
    sinceMs: z.number(),
});
export type CountryOverride = z.infer<typeof countryOverrideSchema>;

type AlternativeCountry = { countryCode: string; reason: "lastFix" | "border" };

export type EmergencyCountry = {
    countryCode: string | null;
    source: "picked" | "override" | "fix" | "region" | "unknown";
    /** Other countries where the athlete may be. No two, and none with `countryCode`, share a primary number. */
    alternatives: AlternativeCountry[];
};

type CountryEvidence = {
    pickedCountryCode: string | null;
    override: CountryOverride | null;
    fix: SosFix | null;
    regionCode: string | null;
    nowMs: number;
};

/** Without a recent fix, the athlete is taken to be in the country that they chose. */
export function createCountryOverride(countryCode: string, fix: SosFix | null, nowMs: number): CountryOverride {
    const fixCountryCode = fix && nowMs - fix.t < MAX_FIX_AGE_MS ? findCountryCode(fix) : null;
    return { countryCode, locatedCountryCode: fixCountryCode ?? countryCode, sinceMs: nowMs };
}

/** Returns null once `fix` shows a move to a country other than the chosen one. */
export function applyFixToOverride(override: CountryOverride | null, fix: SosFix | null): CountryOverride | null {
    if (!override || !fix || fix.t <= override.sinceMs) return override;
    const locatedCountryCode = findCountryCode(fix);
    if (!locatedCountryCode || locatedCountryCode === override.locatedCountryCode) return override;
    return locatedCountryCode === override.countryCode ? { ...override, locatedCountryCode, sinceMs: fix.t } : null;
}

export function resolveEmergencyCountry(evidence: CountryEvidence): EmergencyCountry {
    const { pickedCountryCode, override, fix, regionCode, nowMs } = evidence;
    const fixCountryCode = fix && findCountryCode(fix);
    const candidates: Omit<EmergencyCountry, "alternatives">[] = [
        { source: "picked", countryCode: pickedCountryCode },
        { source: "override", countryCode: applyFixToOverride(override, fix)?.countryCode ?? null },
        { source: "fix", countryCode: fix && nowMs - fix.t < MAX_FIX_AGE_MS ? fixCountryCode : null },
        { source: "region", countryCode: regionCode },
    ];
    const country = candidates.find(({ countryCode }) => countryCode) ?? { source: "unknown", countryCode: null };

    const alternatives: AlternativeCountry[] = [];
    const offeredNumbers = new Set([getEmergencyNumbers(country.countryCode).primary]);
    const addAlternative = (countryCode: string, reason: AlternativeCountry["reason"]): void => {
        const { primary } = getEmergencyNumbers(countryCode);
        if (!offeredNumbers.has(primary)) alternatives.push({ countryCode, reason });
        offeredNumbers.add(primary);
    };
    if (fixCountryCode) addAlternative(fixCountryCode, "lastFix");
    if (fix) findBorderingCountryCodes(fix, BORDER_RADIUS_M).forEach((code) => addAlternative(code, "border"));
    return { ...country, alternatives };
}
