import { DAY_MS, getPeriod, MINUTE_MS, sumStat } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AsyncContent } from "../../../components/AsyncContent";
import { ContentCard } from "../../../components/ContentCard";
import { StatRow } from "../../../components/StatTile";
import { useActivitiesSince } from "../../../hooks/activities/useActivities";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNow } from "../../../hooks/useNow";
import { formatDuration } from "../../../i18n/formatter";
import { useServices } from "../../../providers/servicesContext";
import { WeekChart } from "../components/WeekChart";

export function WeekSection(): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const timeZone = useServices().adapters.locale.getTimeZone();
    const nowMs = useNow(MINUTE_MS);
    const { startTimeMs } = getPeriod("week", nowMs, timeZone);
    const days = Array.from({ length: 7 }, (_, index) =>
        getPeriod("day", startTimeMs + (index + 0.5) * DAY_MS, timeZone),
    );
    const query = useActivitiesSince(startTimeMs);
    return (
        <ContentCard
            testID="week-totals"
            title={t("home.thisWeek")}
            subtitle={t("home.activityCount", { count: query.data?.length ?? 0 })}
        >
            <AsyncContent query={query} isCompact>
                {(activities) => (
                    <>
                        <StatRow
                            stats={[
                                {
                                    label: t("home.totalDistance"),
                                    ...formatter.formatDistance(sumStat(activities, "distanceM"), 1),
                                },
                                {
                                    label: t("stats.movingTime"),
                                    value: formatDuration(sumStat(activities, "movingSeconds")),
                                },
                                {
                                    label: t("home.totalClimb"),
                                    ...formatter.formatLength(sumStat(activities, "elevGainM")),
                                },
                            ]}
                        />
                        {activities.length > 0 && <WeekChart days={days} activities={activities} nowMs={nowMs} />}
                    </>
                )}
            </AsyncContent>
        </ContentCard>
    );
}
