import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../theme/tokens";
import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { Overlay } from "./Overlay";
import { Column } from "./Stack";

type DialogProps = { title: string; message: string; onDismiss(): void; children: ReactNode };

/** Open while it is mounted. `children` are its buttons. */
export function AppDialog({ title, message, onDismiss, children }: DialogProps): ReactNode {
    return (
        <Overlay label={title} position="center" onDismiss={onDismiss} style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.content}>
                <AppText role="heading" variant="title">
                    {title}
                </AppText>
                <AppText color="secondaryText">{message}</AppText>
                <Column gap="small">{children}</Column>
            </ScrollView>
        </Overlay>
    );
}

type Props = Omit<DialogProps, "children"> & {
    confirmLabel: string;
    dismissLabel?: string;
    isDestructive?: boolean;
    isLoading?: boolean;
    onConfirm(): void;
};

export function ConfirmDialog({
    confirmLabel,
    dismissLabel,
    isDestructive,
    isLoading,
    onConfirm,
    ...dialogProps
}: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <AppDialog {...dialogProps}>
            <AppButton
                label={confirmLabel}
                tone={isDestructive ? "danger" : "primary"}
                isLoading={isLoading}
                onPress={onConfirm}
            />
            <AppButton label={dismissLabel ?? t("common.cancel")} variant="outlined" onPress={dialogProps.onDismiss} />
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    dialog: { margin: SPACING.large, borderRadius: RADIUS.sheet },
    content: { padding: 20, gap: SPACING.gap },
});
