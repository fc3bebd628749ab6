import { decodePolyline, type PostedActivity } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SchematicMapView } from "../../../adapters/SchematicMapView";
import { ACTIVITY_ICONS, AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { MapCard } from "../../../components/MapCard";
import { Row } from "../../../components/Stack";
import { StatRow } from "../../../components/StatTile";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration } from "../../../i18n/formatter";
import { useColors } from "../../../theme/paperTheme";
import { RADIUS } from "../../../theme/tokens";
import { getActivityName } from "../../activity/getActivityName";

type Props = {
    activity: PostedActivity;
    /** A native map is too heavy for a row of the feed, which draws only the line. */
    hasMap: boolean;
};

export function PostedActivityView({ activity, hasMap }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { type, distanceM, movingSeconds, avgSpeedMps } = activity;
    const stats = [
        { label: t("stats.distance"), ...formatter.formatDistance(distanceM) },
        { label: t("stats.time"), value: formatDuration(movingSeconds) },
        { label: t(type === "run" ? "stats.pace" : "stats.speed"), ...formatter.formatPaceOrSpeed(type, avgSpeedMps) },
    ];
    return (
        <>
            <Row gap="small">
                <AppIcon name={ACTIVITY_ICONS[type]} color="primary" />
                <AppText variant="cardTitle">{getActivityName(activity)}</AppText>
            </Row>
            <StatRow stats={stats} variant="cardTitle" />
            {activity.polylines.length > 0 && <PostedRoute activity={activity} hasMap={hasMap} />}
        </>
    );
}

function PostedRoute({ activity: { polylines, sharpTurns }, hasMap }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const lines = useMemo(
        () =>
            polylines.map((polyline, index) => ({
                id: String(index),
                path: decodePolyline(polyline),
                color: colors.live,
            })),
        [polylines, colors],
    );
    if (hasMap) {
        const markers = sharpTurns.map((position, index) => ({
            id: `turn-${index}`,
            position,
            color: colors.text,
            label: String(index + 1),
        }));
        return <MapCard label={t("community.route")} height={240} lines={lines} markers={markers} />;
    }
    return (
        <View aria-hidden style={[styles.drawing, { backgroundColor: colors.background }]}>
            <SchematicMapView lines={lines} markers={[]} />
        </View>
    );
}

const styles = StyleSheet.create({ drawing: { height: 190, borderRadius: RADIUS.control } });
