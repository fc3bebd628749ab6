import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { useColors } from "../theme/paperTheme";
import { CONTROL_HEIGHT, FONTS, RADIUS, SPACING } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { IconAction } from "./IconAction";
import { Row } from "./Stack";

type Props = { label: string; value: string; maxLength?: number; onChangeText(text: string): void };

export function SearchField({ label, ...inputProps }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    return (
        <Row gap="small" style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
            <AppIcon name="magnify" color="secondaryText" />
            <TextInput
                {...inputProps}
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.secondaryText}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                style={[styles.input, { color: colors.text }]}
            />
            {inputProps.value !== "" && (
                <IconAction
                    icon="close-circle"
                    color="secondaryText"
                    label={t("common.clearSearch")}
                    onPress={() => inputProps.onChangeText("")}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    field: { borderWidth: 1, borderRadius: RADIUS.control, paddingLeft: SPACING.gap },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: CONTROL_HEIGHT.regular,
        fontFamily: FONTS.regular,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
});
