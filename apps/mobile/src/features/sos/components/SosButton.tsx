import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/Stack";
import { Touchable } from "../../../components/Touchable";
import { useServices } from "../../../providers/servicesContext";
import { useColors } from "../../../theme/paperTheme";
import { CONTROL_HEIGHT, RADIUS, SPACING } from "../../../theme/tokens";

export function SosButton(): ReactNode {
    const { t } = useTranslation();
    const { sheetStore, liveShare } = useServices().safety;
    const isSharing = useStore(liveShare.store, ({ share }) => share !== null);
    const openSheet = (): void => {
        Keyboard.dismiss();
        sheetStore.setState({ isOpen: true });
    };
    return (
        <Touchable aria-label={t(isSharing ? "sos.liveButton" : "sos.title")} onPress={openSheet} style={styles.target}>
            <Row gap="tiny" style={[styles.pill, { backgroundColor: useColors().danger }]}>
                {isSharing && <AppIcon name="access-point" size={18} color="onAccent" />}
                <AppText variant="cardTitle" color="onAccent" maxFontSizeMultiplier={1.3}>
                    {t(isSharing ? "sos.live" : "sos.title")}
                </AppText>
            </Row>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: CONTROL_HEIGHT.regular, justifyContent: "center" },
    pill: { minHeight: 36, justifyContent: "center", paddingHorizontal: SPACING.gap, borderRadius: RADIUS.pill },
});
