import fc from "fast-check";
import { expect, test } from "vitest";
import { applyCartChanges, findCartChanges } from "./cart";

const currency = fc.constantFrom("EUR", "USD");
const createLines = (fields) =>
    fc.uniqueArray(
        fc.record({ variantId: fc.constantFrom("a", "b", "c"), unitPriceMinor: fc.constantFrom(100, 200), ...fields }),
        { selector: (line) => line.variantId },
    );

test("after its changes are accepted, a cart holds what is available of it, at the quoted prices", () => {
    const carts = createLines({ currency, quantity: fc.integer({ min: 1, max: 3 }) });
    const quotes = fc.record({ currency, lines: createLines({ availableQuantity: fc.nat(3) }) });
    fc.assert(
        fc.property(carts, quotes, (lines, quote) => {
            const acceptedLines = applyCartChanges(lines, findCartChanges(lines, quote));
            for (const { variantId, quantity: cartQuantity } of lines) {
                const findLine = (candidates) => candidates.find((line) => line.variantId === variantId);
                const { availableQuantity = 0, unitPriceMinor } = findLine(quote.lines) ?? {};
                const quantity = Math.min(cartQuantity, availableQuantity);
                const expected = quantity
                    ? { variantId, quantity, unitPriceMinor, currency: quote.currency }
                    : undefined;
                expect(findLine(acceptedLines)).toEqual(expected);
            }
        }),
    );
});
