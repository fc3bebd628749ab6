import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "../theme/paperTheme";
import { RADIUS, SPACING, type Tone } from "../theme/tokens";
import { AppButton, type ButtonAction } from "./AppButton";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Column, Row } from "./Stack";

type Props = { message: string | undefined; tone?: Tone; icon?: IconName; action?: ButtonAction };

/** A warning, or with the primary tone a piece of information. It renders nothing without a message. */
export function NoticeBanner({ message, tone = "live", icon, action }: Props): ReactNode {
    const backgroundColor = useColors()[`${tone}Tint`];
    if (!message) return null;
    const isWarning = tone !== "primary";
    return (
        <Column role={isWarning ? "alert" : undefined} gap="small" style={[styles.banner, { backgroundColor }]}>
            <Row gap="small">
                <AppIcon name={icon ?? (isWarning ? "alert-outline" : "information-outline")} color={tone} />
                <AppText variant="caption">{message}</AppText>
            </Row>
            {action && <AppButton {...action} variant="outlined" size="compact" tone={tone} />}
        </Column>
    );
}

const styles = StyleSheet.create({ banner: { borderRadius: RADIUS.control, padding: SPACING.gap } });
