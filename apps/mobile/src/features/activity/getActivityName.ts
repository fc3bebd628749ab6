import { getLocalTime, type ActivitySummary } from "@lapwing/core";
import { i18n } from "../../i18n/i18n";

function getDayPart(hour: number): "morning" | "afternoon" | "evening" | "night" {
    if (hour < 4 || hour >= 22) return "night";
    if (hour < 12) return "morning";
    return hour < 17 ? "afternoon" : "evening";
}

/** Returns a name such as "Morning run", by the local time where the activity was recorded. */
export function getActivityName({
    type,
    startedAtMs,
    timeZone,
}: Pick<ActivitySummary, "type" | "startedAtMs" | "timeZone">): string {
    return i18n.t(`activity.name.${type}.${getDayPart(getLocalTime(startedAtMs, timeZone).hour())}`);
}
