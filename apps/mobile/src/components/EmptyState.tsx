import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type Tone } from "../theme/tokens";
import { AppButton, type ButtonAction } from "./AppButton";
import type { IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { Column } from "./Stack";

export type EmptyStateContent = { icon: IconName; title: string; message: string; action?: ButtonAction; tone?: Tone };

type Props = EmptyStateContent & {
    /** For use inside a card. */
    isCompact?: boolean;
};

export function EmptyState({ icon, title, message, action, tone, isCompact }: Props): ReactNode {
    if (isCompact) {
        return (
            <Column gap="small">
                <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={message} />
                {action && <AppButton {...action} variant="outlined" />}
            </Column>
        );
    }
    return (
        <Column style={styles.container}>
            <IconTile icon={icon} tone={tone} size={72} />
            <AppText role="heading" variant="title" isCentered>
                {title}
            </AppText>
            <AppText color="secondaryText" isCentered>
                {message}
            </AppText>
            {action && (
                <View style={styles.action}>
                    <AppButton {...action} />
                </View>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: SPACING.large,
        paddingVertical: 2 * SPACING.large,
    },
    action: { minWidth: 180, marginTop: SPACING.tiny },
});
