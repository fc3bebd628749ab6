import { MAX_CONTACT_COUNT } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { IconName } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { IconTile } from "../../../components/IconTile";
import { ProgressBar } from "../../../components/ProgressBar";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Column } from "../../../components/Stack";
import { SPACING } from "../../../theme/tokens";

const STEP_ICONS = {
    name: "account-outline",
    foreground: "map-marker-path",
    background: "cellphone-lock",
    battery: "battery-alert-variant-outline",
    contacts: "shield-account-outline",
} satisfies Record<string, IconName>;

export type StepName = keyof typeof STEP_ICONS;

type Props = { step: StepName; footer: ReactNode; children?: ReactNode };

export function OnboardingStep({ step, footer, children }: Props): ReactNode {
    const { t } = useTranslation();
    const stepNames = Object.keys(STEP_ICONS);
    const stepNumber = stepNames.indexOf(step) + 1;
    const progressLabel = t("onboarding.step", { stepNumber, stepCount: stepNames.length });
    return (
        <ScreenContainer footer={footer}>
            <ProgressBar label={progressLabel} fraction={stepNumber / stepNames.length} />
            <Column style={[styles.introduction, !children && styles.centered]}>
                <IconTile icon={STEP_ICONS[step]} size={children ? 56 : 88} />
                <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
                    {t(`onboarding.${step}.title`)}
                </AppText>
                <AppText color="secondaryText">
                    {t(`onboarding.${step}.message`, { maxCount: MAX_CONTACT_COUNT })}
                </AppText>
            </Column>
            {children}
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    introduction: { paddingVertical: SPACING.gap },
    centered: { flexGrow: 1, justifyContent: "center" },
});
