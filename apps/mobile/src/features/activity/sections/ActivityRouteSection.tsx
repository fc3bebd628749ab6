import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MapMarkerDot } from "../../../adapters/MapMarkerDot";
import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/Stack";
import type { ActivityDetail } from "../../../hooks/activities/useActivities";
import { useFormatter } from "../../../hooks/useFormatter";
import { useColors } from "../../../theme/paperTheme";
import { ActivityMap } from "../components/ActivityMap";

type Props = { activity: ActivityDetail };

/** The map with the sharpest turns numbered, and a legend of their angles. */
export function ActivityRouteSection({ activity }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const markers = activity.stats.sharpTurns.map((turn, index) => ({
        id: `turn-${index + 1}`,
        label: String(index + 1),
        position: turn,
        color: colors.live,
    }));
    return (
        <>
            <ActivityMap activity={activity} markers={markers} />
            {markers.length > 0 && (
                <Row isWrapping gap="small">
                    <AppText variant="label" color="secondaryText">
                        {t("activity.turns")}
                    </AppText>
                    <Row isWrapping gap="small" style={{ flexShrink: 1 }}>
                        {markers.map((marker) => (
                            <Row key={marker.id} accessible gap="none">
                                <MapMarkerDot marker={marker} />
                                <AppText variant="label">{` ${formatter.formatNumber(marker.position.angleDeg)}°`}</AppText>
                            </Row>
                        ))}
                    </Row>
                </Row>
            )}
        </>
    );
}
