// moment-timezone carries its own zone data. Libraries that ask Intl fail under Hermes, which lacks the `longOffset`
// format and, on iOS, rejects valid names such as Asia/Kolkata.
import moment, { type Moment } from "moment-timezone";

const TIME_ZONE_NAMES = new Set(moment.tz.names());

export function isKnownTimeZone(timeZone: string): boolean {
    return TIME_ZONE_NAMES.has(timeZone);
}

/** Returns a known zone with the offsets of the system's clock. */
export function guessTimeZone(): string {
    return moment.tz.guess();
}

/** The result is mutable: `add`, `set` and `startOf` change it. */
export function getLocalTime(timeMs: number, timeZone: string): Moment {
    return moment.tz(timeMs, timeZone);
}
