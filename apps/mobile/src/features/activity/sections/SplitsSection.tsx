import { computeSplits, METERS_PER_UNIT } from "@lapwing/core";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { ProgressBar } from "../../../components/ProgressBar";
import { Column, Row } from "../../../components/Stack";
import type { ActivityDetail } from "../../../hooks/activities/useActivities";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity, type Formatter } from "../../../i18n/formatter";

const INITIAL_SPLIT_COUNT = 12;
const MORE_SPLIT_COUNT = 50;

function formatElevationChange(formatter: Formatter, changeM: number): string {
    const length = formatter.formatLength(Math.abs(changeM));
    const sign = changeM < 0 ? "−" : "+";
    return (length.value === formatter.formatNumber(0) ? "" : sign) + joinQuantity(length);
}

type Props = { activity: ActivityDetail };

export function SplitsSection({ activity: { type, samples } }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const splitLengthM = METERS_PER_UNIT[formatter.units];
    const splits = useMemo(() => computeSplits(samples, splitLengthM), [samples, splitLengthM]);
    const [visibleCount, setVisibleCount] = useState(INITIAL_SPLIT_COUNT);
    if (splits.length === 0) return null;

    const maxSpeedMps = Math.max(...splits.map((split) => split.avgSpeedMps));
    return (
        <ContentCard title={t("activity.splits")} subtitle={t(`activity.splitLength.${formatter.units}`)}>
            <Column gap="small">
                {splits.slice(0, visibleCount).map(({ lengthM, avgSpeedMps, elevChangeM }, index) => (
                    <Row key={index} accessible testID="split" gap="small">
                        <AppText color="secondaryText" style={styles.number}>
                            {lengthM < splitLengthM ? formatter.formatDistance(lengthM).value : index + 1}
                        </AppText>
                        <AppText variant="strong" style={styles.pace}>
                            {joinQuantity(formatter.formatPaceOrSpeed(type, avgSpeedMps))}
                        </AppText>
                        <View aria-hidden style={styles.bar}>
                            <ProgressBar label={t("stats.speed")} fraction={avgSpeedMps / maxSpeedMps} />
                        </View>
                        {elevChangeM !== null && (
                            <AppText variant="caption" color="secondaryText" style={styles.elevation}>
                                {formatElevationChange(formatter, elevChangeM)}
                            </AppText>
                        )}
                    </Row>
                ))}
            </Column>
            {splits.length > visibleCount && (
                <AppButton
                    label={t("activity.moreSplits")}
                    variant="outlined"
                    onPress={() => setVisibleCount(visibleCount + MORE_SPLIT_COUNT)}
                />
            )}
        </ContentCard>
    );
}

const styles = StyleSheet.create({
    number: { minWidth: 36, fontVariant: ["tabular-nums"] },
    pace: { minWidth: 80, fontVariant: ["tabular-nums"] },
    bar: { flex: 1 },
    elevation: { minWidth: 50, textAlign: "right" },
});
