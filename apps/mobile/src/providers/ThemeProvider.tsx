import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useDevicePreferences } from "../store/preferences.store";
import { PAPER_THEMES } from "../theme/paperTheme";

type Props = { children: ReactNode };

export function ThemeProvider({ children }: Props): ReactNode {
    const { appearance } = useDevicePreferences();
    const systemScheme = useColorScheme();
    const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
    return (
        <PaperProvider theme={PAPER_THEMES[isDark ? "dark" : "light"]}>
            <StatusBar style={isDark ? "light" : "dark"} />
            {children}
        </PaperProvider>
    );
}
