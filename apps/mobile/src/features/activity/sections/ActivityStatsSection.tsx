import { SECOND_MS, type ActivitySummary } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatGrid, type Stat } from "../../../components/StatTile";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration } from "../../../i18n/formatter";

type Props = { activity: ActivitySummary };

/** The statistics that the heading does not show. */
export function ActivityStatsSection({ activity: { type, stats, startedAtMs, endedAtMs } }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const [sharpestTurn] = stats.sharpTurns;
    const tiles: Stat[] = [
        { label: t("stats.elapsedTime"), value: formatDuration((endedAtMs - startedAtMs) / SECOND_MS) },
        { label: t("stats.maxSpeed"), ...formatter.formatSpeed(stats.maxSpeedMps) },
        { label: t("stats.elevationGain"), ...formatter.formatLength(stats.elevGainM) },
        {
            label: t("stats.sharpestTurn"),
            value: sharpestTurn ? `${formatter.formatNumber(sharpestTurn.angleDeg)}°` : t("common.noValue"),
        },
    ];
    if (type === "run") {
        tiles.push(
            { label: t("stats.avgSpeed"), ...formatter.formatSpeed(stats.avgSpeedMps) },
            {
                label: t("stats.cadence"),
                value: stats.cadenceSpm ? formatter.formatNumber(stats.cadenceSpm) : t("common.noValue"),
                unit: t("units.cadence"),
            },
        );
    }
    return <StatGrid stats={tiles} />;
}
