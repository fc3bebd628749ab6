import { formatCoordinates, STALE_POSITION_AGE_MS, type SosFix } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconAction } from "../../../components/IconAction";
import { Column, Row } from "../../../components/Stack";
import { showToast } from "../../../hooks/feedback";
import { useAction } from "../../../hooks/useAction";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNow } from "../../../hooks/useNow";
import { joinQuantity } from "../../../i18n/formatter";
import { useServices } from "../../../providers/servicesContext";
import { useSosFix } from "../../../store/safety.store";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS, SPACING } from "../../../theme/tokens";
import { formatAge } from "../formatAge";

export function PositionSection(): ReactNode {
    const { t } = useTranslation();
    const { clipboard } = useServices().adapters;
    const formatter = useFormatter();
    const fix = useSosFix();
    const nowMs = useNow();
    const copyCoordinates = useAction((position: SosFix) => clipboard.copyText(formatCoordinates(position)), {
        onSuccess: () => showToast(t("sos.position.copied")),
    });
    const describeFix = ({ accuracyM, t: timeMs }: SosFix): string => {
        const age = formatAge(timeMs, nowMs);
        if (accuracyM === null) return t("sos.position.detailsWithoutAccuracy", { age });
        return t("sos.position.details", { age, accuracy: joinQuantity(formatter.formatLength(accuracyM)) });
    };
    const isStale = fix && nowMs - fix.t >= STALE_POSITION_AGE_MS;
    return (
        <Row gap="none" style={[styles.panel, { backgroundColor: useColors().background }]}>
            <Column isFlexible gap="none">
                <AppText variant="label" color="secondaryText">
                    {t("sos.position.title")}
                </AppText>
                <AppText variant="title" selectable style={styles.coordinates}>
                    {fix ? formatCoordinates(fix) : t("sos.position.unknown")}
                </AppText>
                <AppText variant={isStale ? "strong" : "caption"} color={isStale ? "live" : "secondaryText"}>
                    {fix ? describeFix(fix) : t("sos.position.unknownHint")}
                </AppText>
            </Column>
            {fix && (
                <IconAction
                    icon="content-copy"
                    color="primary"
                    label={t("sos.position.copy")}
                    onPress={() => copyCoordinates.mutate(fix)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    panel: { padding: SPACING.gap, paddingRight: SPACING.tiny, borderRadius: RADIUS.control },
    coordinates: { fontSize: 20, fontVariant: ["tabular-nums"] },
});
