import { getPeriod, MINUTE_MS } from "@lapwing/core";
import { useServices } from "../../providers/servicesContext";

/** Allows for a phone clock that is ahead of the server's. */
const CLOCK_SKEW_MS = MINUTE_MS;

/** Returns the query option that reloads just after local midnight, when quests and the streak roll over. */
export function useDayEndRefetch(): { refetchInterval(): number } {
    const { clock, locale } = useServices().adapters;
    return {
        refetchInterval() {
            const nowMs = clock.now();
            return getPeriod("day", nowMs, locale.getTimeZone()).endTimeMs - nowMs + CLOCK_SKEW_MS;
        },
    };
}
