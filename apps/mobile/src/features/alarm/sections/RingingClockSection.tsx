import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { getRemainingSnoozeMs, SECOND_MS, type AlarmRing } from "@lapwing/core";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText } from "../../../components/AppText";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNow } from "../../../hooks/useNow";
import { formatDuration } from "../../../i18n/formatter";
import { BRAND_GRADIENT, LIGHT_COLORS, RADIUS, SPACING } from "../../../theme/tokens";

const MIN_TALL_WINDOW_HEIGHT = 750;

type Props = { ring: AlarmRing };

/** Takes the height that the task leaves. The camera needs the most, and its button must stay in view. */
export function RingingClockSection({ ring }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const nowMs = useNow();
    const isWindowTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
    const isCompact = ring.task === "photo" && !isWindowTall;
    const snoozeS = Math.ceil(getRemainingSnoozeMs(ring, nowMs) / SECOND_MS);
    return (
        <LinearGradient colors={BRAND_GRADIENT} style={[styles.card, isCompact && styles.compactCard]}>
            {ring.task !== "photo" && isWindowTall && (
                <MaterialCommunityIcons
                    name={snoozeS > 0 ? "alarm-snooze" : "alarm"}
                    size={96}
                    style={styles.text}
                    aria-hidden
                />
            )}
            <AppText variant={isCompact ? "title" : "hero"} numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
                {formatter.formatDate(nowMs, "time")}
            </AppText>
            <AppText variant="cardTitle" style={styles.text}>
                {snoozeS > 0
                    ? t("alarm.ringing.snoozed", { duration: formatDuration(snoozeS) })
                    : t("alarm.ringing.title")}
            </AppText>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingVertical: SPACING.gap,
        borderRadius: RADIUS.card,
    },
    compactCard: { flexDirection: "row", gap: SPACING.gap },
    text: { color: LIGHT_COLORS.onAccent, fontVariant: ["tabular-nums"] },
});
