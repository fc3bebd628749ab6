import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../../components/StatusChip";
import type { RecordingSnapshot } from "../../../services/recording/ActiveRecording";

type Props = { recording: RecordingSnapshot };

export function RecordingStateChip({ recording }: Props): ReactNode {
    const { t } = useTranslation();
    if (recording.isPaused) return <StatusChip icon="pause" label={t("recording.paused")} />;
    if (recording.stats.isAutoPaused) return <StatusChip icon="pause" label={t("recording.autoPaused")} />;
    return <StatusChip icon="record" tone="live" label={t("recording.live")} />;
}
