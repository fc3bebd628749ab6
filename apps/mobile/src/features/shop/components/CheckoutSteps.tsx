import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Column, Row } from "../../../components/Stack";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS } from "../../../theme/tokens";

const STEPS = ["cart", "address", "payment"] as const;

export type CheckoutStep = (typeof STEPS)[number];

type Props = { currentStep: CheckoutStep };

export function CheckoutSteps({ currentStep }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const currentIndex = STEPS.indexOf(currentStep);
    const name = t(`checkout.steps.${currentStep}`);
    return (
        <Row
            accessible
            role="img"
            aria-label={t("checkout.stepLabel", { number: currentIndex + 1, total: STEPS.length, name })}
            gap="small"
        >
            {STEPS.map((step, index) => (
                <Column key={step} isFlexible gap="tiny">
                    <View
                        style={[styles.bar, { backgroundColor: colors[index <= currentIndex ? "primary" : "border"] }]}
                    />
                    <AppText
                        variant="label"
                        color={step === currentStep ? "primary" : "secondaryText"}
                        numberOfLines={1}
                    >
                        {t(`checkout.steps.${step}`)}
                    </AppText>
                </Column>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: RADIUS.pill } });
