import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme/paperTheme";
import { RADIUS, SPACING, type Tone } from "../theme/tokens";
import { AppButton, type ButtonAction } from "./AppButton";
import { AppText } from "./AppText";
import { Column, Row } from "./Stack";
import { Touchable } from "./Touchable";

type Props = {
    title?: string;
    subtitle?: string;
    /** A text button beside the title, such as "See all". */
    action?: ButtonAction;
    /** Colors the border. */
    tone?: Tone;
    onPress?: () => void;
    testID?: string;
    children?: ReactNode;
};

export function ContentCard({ title, subtitle, action, tone, onPress, testID, children }: Props): ReactNode {
    const colors = useColors();
    const containerProps = {
        testID,
        style: [styles.card, { backgroundColor: colors.surface, borderColor: colors[tone ?? "border"] }],
    };
    const content = (
        <>
            {title !== undefined && (
                <Row>
                    <Column isFlexible gap="none">
                        <AppText role="heading" variant="cardTitle">
                            {title}
                        </AppText>
                        {subtitle !== undefined && (
                            <AppText variant="caption" color="secondaryText">
                                {subtitle}
                            </AppText>
                        )}
                    </Column>
                    {action && (
                        <View style={styles.action}>
                            <AppButton {...action} variant="text" size="compact" />
                        </View>
                    )}
                </Row>
            )}
            {children}
        </>
    );
    return onPress ? (
        <Touchable {...containerProps} onPress={onPress}>
            {content}
        </Touchable>
    ) : (
        <View {...containerProps}>{content}</View>
    );
}

const styles = StyleSheet.create({
    card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACING.screen, gap: SPACING.gap },
    action: { margin: -SPACING.gap },
});
