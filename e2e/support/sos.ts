import type { PhonePage } from "./PhonePage";

export const TOKYO = { lat: 35.68123, lng: 139.76712 };

export function getSosSheet({ page }: PhonePage) {
    return page.getByRole("dialog", { name: "SOS" });
}

export function readTelephony({ page }: PhonePage) {
    return page.evaluate(() => window.lapwingTelephony.getState());
}

export function setTelephony({ page }: PhonePage, state: { hasTelephony?: boolean; hasComposerResult?: boolean }) {
    return page.evaluate((changes) => window.lapwingTelephony.setState(changes), state);
}
