import { currencies } from "countries-list/currencies";
import { searchCountries } from "../geo/countries";
import { foldText } from "../text/foldText";
import { getRegionDefaults } from "./regionDefaults";

const CURRENCY_BY_CODE: Record<string, { name: string }> = currencies;

/** Returns the English name. */
export function getCurrencyName(currency: string): string {
    return CURRENCY_BY_CODE[currency]?.name ?? currency;
}

function findCountryCurrencies(searchText: string): Set<string> {
    return new Set(searchCountries(searchText).map(({ code }) => getRegionDefaults(code).currency));
}

/** Returns the codes of the currencies in use that match by their code, their name or a country that uses them. */
export function searchCurrencies(searchText: string): string[] {
    const query = foldText(searchText);
    const countryMatches = findCountryCurrencies(searchText);
    return [...findCountryCurrencies("")]
        .filter((code) => countryMatches.has(code) || foldText(`${code} ${getCurrencyName(code)}`).includes(query))
        .sort();
}
