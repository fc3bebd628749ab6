import { buildSvgPath, fitViewport, type ActivitySummary, type LatLng } from "@lapwing/core";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View, type ViewInstance } from "react-native";
import Svg, { Path } from "react-native-svg";
import { BrandMark } from "../../../components/BrandMark";
import { Row } from "../../../components/Stack";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration, joinQuantity } from "../../../i18n/formatter";
import {
    BRAND_GRADIENT,
    DARK_COLORS,
    LIGHT_COLORS,
    SPACING,
    TEXT_STYLES,
    type TextVariant,
} from "../../../theme/tokens";

const ROUTE_SIZE = { width: 300, height: 240 };

type Props = { activity: ActivitySummary; paths: LatLng[][]; ref: Ref<ViewInstance> };

/** The image that is shared. It is the same in both modes and at every text size, and has no map to locate it on. */
export function ShareCard({ activity: { type, stats, startedAtMs }, paths, ref }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const viewport = fitViewport(paths.flat(), ROUTE_SIZE, SPACING.screen);
    const distance = formatter.formatDistance(stats.distanceM);
    const figures = [
        [t("stats.time"), formatDuration(stats.movingSeconds)],
        [
            t(type === "run" ? "stats.pace" : "stats.speed"),
            joinQuantity(formatter.formatPaceOrSpeed(type, stats.avgSpeedMps)),
        ],
        [t("share.climb"), joinQuantity(formatter.formatLength(stats.elevGainM))],
    ];
    return (
        <View ref={ref} collapsable={false} accessible testID="share-card">
            <LinearGradient colors={BRAND_GRADIENT} style={styles.card}>
                <Row style={styles.spread}>
                    <Row gap="tiny">
                        <BrandMark size={30} color={LIGHT_COLORS.onAccent} />
                        <CardText variant="cardTitle">{t("common.appName")}</CardText>
                    </Row>
                    <CardText variant="label">{formatter.formatDate(startedAtMs, "date")}</CardText>
                </Row>
                <View style={styles.route}>
                    <Svg
                        width="100%"
                        height="100%"
                        viewBox={`0 0 ${ROUTE_SIZE.width} ${ROUTE_SIZE.height}`}
                        aria-hidden
                    >
                        {viewport && (
                            <Path
                                testID="share-route"
                                d={buildSvgPath(viewport, paths)}
                                fill="none"
                                stroke={DARK_COLORS.live}
                                strokeWidth={5}
                                strokeLinecap="round"
                                strokeLinejoin="round"
                            />
                        )}
                    </Svg>
                </View>
                <CardText variant="cardTitle">{t(`common.activityType.${type}`)}</CardText>
                <CardText variant="hero">
                    {distance.value}
                    <CardText variant="title">{` ${distance.unit}`}</CardText>
                </CardText>
                <Row style={styles.spread}>
                    {figures.map(([label, value]) => (
                        <View key={label}>
                            <CardText variant="caption">{label}</CardText>
                            <CardText variant="cardTitle">{value}</CardText>
                        </View>
                    ))}
                </Row>
            </LinearGradient>
        </View>
    );
}

function CardText({ variant, children }: { variant: TextVariant; children: ReactNode }): ReactNode {
    return (
        <Text allowFontScaling={false} style={[TEXT_STYLES[variant], styles.text]}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({
    card: { aspectRatio: 4 / 5, padding: 20 },
    route: { flex: 1 },
    spread: { justifyContent: "space-between" },
    text: { color: LIGHT_COLORS.onAccent },
});
