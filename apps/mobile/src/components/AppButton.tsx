import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useColors } from "../theme/paperTheme";
import { CONTROL_HEIGHT, RADIUS, SPACING, type ColorName, type Tone } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export type ButtonAction = { label: string; onPress(): void; icon?: IconName; isLoading?: boolean };

type Props = ButtonAction & {
    variant?: "filled" | "outlined" | "text";
    tone?: Tone;
    size?: keyof typeof CONTROL_HEIGHT;
    isDisabled?: boolean;
    /** Shares the width of a `Row` with its siblings. */
    isFlexible?: boolean;
    accessibilityLabel?: string;
};

/** Its label wraps, which Paper's button cannot do at large text sizes. */
export function AppButton({
    label,
    icon,
    variant = "filled",
    tone = "primary",
    size = "regular",
    isLoading,
    isDisabled,
    isFlexible,
    accessibilityLabel,
    onPress,
}: Props): ReactNode {
    const colors = useColors();
    const enabledColor: ColorName = variant === "filled" ? "onAccent" : tone;
    const color = isDisabled ? "secondaryText" : enabledColor;
    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={onPress}
            style={[
                styles.button,
                { minHeight: CONTROL_HEIGHT[size] },
                variant === "filled" && { backgroundColor: colors[isDisabled ? "border" : tone] },
                variant === "outlined" && {
                    backgroundColor: colors.surface,
                    borderColor: colors.border,
                    borderWidth: 1,
                },
                isFlexible && styles.flexible,
            ]}
        >
            {isLoading ? (
                <ActivityIndicator size={18} color={colors[color]} aria-hidden />
            ) : (
                icon && <AppIcon name={icon} size={size === "large" ? 26 : 20} color={color} />
            )}
            <AppText
                variant={size === "large" ? "cardTitle" : "strong"}
                color={color}
                isCentered
                style={size === "large" && styles.largeLabel}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.small,
        paddingHorizontal: SPACING.gap,
        paddingVertical: SPACING.tiny,
        borderRadius: RADIUS.control,
    },
    flexible: { flex: 1 },
    largeLabel: { fontSize: 18 },
});
