import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";

/** Converts a number typed in international format, or in the national format of `countryCode`, to E.164. */
export function normalizePhoneNumber(text: string, countryCode: string | null): string | null {
    const defaultCountry = countryCode && isSupportedCountry(countryCode) ? countryCode : undefined;
    const phoneNumber = parsePhoneNumberFromString(text.normalize("NFKC"), defaultCountry);
    return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164: string): string {
    return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
