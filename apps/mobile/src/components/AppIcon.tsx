import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ActivityType } from "@lapwing/core";
import type { ComponentProps, ReactNode } from "react";
import { useColors } from "../theme/paperTheme";
import type { ColorName } from "../theme/tokens";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

export const ACTIVITY_ICONS: Record<ActivityType, IconName> = { run: "run", ride: "bike" };

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or the text beside it carries the label. */
export function AppIcon({ name, size = 22, color = "text" }: Props): ReactNode {
    return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
