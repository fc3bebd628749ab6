import type { ElevationPoint } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "../../../components/AppText";
import { Column, Row } from "../../../components/Stack";
import { useLayoutWidth } from "../../../hooks/useLayoutWidth";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity, type Quantity } from "../../../i18n/formatter";
import { useColors } from "../../../theme/paperTheme";

/** A smaller range would draw the noise of a flat route as mountains. */
const MIN_RANGE_M = 30;
const INSET_PX = 8;
const TICK_FRACTIONS = [0, 0.5, 1];

type Props = { profile: ElevationPoint[]; height: number; cursorDistanceM?: number };

export function ElevationChart({ profile, height, cursorDistanceM }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const { width, onLayout } = useLayoutWidth();
    const altitudesM = profile.map((point) => point.altM);
    const [minAltM, maxAltM] = [Math.min(...altitudesM), Math.max(...altitudesM)];
    const rangeM = Math.max(MIN_RANGE_M, maxAltM - minAltM);
    const lengthM = profile.at(-1)?.distanceM ?? 0;
    const pixelsPerM = width / lengthM;
    const baseY = height - INSET_PX;
    const plotHeight = baseY - INSET_PX;
    const outline = useMemo(() => {
        const getY = (altM: number): number => baseY - (plotHeight * (altM - minAltM)) / rangeM;
        return `M${profile.map(({ distanceM, altM }) => `${distanceM * pixelsPerM} ${getY(altM)}`).join("L")}`;
    }, [profile, pixelsPerM, baseY, plotHeight, minAltM, rangeM]);
    const label = t("activity.elevationChart", {
        lowest: joinQuantity(formatter.formatLength(minAltM)),
        highest: joinQuantity(formatter.formatLength(maxAltM)),
    });
    return (
        <Row accessible role="img" aria-label={label} gap="small" style={styles.chart}>
            <View style={[styles.altitudeAxis, { height }]}>
                <AxisLabels formatTick={(fraction) => formatter.formatLength(minAltM + fraction * rangeM)} />
            </View>
            <Column isFlexible gap="none" onLayout={onLayout}>
                <Svg width={width} height={height}>
                    <Path
                        d={`${outline}V${baseY}H${(profile[0]?.distanceM ?? 0) * pixelsPerM}Z`}
                        fill={colors.primaryTint}
                    />
                    <Path
                        d={TICK_FRACTIONS.map((fraction) => `M0 ${baseY - fraction * plotHeight}H${width}`).join("")}
                        stroke={colors.border}
                    />
                    <Path d={outline} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
                    {cursorDistanceM !== undefined && (
                        <Path d={`M${cursorDistanceM * pixelsPerM} 0V${baseY}`} stroke={colors.live} strokeWidth={2} />
                    )}
                </Svg>
                <Row style={styles.distanceAxis}>
                    <AxisLabels formatTick={(fraction) => formatter.formatDistance(fraction * lengthM, 1)} />
                </Row>
            </Column>
        </Row>
    );
}

function AxisLabels({ formatTick }: { formatTick(fraction: number): Quantity }): ReactNode {
    return TICK_FRACTIONS.map((fraction) => (
        <AppText key={fraction} variant="label" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {joinQuantity(formatTick(fraction))}
        </AppText>
    ));
}

const styles = StyleSheet.create({
    chart: { alignItems: "flex-start" },
    altitudeAxis: { flexDirection: "column-reverse", justifyContent: "space-between", alignItems: "flex-end" },
    distanceAxis: { justifyContent: "space-between" },
});
