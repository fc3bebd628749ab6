import { decodePolyline, type Segment } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MapMarkerDot } from "../../../adapters/MapMarkerDot";
import { ContentCard } from "../../../components/ContentCard";
import { MapCard } from "../../../components/MapCard";
import { useColors } from "../../../theme/paperTheme";
import { SegmentRow } from "../components/SegmentRow";

type Props = { segments: Segment[] };

/** A map and a list. Each row repeats the numbered marker at its segment's start. */
export function NearbySegmentsSection({ segments }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const lines = useMemo(
        () => segments.map(({ id, polyline }) => ({ id, path: decodePolyline(polyline), color: colors.live })),
        [segments, colors],
    );
    const markers = lines.flatMap(({ id, path: [position] }, index) =>
        position ? { id, position, color: colors.primary, label: String(index + 1) } : [],
    );
    return (
        <>
            <MapCard label={t("segments.nearbyMap")} height={240} lines={lines} markers={markers} />
            <ContentCard title={t("segments.nearby")}>
                {segments.map((segment, index) => (
                    <SegmentRow
                        key={segment.id}
                        segment={segment}
                        leading={markers[index] && <MapMarkerDot marker={markers[index]} />}
                    />
                ))}
            </ContentCard>
        </>
    );
}
