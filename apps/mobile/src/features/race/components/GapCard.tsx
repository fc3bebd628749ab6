import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ContentCard } from "../../../components/ContentCard";
import { StatFigure, StatRow, type Stat } from "../../../components/StatTile";
import { StatusChip } from "../../../components/StatusChip";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration, type Quantity } from "../../../i18n/formatter";
import { SPACING } from "../../../theme/tokens";

const STANDINGS = {
    ahead: { icon: "arrow-up-bold", tone: "primary" },
    behind: { icon: "arrow-down-bold", tone: "live" },
    level: { icon: "equal" },
} as const;

function getStanding(gapM: number): keyof typeof STANDINGS {
    if (gapM === 0) return "level";
    return gapM > 0 ? "ahead" : "behind";
}

function formatSigned(amount: number, formatMagnitude: (magnitude: number) => Quantity): Quantity {
    const { value, unit } = formatMagnitude(Math.abs(amount));
    return { value: amount === 0 ? value : `${amount > 0 ? "+" : "−"}${value}`, unit };
}

/** The gaps are positive while the athlete is ahead. */
type Props = { gapM: number; gapS?: number; raceSeconds: number; remainingM: number };

export function GapCard({ gapM, gapS, raceSeconds, remainingM }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const standing = getStanding(Math.round(gapM));
    const stats: Stat[] = [
        { label: t("stats.time"), value: formatDuration(Math.floor(raceSeconds)) },
        { label: t("race.toGo"), ...formatter.formatDistance(remainingM) },
    ];
    if (gapS !== undefined) {
        const timeGap = formatSigned(Math.round(gapS), (durationS) => ({ value: formatDuration(durationS) }));
        stats.unshift({ label: t("race.timeGap"), ...timeGap });
    }
    return (
        <ContentCard>
            <StatFigure
                label={t("race.gap")}
                variant="hero"
                {...formatSigned(Math.round(gapM), (lengthM) => formatter.formatLength(lengthM))}
            />
            <View style={styles.standing}>
                <StatusChip {...STANDINGS[standing]} label={t(`race.standing.${standing}`)} />
            </View>
            <StatRow stats={stats} />
        </ContentCard>
    );
}

const styles = StyleSheet.create({ standing: { position: "absolute", top: SPACING.gap, right: SPACING.gap } });
