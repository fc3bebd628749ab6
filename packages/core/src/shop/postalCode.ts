import { parseDigits } from "libphonenumber-js/min";

function listSeparatedForms(code: string, separator: string): string[] {
    return [...code].slice(1).map((_, index) => code.slice(0, index + 1) + separator + code.slice(index + 1));
}

/** Lists the spellings of a code without separators, the customary one first. */
function listSpellings(code: string): string[] {
    const spacedForms = listSeparatedForms(code, " ");
    return [...listSeparatedForms(code, "-"), ...(/\D/.test(code) ? [...spacedForms, code] : [code, ...spacedForms])];
}

/** Returns the spelling of `text` that matches `pattern`, whatever its case, digits, separators or country prefix. */
export function normalizePostalCode(text: string, countryCode: string, pattern: string): string | undefined {
    const typedCode = text
        .normalize("NFKC")
        .toUpperCase()
        .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit);
    const code = typedCode.replace(/[^\p{L}\p{N}]|ー/gu, "");
    const unprefixedCode = code.startsWith(countryCode) ? code.slice(countryCode.length) : code;
    const matcher = new RegExp(`^(?:${pattern})$`);
    return [...[code, unprefixedCode, countryCode + code].flatMap(listSpellings), typedCode].find((spelling) =>
        matcher.test(spelling),
    );
}
