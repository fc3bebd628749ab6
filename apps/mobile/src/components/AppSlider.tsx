import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useColors } from "../theme/paperTheme";
import { CONTROL_HEIGHT } from "../theme/tokens";

type Props = { label: string; value: number; maxValue: number; onChange(value: number): void };

export function AppSlider({ label, value, maxValue, onChange }: Props): ReactNode {
    const colors = useColors();
    return (
        <Slider
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={Math.round(maxValue)}
            aria-valuenow={Math.round(value)}
            value={value}
            maximumValue={maxValue}
            onValueChange={onChange}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.primary}
            style={{ height: CONTROL_HEIGHT.compact }}
        />
    );
}
