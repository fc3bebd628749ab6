import type { BadgeCode } from "@lapwing/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "../../../components/AppIcon";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS } from "../../../theme/tokens";
import { BADGE_ICONS } from "../progressLabels";

type Props = { code: BadgeCode; isEarned: boolean; size?: number };

export function BadgeMedal({ code, isEarned, size = 48 }: Props): ReactNode {
    const colors = useColors();
    const frame = {
        width: size,
        height: size,
        backgroundColor: colors[isEarned ? "primary" : "background"],
        borderColor: colors[isEarned ? "primaryTint" : "border"],
    };
    return (
        <View style={[styles.medal, frame]}>
            <AppIcon name={BADGE_ICONS[code]} size={size / 2} color={isEarned ? "onAccent" : "secondaryText"} />
        </View>
    );
}

const styles = StyleSheet.create({
    medal: { borderWidth: 3, borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
});
