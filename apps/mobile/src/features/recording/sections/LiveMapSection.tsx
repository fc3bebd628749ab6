import { decodePolyline } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MapLine, MapMarker } from "../../../adapters/map";
import { MapCard } from "../../../components/MapCard";
import type { RecordingSnapshot } from "../../../services/recording/ActiveRecording";
import { useLastFix } from "../../../store/device.store";
import { useColors } from "../../../theme/paperTheme";
import { GpsChip } from "../components/GpsChip";
import { RecordingStateChip } from "../components/RecordingStateChip";

type Props = { recording: RecordingSnapshot | null; guidePolyline: string | null; extraMarkers?: MapMarker[] };

export function LiveMapSection({ recording, guidePolyline, extraMarkers = [] }: Props): ReactNode {
    const { t } = useTranslation();
    const colors = useColors();
    const lastFix = useLastFix();
    const guidePath = useMemo(() => decodePolyline(guidePolyline ?? ""), [guidePolyline]);

    const travelledPaths = recording ? [recording.stats.tail, ...recording.paths] : [];
    const lines: MapLine[] = [
        { id: "guide", path: guidePath, color: colors.primary, isDashed: true },
        ...travelledPaths.map((path, index) => ({ id: String(index), path, color: colors.live })),
    ].filter((line) => line.path.length > 1);

    const markers = [...extraMarkers];
    if (guidePath[0])
        markers.unshift({ id: "start", position: guidePath[0], color: colors.primary, label: t("common.startMarker") });
    if (lastFix) markers.push({ id: "athlete", position: lastFix, color: colors.live });

    return (
        <MapCard label={t("recording.map")} lines={lines} markers={markers} followedPosition={lastFix}>
            <GpsChip isRecording={recording !== null} />
            {recording && <RecordingStateChip recording={recording} />}
        </MapCard>
    );
}
