import { METERS_PER_UNIT, type ActivityType, type Units } from "@lapwing/core";
import { i18n } from "./i18n";

const METERS_PER_FOOT = 0.3048;
const SECONDS_PER_HOUR = 3600;
/** Below this speed a pace would run into hours. */
const MIN_PACE_SPEED_MPS = 0.3;

/** A formatted figure. Screens draw the unit smaller than the value. */
export type Quantity = { value: string; unit?: string };

export function joinQuantity({ value, unit }: Quantity): string {
    return unit ? `${value} ${unit}` : value;
}

/** Formats as `m:ss` or `h:mm:ss`. */
export function formatDuration(durationS: number): string {
    const seconds = Math.round(durationS);
    const padPart = (part: number): string => String(part % 60).padStart(2, "0");
    const minutes = Math.floor(seconds / 60);
    const hours = Math.floor(minutes / 60);
    return hours > 0 ? `${hours}:${padPart(minutes)}:${padPart(seconds)}` : `${minutes}:${padPart(seconds)}`;
}

const DATE_STYLES = {
    date: { day: "numeric", month: "short", year: "numeric" },
    time: { hour: "numeric", minute: "2-digit" },
    dateTime: { weekday: "short", day: "numeric", month: "short", hour: "numeric", minute: "2-digit" },
    month: { month: "long", year: "numeric" },
    weekday: { weekday: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

/** Formats numbers, dates and measurements in the phone's locale and the athlete's units. */
export class Formatter {
    // Constructing an Intl formatter crosses into native code under Hermes, so each is kept.
    private readonly numberFormats: Intl.NumberFormat[] = [];
    private readonly dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

    constructor(
        readonly languageTag: string,
        readonly units: Units,
    ) {}

    formatNumber(value: number, fractionDigitCount = 0): string {
        const numberFormat = (this.numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(this.languageTag, {
            minimumFractionDigits: fractionDigitCount,
            maximumFractionDigits: fractionDigitCount,
        }));
        return numberFormat.format(value);
    }

    formatDate(time: number | Date, style: DateStyle): string {
        return (this.dateFormats[style] ??= new Intl.DateTimeFormat(this.languageTag, DATE_STYLES[style])).format(time);
    }

    /** In kilometers or miles. */
    formatDistance(distanceM: number, fractionDigitCount = 2): Quantity {
        return {
            value: this.formatNumber(distanceM / METERS_PER_UNIT[this.units], fractionDigitCount),
            unit: i18n.t(`units.${this.units}.distance`),
        };
    }

    /** In meters or feet, for elevation, accuracy and gaps. */
    formatLength(lengthM: number): Quantity {
        return {
            value: this.formatNumber(this.units === "mi" ? lengthM / METERS_PER_FOOT : lengthM),
            unit: i18n.t(`units.${this.units}.length`),
        };
    }

    formatSpeed(speedMps: number): Quantity {
        return {
            value: this.formatNumber((speedMps * SECONDS_PER_HOUR) / METERS_PER_UNIT[this.units], 1),
            unit: i18n.t(`units.${this.units}.speed`),
        };
    }

    formatPace(speedMps: number): Quantity {
        return {
            value:
                speedMps < MIN_PACE_SPEED_MPS
                    ? i18n.t("common.noValue")
                    : formatDuration(METERS_PER_UNIT[this.units] / speedMps),
            unit: i18n.t(`units.${this.units}.pace`),
        };
    }

    /** Runners think in pace, and cyclists in speed. */
    formatPaceOrSpeed(type: ActivityType, speedMps: number): Quantity {
        return type === "run" ? this.formatPace(speedMps) : this.formatSpeed(speedMps);
    }
}
