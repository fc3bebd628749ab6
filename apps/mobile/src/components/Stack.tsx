import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { SPACING } from "../theme/tokens";

type Props = ViewProps & {
    gap?: keyof typeof SPACING | "none";
    /** Takes the free space of its parent. */
    isFlexible?: boolean;
};

export function Column({ gap = "gap", isFlexible, style, ...viewProps }: Props): ReactNode {
    return <View {...viewProps} style={[gap !== "none" && { gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} />;
}

export function Row({ isWrapping, style, ...columnProps }: Props & { isWrapping?: boolean }): ReactNode {
    return (
        <Column
            {...columnProps}
            style={[{ flexDirection: "row", alignItems: "center" }, isWrapping && { flexWrap: "wrap" }, style]}
        />
    );
}
