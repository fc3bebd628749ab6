import { z } from "zod";

// These are the card processor's exponents. ISO 4217 and `Intl` disagree with them for MGA, ISK, UGX, HUF and IDR.
const ZERO_DECIMAL_CURRENCIES = "BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF".split(" ");
const THREE_DECIMAL_CURRENCIES = "BHD JOD KWD OMR TND".split(" ");

/** An amount in the unit that the card processor charges, so that it is never converted or rounded. */
export const amountMinorSchema = z.int().min(0);

export function getCurrencyExponent(currency: string): number {
    if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
    return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

const currencyFormats = new Map<string, Intl.NumberFormat>();

/** Never rounds: a fraction is shown even in a currency that is customarily written without one. */
export function formatMoney(amountMinor: number, currency: string, languageTag: string): string {
    const exponent = getCurrencyExponent(currency);
    const amount = amountMinor / 10 ** exponent;
    const digitCount = Number.isInteger(amount) ? undefined : exponent;
    const cacheKey = `${languageTag} ${currency} ${digitCount}`;
    const currencyFormat =
        currencyFormats.get(cacheKey) ??
        new Intl.NumberFormat(languageTag, {
            style: "currency",
            currency,
            ...(digitCount && { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount }),
        });
    currencyFormats.set(cacheKey, currencyFormat);
    return currencyFormat.format(amount);
}
