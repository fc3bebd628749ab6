import { simplifyPath, type TrackSample } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MapCard } from "../../../components/MapCard";
import { StatusChip } from "../../../components/StatusChip";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import { useColors } from "../../../theme/paperTheme";

const MAX_LINE_POINT_COUNT = 500;

type Props = { samples: TrackSample[]; stretchSamples: TrackSample[] };

/** Draws the chosen stretch over the whole activity. Memoize both arrays. */
export function StretchMap({ samples, stretchSamples }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    const activityPath = useMemo(() => simplifyPath(samples, MAX_LINE_POINT_COUNT), [samples]);
    const lines = useMemo(
        () => [
            { id: "activity", path: activityPath, color: colors.secondaryText, isDashed: true },
            { id: "stretch", path: simplifyPath(stretchSamples, MAX_LINE_POINT_COUNT), color: colors.live },
        ],
        [activityPath, stretchSamples, colors],
    );
    const [start, finish] = [stretchSamples[0], stretchSamples.at(-1)];
    if (!start || !finish) return null;
    return (
        <MapCard
            label={t("segments.map")}
            lines={lines}
            markers={[
                { id: "finish", position: finish, color: colors.text, label: t("common.finishMarker") },
                { id: "start", position: start, color: colors.primary, label: t("common.startMarker") },
            ]}
        >
            <StatusChip
                tone="live"
                label={joinQuantity(formatter.formatDistance(finish.distanceM - start.distanceM))}
            />
        </MapCard>
    );
}
