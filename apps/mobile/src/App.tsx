import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from "react-error-boundary";
import { I18nextProvider, useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { EmptyState } from "./components/EmptyState";
import { ScreenContainer } from "./components/ScreenContainer";
import { ToastHost } from "./components/ToastHost";
import { i18n } from "./i18n/i18n";
import { RootNavigator } from "./navigation/RootNavigator";
import { QueryProvider } from "./providers/QueryProvider";
import { ServicesContext, useServices } from "./providers/servicesContext";
import { ThemeProvider } from "./providers/ThemeProvider";
import type { Services } from "./services/createServices";

const FONT_SOURCES = { Inter_400Regular, Inter_700Bold, Inter_800ExtraBold, ...MaterialCommunityIcons.font };

type Props = { services: Services };

export function App({ services }: Props): ReactNode {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    <I18nextProvider i18n={i18n}>
                        <QueryProvider>
                            <ThemeProvider>
                                <ErrorBoundary FallbackComponent={CrashScreen}>
                                    <LoadedApp />
                                </ErrorBoundary>
                                <ToastHost />
                            </ThemeProvider>
                        </QueryProvider>
                    </I18nextProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

/** Keeps the splash screen up until the fonts and the stored state have loaded. */
function LoadedApp(): ReactNode {
    const services = useServices();
    const { showBoundary } = useErrorBoundary();
    const [isLoaded, setIsLoaded] = useState(false);
    useEffect(() => {
        Promise.all([services.start(), loadFonts(FONT_SOURCES)])
            .finally(() => services.adapters.system.hideSplashScreen())
            .then(() => setIsLoaded(true), showBoundary);
    }, [services, showBoundary]);
    return isLoaded && <RootNavigator />;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
    const { t } = useTranslation();
    return (
        <ScreenContainer>
            <EmptyState
                icon="alert-circle-outline"
                tone="live"
                title={t("common.errors.crashTitle")}
                message={t("common.errors.crashMessage")}
                action={{ label: t("common.retry"), onPress: resetErrorBoundary }}
            />
        </ScreenContainer>
    );
}
