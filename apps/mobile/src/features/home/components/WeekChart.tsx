import { sumStat, type ActivitySummary, type Period } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Column, Row } from "../../../components/Stack";
import { useFormatter } from "../../../hooks/useFormatter";
import { useColors } from "../../../theme/paperTheme";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 52;

type Props = { days: Period[]; activities: ActivitySummary[]; nowMs: number };

function isWithin({ startTimeMs, endTimeMs }: Period, timeMs: number): boolean {
    return timeMs >= startTimeMs && timeMs < endTimeMs;
}

export function WeekChart({ days, activities, nowMs }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const bars = days.map((day) => ({
        day,
        distanceM: sumStat(
            activities.filter(({ startedAtMs }) => isWithin(day, startedAtMs)),
            "distanceM",
        ),
    }));
    const maxDistanceM = Math.max(1, ...bars.map((bar) => bar.distanceM));
    return (
        <Row accessible role="img" aria-label={t("home.weekChart")} gap="small" style={styles.chart}>
            {bars.map(({ day, distanceM }) => (
                <Column key={day.startDate} isFlexible gap="tiny">
                    <View
                        style={[
                            styles.bar,
                            {
                                height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * distanceM) / maxDistanceM),
                                backgroundColor: distanceM > 0 ? colors.primary : colors.border,
                            },
                        ]}
                    />
                    <AppText
                        variant="label"
                        color={isWithin(day, nowMs) ? "primary" : "secondaryText"}
                        isCentered
                        numberOfLines={1}
                        allowFontScaling={false}
                    >
                        {formatter.formatDate(day.startTimeMs, "weekday")}
                    </AppText>
                </Column>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({ chart: { alignItems: "flex-end" }, bar: { borderRadius: 6 } });
