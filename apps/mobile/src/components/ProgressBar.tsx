import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme/paperTheme";
import { RADIUS, type Tone } from "../theme/tokens";

type Props = { label: string; fraction: number; tone?: Tone; height?: number };

export function ProgressBar({ label, fraction, tone = "primary", height = 8 }: Props): ReactNode {
    const colors = useColors();
    const percent = Math.min(1, Math.max(0, fraction)) * 100;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(percent)}
            style={[styles.bar, { backgroundColor: colors.border }]}
        >
            <View style={[styles.bar, { height, width: `${percent}%`, backgroundColor: colors[tone] }]} />
        </View>
    );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADIUS.pill, overflow: "hidden" } });
