import { MAX_ACCURACY_M, SECOND_MS, type TrackPoint } from "@lapwing/core";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../../components/StatusChip";
import { useNow } from "../../../hooks/useNow";
import { useServices } from "../../../providers/servicesContext";
import { useLastFix } from "../../../store/device.store";

const MAX_FIX_AGE_MS = 15 * SECOND_MS;
const PREVIEW_INTERVAL_MS = 5 * SECOND_MS;

const CHIP_STYLES = {
    searching: { icon: "crosshairs" },
    good: { icon: "crosshairs-gps", tone: "primary" },
    weak: { icon: "crosshairs-question", tone: "live" },
    lost: { icon: "crosshairs-off", tone: "live" },
} as const;

function getGpsQuality(fix: TrackPoint | null, nowMs: number, isRecording: boolean): keyof typeof CHIP_STYLES {
    if (!fix || nowMs - fix.t > MAX_FIX_AGE_MS) return fix && isRecording ? "lost" : "searching";
    return (fix.accuracyM ?? 0) > MAX_ACCURACY_M ? "weak" : "good";
}

type Props = { isRecording: boolean };

/** Before a recording it polls for fixes, which also warms up the receiver. */
export function GpsChip({ isRecording }: Props): ReactNode {
    const { t } = useTranslation();
    const { location } = useServices();
    const quality = getGpsQuality(useLastFix(), useNow(), isRecording);

    useEffect(() => {
        if (isRecording) return;
        void location.requestFix();
        const timer = setInterval(() => void location.requestFix(), PREVIEW_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isRecording, location]);

    return <StatusChip {...CHIP_STYLES[quality]} label={t(`recording.gps.${quality}`)} />;
}
