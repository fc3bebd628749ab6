import { expect, test } from "vitest";
import { normalizePhoneNumber } from "./phoneNumbers";

test.each([
    [" 07400 123 456 ", "GB", "+447400123456"],
    ["(415) 555-2671", "US", "+14155552671"],
    ["0049 1512 3456789", "FR", "+4915123456789"],
    ["０９０－１２３４－５６７８", "JP", "+819012345678"],
    ["٠٥٠١٢٣٤٥٦٧", "AE", "+971501234567"],
    ["+81 90 1234 5678", null, "+819012345678"],
    ["07400 123 456", null, null],
    ["112", "DE", null],
])("%j typed in %s becomes %s", (text, countryCode, expected) => {
    expect(normalizePhoneNumber(text, countryCode)).toBe(expected);
});
