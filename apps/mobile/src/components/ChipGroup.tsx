import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useColors } from "../theme/paperTheme";
import { CONTROL_HEIGHT, RADIUS, SPACING, type ColorName } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

type ChipContent = { label: string; icon?: IconName; isDisabled?: boolean; accessibilityLabel?: string };

type ChipProps = ChipContent & {
    role: "radio" | "checkbox";
    isSelected: boolean;
    isFlexible?: boolean;
    onPress(): void;
};

export function ChoiceChip({
    label,
    icon,
    role,
    isSelected,
    isDisabled,
    isFlexible,
    accessibilityLabel,
    onPress,
}: ChipProps): ReactNode {
    const colors = useColors();
    const unselectedColor: ColorName = isDisabled ? "secondaryText" : "text";
    const color = isSelected ? "onAccent" : unselectedColor;
    const frame = {
        backgroundColor: colors[isSelected ? "primary" : "surface"],
        borderColor: colors[isSelected ? "primary" : "border"],
    };
    return (
        <Touchable
            role={role}
            aria-checked={isSelected}
            aria-label={accessibilityLabel ?? label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.chip, frame, isFlexible && styles.flexibleChip]}
        >
            {icon && <AppIcon name={icon} size={18} color={color} />}
            <AppText variant="strong" color={color} style={isDisabled && styles.disabledLabel}>
                {label}
            </AppText>
        </Touchable>
    );
}

type Props<Value> = {
    /** Names the choice for screen readers. */
    label: string;
    options: (ChipContent & { value: Value })[];
    value: Value | undefined;
    onChange(value: Value): void;
    /** `fill` stretches the chips across the width, like tabs. */
    layout?: "wrap" | "fill" | "scroll";
};

/** A single choice among a few options. */
export function ChipGroup<Value>({ label, options, value, onChange, layout = "wrap" }: Props<Value>): ReactNode {
    const chips = (
        <Row role="radiogroup" aria-label={label} gap="small" isWrapping={layout !== "scroll"}>
            {options.map(({ value: optionValue, ...content }) => (
                <ChoiceChip
                    key={String(optionValue)}
                    {...content}
                    role="radio"
                    isSelected={optionValue === value}
                    isFlexible={layout === "fill"}
                    onPress={() => onChange(optionValue)}
                />
            ))}
        </Row>
    );
    if (layout !== "scroll") return chips;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            {chips}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        minHeight: CONTROL_HEIGHT.compact,
        minWidth: CONTROL_HEIGHT.regular,
        paddingHorizontal: SPACING.screen,
        borderWidth: 1,
        borderRadius: RADIUS.pill,
    },
    flexibleChip: { flexGrow: 1, paddingHorizontal: SPACING.small },
    disabledLabel: { textDecorationLine: "line-through" },
    scroller: { flexGrow: 0, flexShrink: 0 },
});
