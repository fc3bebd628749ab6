import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { BrandMark } from "../../../components/BrandMark";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useRecording } from "../../../store/recording.store";
import { BRAND_GRADIENT, LIGHT_COLORS, RADIUS, SPACING } from "../../../theme/tokens";
import { LiveActivityCard } from "../../recording/components/LiveActivityCard";
import { CodeFormSection } from "../sections/CodeFormSection";
import { EmailFormSection } from "../sections/EmailFormSection";

export function SignInScreen(): ReactNode {
    const { t } = useTranslation();
    const recording = useRecording();
    const [{ email, isCodeSent }, setRequest] = useState({ email: "", isCodeSent: false });
    return (
        <ScreenContainer>
            {recording ? (
                <LiveActivityCard recording={recording} />
            ) : (
                <LinearGradient colors={BRAND_GRADIENT} style={styles.banner}>
                    <BrandMark size={72} color={LIGHT_COLORS.onAccent} />
                    <AppText variant="display" maxFontSizeMultiplier={1.2} style={styles.tagline}>
                        {t("onboarding.signIn.tagline")}
                    </AppText>
                </LinearGradient>
            )}
            {isCodeSent ? (
                <CodeFormSection email={email} onChangeEmail={() => setRequest({ email, isCodeSent: false })} />
            ) : (
                <EmailFormSection
                    initialEmail={email}
                    onCodeSent={(sentEmail) => setRequest({ email: sentEmail, isCodeSent: true })}
                />
            )}
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    // The banner gives up its space first, so that the form stays above the keyboard.
    banner: {
        flexGrow: 1,
        flexBasis: 0,
        minHeight: 0,
        overflow: "hidden",
        justifyContent: "flex-end",
        gap: SPACING.screen,
        padding: SPACING.large,
        borderRadius: RADIUS.card,
    },
    tagline: { color: LIGHT_COLORS.onAccent, flexShrink: 0 },
});
