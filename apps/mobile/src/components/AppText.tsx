import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { useColors } from "../theme/paperTheme";
import { TEXT_STYLES, type ColorName, type TextVariant } from "../theme/tokens";

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function AppText({ variant = "body", color = "text", isCentered, style, ...textProps }: Props): ReactNode {
    const colors = useColors();
    return (
        <Text
            {...textProps}
            style={[
                TEXT_STYLES[variant],
                { color: colors[color], flexShrink: 1 },
                isCentered && { textAlign: "center" },
                style,
            ]}
        />
    );
}
