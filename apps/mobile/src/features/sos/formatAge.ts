import { SECOND_MS } from "@lapwing/core";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { i18n } from "../../i18n/i18n";

const MIN_SHOWN_AGE_MS = 10 * SECOND_MS;

export function formatAge(timeMs: number, nowMs: number): string {
    if (nowMs - timeMs < MIN_SHOWN_AGE_MS) return i18n.t("sos.age.now");
    return i18n.t("sos.age.past", { duration: formatDistanceStrict(timeMs, nowMs, { roundingMethod: "floor" }) });
}
