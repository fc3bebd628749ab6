import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../theme/tokens";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { Overlay } from "./Overlay";
import { Row } from "./Stack";

type Props = {
    title: string;
    onClose(): void;
    /** Makes the sheet full height, and leaves scrolling and padding to the child, such as a list. */
    hasOwnScrolling?: boolean;
    children: ReactNode;
};

/** Open while it is mounted. Keep the state of a text field inside `children`: the portal delays props by a render. */
export function BottomSheet({ title, onClose, hasOwnScrolling, children }: Props): ReactNode {
    const { t } = useTranslation();
    const paddingBottom = useSafeAreaInsets().bottom;
    return (
        <Overlay
            label={title}
            position="flex-end"
            onDismiss={onClose}
            style={[styles.sheet, { paddingBottom }, hasOwnScrolling && styles.flexible]}
        >
            <Row style={styles.header}>
                <AppText role="heading" variant="title" style={styles.flexible}>
                    {title}
                </AppText>
                <IconAction icon="close" label={t("common.close")} onPress={onClose} />
            </Row>
            {hasOwnScrolling ? (
                children
            ) : (
                <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                    {children}
                </ScrollView>
            )}
        </Overlay>
    );
}

const styles = StyleSheet.create({
    sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, borderBottomWidth: 0 },
    flexible: { flex: 1 },
    header: { paddingLeft: SPACING.screen, paddingRight: SPACING.tiny, paddingTop: SPACING.small },
    content: { padding: SPACING.screen, paddingTop: SPACING.tiny, gap: SPACING.gap },
});
