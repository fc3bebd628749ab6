import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Quantity } from "../i18n/formatter";
import { useColors } from "../theme/paperTheme";
import { RADIUS, SPACING } from "../theme/tokens";
import { AppText } from "./AppText";
import { Row } from "./Stack";

export type Stat = Quantity & { label: string };

type Props = Stat & { variant?: "hero" | "display" | "title" | "cardTitle"; isCentered?: boolean };

/** A labelled figure without a frame. */
export function StatFigure({ label, value, unit, variant = "title", isCentered }: Props): ReactNode {
    return (
        <View accessible>
            <AppText variant="label" color="secondaryText" isCentered={isCentered}>
                {label}
            </AppText>
            <AppText
                testID={`stat-${label}`}
                variant={variant}
                isCentered={isCentered}
                maxFontSizeMultiplier={1.3}
                style={styles.value}
            >
                {value}
                {unit !== undefined && (
                    <AppText
                        variant={variant === "hero" ? "title" : "label"}
                        color="secondaryText"
                        style={styles.unit}
                    >{` ${unit}`}</AppText>
                )}
            </AppText>
        </View>
    );
}

/** Figures side by side, inside a card. */
export function StatRow({ stats, variant }: { stats: Stat[] } & Pick<Props, "variant">): ReactNode {
    return (
        <Row isWrapping gap="small" style={styles.row}>
            {stats.map((stat) => (
                <StatFigure key={stat.label} {...stat} variant={variant} />
            ))}
        </Row>
    );
}

/** Bordered tiles in two columns. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
    const colors = useColors();
    return (
        <Row isWrapping gap="small" style={styles.grid}>
            {stats.map((stat) => (
                <View
                    key={stat.label}
                    style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}
                >
                    <StatFigure {...stat} />
                </View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    value: { fontVariant: ["tabular-nums"] },
    unit: { letterSpacing: 0 },
    row: { justifyContent: "space-between" },
    grid: { alignItems: "stretch" },
    tile: {
        flexGrow: 1,
        flexBasis: "45%",
        borderWidth: 1,
        borderRadius: RADIUS.control,
        paddingHorizontal: SPACING.gap,
        paddingVertical: 10,
    },
});
