import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMoney, getCurrencyExponent } from "./money";

test("a displayed amount reads back as exactly the charged amount", () => {
    const currencies = fc.constantFrom(...Intl.supportedValuesOf("currency"));
    const amounts = fc.tuple(fc.nat(), fc.constantFrom(1, 10, 100)).map(([count, step]) => count * step);
    fc.assert(
        fc.property(currencies, amounts, (currency, amountMinor) => {
            const [digits] = formatMoney(amountMinor, currency, "en-US")
                .replaceAll(",", "")
                .match(/\d[\d.]*/);
            expect(Math.round(Number(digits) * 10 ** getCurrencyExponent(currency))).toBe(amountMinor);
        }),
        { numRuns: 1000 },
    );
});
