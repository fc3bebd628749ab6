import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { useColors } from "../theme/paperTheme";
import { RADIUS, SPACING } from "../theme/tokens";
import { HEADER_HEIGHT } from "./AppHeader";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Row } from "./Stack";

function ToastMessage({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
    const backgroundColor = useColors().text;
    if (!isVisible) return null;
    return (
        <Row role="alert" aria-live="polite" gap="small" style={[styles.toast, { backgroundColor }]}>
            <AppIcon name={type === "error" ? "alert-circle" : "check-circle"} color="background" />
            <AppText variant="strong" color="background">
                {text1}
            </AppText>
        </Row>
    );
}

const TOAST_CONFIG: ToastConfig = {
    success: (params) => <ToastMessage {...params} />,
    error: (params) => <ToastMessage {...params} />,
};

/** Toasts appear below the header, so that they never cover SOS. */
export function ToastHost(): ReactNode {
    return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({ toast: { maxWidth: "92%", padding: SPACING.gap, borderRadius: RADIUS.control } });
