export const LIGHT_COLORS = {
    background: "#F3F7F5",
    surface: "#FFFFFF",
    border: "#DCE5E1",
    text: "#0F1B17",
    secondaryText: "#55655F",
    primary: "#047857",
    primaryTint: "#E3F3EC",
    /** The route line and live states. */
    live: "#C2410C",
    liveTint: "#FFF3EA",
    /** SOS and destructive actions only. */
    danger: "#C81E1E",
    dangerTint: "#FDEEEE",
    /** Text and icons on primary, live and danger. */
    onAccent: "#FFFFFF",
    backdrop: "rgba(10, 18, 16, 0.5)",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type Tone = "primary" | "live" | "danger";

export const DARK_COLORS: Colors = {
    background: "#0A1210",
    surface: "#121D1A",
    border: "#24332E",
    text: "#F2F7F5",
    secondaryText: "#9DB0A9",
    primary: "#34D399",
    primaryTint: "#12332A",
    live: "#FB923C",
    liveTint: "#33220F",
    danger: "#F87171",
    dangerTint: "#361A1A",
    onAccent: "#0A1210",
    backdrop: "rgba(0, 0, 0, 0.7)",
};

/** The same in both modes, under `LIGHT_COLORS.onAccent`. */
export const BRAND_GRADIENT = ["#047857", "#053B2E"] as const;

export const SPACING = { tiny: 4, small: 8, gap: 12, screen: 16, large: 24 };
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 };
export const CONTROL_HEIGHT = { compact: 44, regular: 48, large: 64 };

export const FONTS = { regular: "Inter_400Regular", bold: "Inter_700Bold", heavy: "Inter_800ExtraBold" };

export const TEXT_STYLES = {
    hero: { fontFamily: FONTS.heavy, fontSize: 60, lineHeight: 68, letterSpacing: -1.5 },
    display: { fontFamily: FONTS.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
    title: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
    cardTitle: { fontFamily: FONTS.heavy, fontSize: 16, lineHeight: 22 },
    strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof TEXT_STYLES;
