import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Column } from "../../../components/Stack";
import { Touchable } from "../../../components/Touchable";
import { useColors } from "../../../theme/paperTheme";
import { CONTROL_HEIGHT, RADIUS, SPACING } from "../../../theme/tokens";

/** `service` says who answers, or why the number is offered. */
type Props = { number: string; service: string; onDial(number: string): void };

export function PrimaryCallButton({ number, service, onDial }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <Touchable
            aria-label={t("sos.call", { number, service })}
            onPress={() => onDial(number)}
            style={[styles.row, styles.primary, { backgroundColor: useColors().danger }]}
        >
            <AppIcon name="phone" size={36} color="onAccent" />
            <Column gap="none" style={styles.shrinking}>
                <AppText variant="display" color="onAccent" maxFontSizeMultiplier={1.4}>
                    {t("sos.callNumber", { number })}
                </AppText>
                <AppText variant="strong" color="onAccent">
                    {service}
                </AppText>
            </Column>
        </Touchable>
    );
}

export function AlternativeCallButton({ number, service, onDial }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <Touchable
            aria-label={t("sos.call", { number, service })}
            onPress={() => onDial(number)}
            style={[styles.row, styles.control, { backgroundColor: useColors().dangerTint }]}
        >
            <Column isFlexible>
                <AppText variant="caption">{service}</AppText>
            </Column>
            <AppText variant="cardTitle" color="danger">
                {t("sos.callNumber", { number })}
            </AppText>
        </Touchable>
    );
}

export function ServiceCallButton({ number, service, onDial }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <Touchable
            aria-label={t("sos.call", { number, service })}
            onPress={() => onDial(number)}
            style={[styles.control, styles.service, { borderColor: useColors().border }]}
        >
            <AppText variant="cardTitle">{number}</AppText>
            <AppText variant="label" color="secondaryText">
                {service}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingHorizontal: SPACING.gap },
    control: { minHeight: CONTROL_HEIGHT.regular, paddingVertical: SPACING.tiny, borderRadius: RADIUS.control },
    primary: { justifyContent: "center", paddingVertical: SPACING.gap, borderRadius: RADIUS.card },
    service: {
        flexGrow: 1,
        minWidth: CONTROL_HEIGHT.compact,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: SPACING.tiny,
        borderWidth: 1,
    },
    shrinking: { flexShrink: 1 },
});
