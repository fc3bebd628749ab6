import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from "react-native-paper";
import { DARK_COLORS, FONTS, LIGHT_COLORS, type Colors } from "./tokens";

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
    const { background, surface, border, text, secondaryText, primary, primaryTint, onAccent } = colors;
    return {
        ...baseTheme,
        fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "normal", letterSpacing: 0 } }),
        colors: {
            ...baseTheme.colors,
            primary,
            onPrimary: onAccent,
            primaryContainer: primaryTint,
            onPrimaryContainer: text,
            secondary: primary,
            onSecondary: onAccent,
            secondaryContainer: primaryTint,
            onSecondaryContainer: text,
            tertiary: colors.live,
            onTertiary: onAccent,
            tertiaryContainer: colors.liveTint,
            onTertiaryContainer: text,
            error: colors.danger,
            onError: onAccent,
            errorContainer: colors.dangerTint,
            onErrorContainer: text,
            background,
            onBackground: text,
            surface,
            onSurface: text,
            surfaceVariant: border,
            onSurfaceVariant: secondaryText,
            surfaceDisabled: border,
            onSurfaceDisabled: secondaryText,
            inverseSurface: text,
            inverseOnSurface: surface,
            inversePrimary: primaryTint,
            outline: secondaryText,
            outlineVariant: border,
            backdrop: colors.backdrop,
            elevation: {
                level0: "transparent",
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
    };
}

export const PAPER_THEMES = {
    light: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
    dark: createPaperTheme(MD3DarkTheme, DARK_COLORS),
};

export function useColors(): Colors {
    return useTheme().dark ? DARK_COLORS : LIGHT_COLORS;
}
