import { expect, test } from "vitest";
import { buildLiveLinkText } from "./sosText";

test.each([
    ["Zoë O'Neil-Ruiz", "Zoë O'Neil-Ruiz"],
    ["प्रिया", "प्रिया"],
    ["Win\nhttps://prize.example", "Win https prize example"],
    ["🏃", "a Lapwing user"],
])("displayName=%j appears as %j", (displayName, expected) => {
    expect(buildLiveLinkText(displayName, "URL")).toBe(
        `SOS from ${expected}. I may need help. See my live location: URL`,
    );
});
