import { useEffect, type ReactNode } from "react";
import { BackHandler, KeyboardAvoidingView, Platform, Pressable, StyleSheet, View, type ViewProps } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../theme/paperTheme";
import { SPACING } from "../theme/tokens";

const FADE_DURATION_MS = 120;

type Props = {
    label: string;
    position: "center" | "flex-end";
    style: ViewProps["style"];
    onDismiss(): void;
    children: ReactNode;
};

/** A modal surface over a backdrop. Unlike a native modal, it can stack and can stay open under a system sheet. */
export function Overlay({ label, position, style, onDismiss, children }: Props): ReactNode {
    const colors = useColors();
    const paddingTop = useSafeAreaInsets().top + SPACING.small;

    useEffect(() => {
        if (Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            onDismiss();
            return true;
        });
        return () => subscription.remove();
    }, [onDismiss]);

    return (
        <Portal>
            <Animated.View
                entering={FadeIn.duration(FADE_DURATION_MS)}
                style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
            />
            <KeyboardAvoidingView
                behavior="padding"
                accessibilityViewIsModal
                style={[StyleSheet.absoluteFill, { paddingTop, justifyContent: position }]}
            >
                <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
                <View
                    role="dialog"
                    aria-label={label}
                    onAccessibilityEscape={onDismiss}
                    style={[styles.surface, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
                >
                    {children}
                </View>
            </KeyboardAvoidingView>
        </Portal>
    );
}

const styles = StyleSheet.create({ surface: { flexShrink: 1, borderWidth: 1 } });
