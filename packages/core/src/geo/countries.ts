import { countries } from "countries-list";
import { foldText } from "../text/foldText";

export type Country = { code: string; name: string };

const COUNTRY_BY_CODE: Record<string, { name: string; native: string; alias?: string[] }> = countries;

/** Returns the English name. */
export function getCountryName(countryCode: string): string {
    return COUNTRY_BY_CODE[countryCode]?.name ?? countryCode;
}

/** Matches the code, and the English, native and other names, in any letter case and with or without accents. */
export function searchCountries(searchText: string): Country[] {
    const foldName = (name: string): string => foldText(name).replace(/[\s'’.-]/g, "");
    const query = foldName(searchText);
    return Object.entries(COUNTRY_BY_CODE)
        .filter(
            ([code, { name, native, alias = [] }]) =>
                foldName(code) === query || [name, native, ...alias].some((text) => foldName(text).includes(query)),
        )
        .map(([code, { name }]) => ({
            code,
            name,
            sortKey: `${foldName(name).startsWith(query) ? 0 : 1}${foldText(name)}`,
        }))
        .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
        .map(({ code, name }) => ({ code, name }));
}
