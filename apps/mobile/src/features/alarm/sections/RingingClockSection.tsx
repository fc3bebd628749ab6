import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { getRemainingSnoozeMs, SECOND_MS, type AlarmRing } from "@lapwing/core";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/Stack";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNow } from "../../../hooks/useNow";
import { formatDuration } from "../../../i18n/formatter";
import { BRAND_GRADIENT, LIGHT_COLORS, RADIUS, SPACING } from "../../../theme/tokens";

type Props = { ring: AlarmRing };

export function RingingClockSection({ ring }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const nowMs = useNow();
    const snoozeS = Math.ceil(getRemainingSnoozeMs(ring, nowMs) / SECOND_MS);
    return (
        <LinearGradient colors={BRAND_GRADIENT} style={styles.card}>
            <AppText variant="hero" numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
                {formatter.formatDate(nowMs, "time")}
            </AppText>
            <Row gap="small">
                <MaterialCommunityIcons
                    name={snoozeS > 0 ? "sleep" : "bell-ring"}
                    size={20}
                    style={styles.text}
                    aria-hidden
                />
                <AppText variant="cardTitle" style={styles.text}>
                    {snoozeS > 0
                        ? t("alarm.ringing.snoozed", { duration: formatDuration(snoozeS) })
                        : t("alarm.ringing.title")}
                </AppText>
            </Row>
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
    text: { color: LIGHT_COLORS.onAccent, fontVariant: ["tabular-nums"] },
});
