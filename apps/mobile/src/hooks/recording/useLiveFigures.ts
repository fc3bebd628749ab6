import { SECOND_MS } from "@lapwing/core";
import { useTranslation } from "react-i18next";
import { formatDuration, type Quantity } from "../../i18n/formatter";
import type { RecordingSnapshot } from "../../services/recording/ActiveRecording";
import { getTimerSeconds } from "../../services/recording/recordingHeader";
import { useFormatter } from "../useFormatter";
import { useNow } from "../useNow";

/** Without a fix for this long, the last speed says nothing about the present one. */
const MAX_SPEED_AGE_MS = 20 * SECOND_MS;

type LiveFigures = Record<"distance" | "time" | "pace" | "speed" | "avgSpeed", Quantity & { label: string }>;

/** Formats a recording's figures, or zeros before it starts. The time advances between fixes. */
export function useLiveFigures(recording: RecordingSnapshot | null): LiveFigures {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const nowMs = useNow();
    const { distanceM = 0, avgSpeedMps = 0, currentSpeedMps = 0, timeMs } = recording?.stats ?? {};
    const isSpeedKnown = nowMs - (timeMs ?? 0) <= MAX_SPEED_AGE_MS;
    return {
        distance: { label: t("stats.distance"), ...formatter.formatDistance(distanceM) },
        time: {
            label: t("stats.time"),
            value: formatDuration(recording ? getTimerSeconds(recording.header, nowMs) : 0),
        },
        pace: { label: t("stats.pace"), ...formatter.formatPace(avgSpeedMps) },
        speed: { label: t("stats.speed"), ...formatter.formatSpeed(isSpeedKnown ? currentSpeedMps : 0) },
        avgSpeed: { label: t("stats.avgSpeed"), ...formatter.formatSpeed(avgSpeedMps) },
    };
}
