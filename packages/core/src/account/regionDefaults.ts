import countryToCurrency from "country-to-currency";

export const UNIT_SYSTEMS = ["km", "mi"] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];
export const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

const MILE_COUNTRY_CODES = ["US", "GB", "LR"];
const FALLBACK_CURRENCY = "USD";
const CURRENCY_BY_COUNTRY: Record<string, string | undefined> = countryToCurrency;

export function getRegionDefaults(countryCode: string | null): { units: Units; currency: string } {
    return {
        units: MILE_COUNTRY_CODES.includes(countryCode ?? "") ? "mi" : "km",
        currency: CURRENCY_BY_COUNTRY[countryCode ?? ""] ?? FALLBACK_CURRENCY,
    };
}
