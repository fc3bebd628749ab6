import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "../theme/paperTheme";
import type { Tone } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = "primary", size = 40 }: Props): ReactNode {
    const backgroundColor = useColors()[`${tone}Tint`];
    return (
        <View
            style={{
                width: size,
                height: size,
                borderRadius: size * 0.3,
                backgroundColor,
                alignItems: "center",
                justifyContent: "center",
            }}
        >
            <AppIcon name={icon} size={size * 0.55} color={tone} />
        </View>
    );
}
