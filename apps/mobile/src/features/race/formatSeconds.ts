import { SECOND_MS } from "@lapwing/core";
import type { Formatter, Quantity } from "../../i18n/formatter";
import { i18n } from "../../i18n/i18n";

/** Formats to a tenth of a second, which is already finer than GPS can time. */
export function formatSeconds(formatter: Formatter, durationMs: number): Quantity {
    return { value: formatter.formatNumber(durationMs / SECOND_MS, 1), unit: i18n.t("race.seconds") };
}
