import type { Athlete } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../hooks/useFormatter";
import { useColors } from "../theme/paperTheme";
import { RADIUS, SPACING } from "../theme/tokens";
import type { IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { AthleteAvatar } from "./AthleteAvatar";
import { Column, Row } from "./Stack";
import { StatusChip } from "./StatusChip";

type Props = {
    /** Null for an athlete who is not on the board. */
    rank: number | null;
    athlete: Athlete;
    /** The formatted score or time. */
    value: string;
    isOwn?: boolean;
    /** A chip under the name, such as for the holder of a segment. */
    mark?: { icon: IconName; label: string };
};

/** One row of a leaderboard. */
export function RankRow({ rank, athlete, value, isOwn, mark }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const frame = {
        backgroundColor: colors[isOwn ? "primaryTint" : "surface"],
        borderColor: colors[isOwn ? "primary" : "border"],
    };
    return (
        <Row accessible testID={isOwn ? "own-rank-row" : "rank-row"} gap="small" style={[styles.row, frame]}>
            <AppText variant="cardTitle" color={isOwn ? "primary" : "secondaryText"} isCentered style={styles.figure}>
                {rank === null ? t("common.noValue") : formatter.formatNumber(rank)}
            </AppText>
            <View style={[styles.avatarRing, { backgroundColor: colors.surface }]}>
                <AthleteAvatar athlete={athlete} size={34} />
            </View>
            <Column isFlexible gap="none">
                <AppText variant="strong" numberOfLines={2}>
                    {isOwn ? t("leaderboards.ownName", { name: athlete.displayName }) : athlete.displayName}
                </AppText>
                {mark && <StatusChip {...mark} tone="live" />}
            </Column>
            <AppText variant="cardTitle" style={styles.figure}>
                {value}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: {
        borderWidth: 1,
        borderRadius: RADIUS.control,
        paddingHorizontal: SPACING.gap,
        paddingVertical: SPACING.small,
    },
    avatarRing: { padding: 2, borderRadius: RADIUS.pill },
    figure: { flexShrink: 0, minWidth: 22, fontVariant: ["tabular-nums"] },
});
