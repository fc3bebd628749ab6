import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CONTROL_HEIGHT, SPACING } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { Column } from "./Stack";
import { Touchable } from "./Touchable";

type Props = {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Replaces the icon, as an avatar or a thumbnail does. */
    leading?: ReactNode;
    /** Must not hold a control when the row has `onPress`. */
    trailing?: ReactNode;
    onPress?: () => void;
    /** Shown under the subtitle. */
    children?: ReactNode;
};

export function ListRow({ title, subtitle, icon, leading, trailing, onPress, children }: Props): ReactNode {
    const content = (
        <>
            {icon ? <IconTile icon={icon} /> : leading}
            <Column isFlexible style={styles.text}>
                <AppText variant="strong" numberOfLines={2}>
                    {title}
                </AppText>
                {subtitle !== undefined && (
                    <AppText variant="caption" color="secondaryText">
                        {subtitle}
                    </AppText>
                )}
                {children}
            </Column>
            {trailing}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable onPress={onPress} style={styles.row}>
            {content}
            <AppIcon name="chevron-right" color="secondaryText" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, minHeight: CONTROL_HEIGHT.regular },
    text: { gap: 2 },
});
