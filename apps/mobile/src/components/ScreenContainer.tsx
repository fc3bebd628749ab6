import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../theme/paperTheme";
import { SPACING } from "../theme/tokens";
import { HEADER_HEIGHT } from "./AppHeader";
import { Column } from "./Stack";
import { useRefreshControl } from "./useRefreshControl";

type Props = {
    children: ReactNode;
    /** Stays in view below the content and above the keyboard. */
    footer?: ReactNode;
    /** Leaves scrolling and padding to the child, such as a `PagedList`. */
    hasOwnScrolling?: boolean;
    /** Pulling down reloads the queries on screen. */
    isRefreshable?: boolean;
};

/** The body of a screen, below its header. */
export function ScreenContainer({ children, footer, hasOwnScrolling, isRefreshable }: Props): ReactNode {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl();
    const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={insets.top + HEADER_HEIGHT}
            style={[styles.screen, { backgroundColor: colors.background }]}
        >
            <Column isFlexible gap="none" style={!footer && { paddingBottom: bottomInset }}>
                {hasOwnScrolling ? (
                    children
                ) : (
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        refreshControl={isRefreshable ? refreshControl : undefined}
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                )}
            </Column>
            {footer && (
                <Column
                    gap="small"
                    style={[
                        styles.footer,
                        {
                            paddingBottom: SPACING.gap + bottomInset,
                            backgroundColor: colors.surface,
                            borderColor: colors.border,
                        },
                    ]}
                >
                    {footer}
                </Column>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, padding: SPACING.screen, paddingTop: SPACING.tiny, gap: SPACING.gap },
    footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap, borderTopWidth: 1 },
});
