import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { useColors } from "../theme/paperTheme";
import { CONTROL_HEIGHT, RADIUS } from "../theme/tokens";
import { AppText } from "./AppText";
import { Column } from "./Stack";

type Props = Omit<TextInputProps, "label" | "error"> & {
    label: string;
    error?: string;
    hint?: string;
    isLabelHidden?: boolean;
};

export function TextField({ label, error, hint, isLabelHidden, style, ...inputProps }: Props): ReactNode {
    const colors = useColors();
    const note = error ?? hint;
    return (
        <Column gap="tiny">
            {!isLabelHidden && (
                <AppText variant="label" color="secondaryText" aria-hidden>
                    {label}
                </AppText>
            )}
            <TextInput
                mode="outlined"
                aria-label={label}
                error={error !== undefined}
                placeholderTextColor={colors.secondaryText}
                outlineStyle={styles.outline}
                style={[{ backgroundColor: colors.surface }, !inputProps.multiline && styles.singleLine, style]}
                {...inputProps}
            />
            {note !== undefined && (
                <AppText
                    role={error ? "alert" : undefined}
                    variant="caption"
                    color={error ? "danger" : "secondaryText"}
                >
                    {note}
                </AppText>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    outline: { borderRadius: RADIUS.control },
    singleLine: { height: CONTROL_HEIGHT.regular },
});
