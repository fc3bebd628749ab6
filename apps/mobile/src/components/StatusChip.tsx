import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "../theme/paperTheme";
import { RADIUS, SPACING, type Tone } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Row } from "./Stack";

/** Without a tone the chip is neutral. */
type Props = { label: string; tone?: Tone; icon?: IconName };

export function StatusChip({ label, tone, icon }: Props): ReactNode {
    const backgroundColor = useColors()[tone ? (`${tone}Tint` as const) : "border"];
    return (
        <Row gap="none">
            <Row gap="tiny" style={[styles.chip, { backgroundColor }]}>
                {icon && <AppIcon name={icon} size={14} color={tone} />}
                <AppText variant="label" color={tone}>
                    {label}
                </AppText>
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    chip: { flexShrink: 1, borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: SPACING.tiny },
});
