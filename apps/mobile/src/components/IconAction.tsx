import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CONTROL_HEIGHT, type ColorName } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { Touchable } from "./Touchable";

type Props = { icon: IconName; label: string; color?: ColorName; isDisabled?: boolean; onPress(): void };

export function IconAction({ icon, label, color, isDisabled, onPress }: Props): ReactNode {
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, isDisabled && styles.disabled]}
        >
            <AppIcon name={icon} size={24} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: CONTROL_HEIGHT.compact,
        height: CONTROL_HEIGHT.regular,
        alignItems: "center",
        justifyContent: "center",
    },
    disabled: { opacity: 0.35 },
});
