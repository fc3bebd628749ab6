import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeBanner } from "../../../components/NoticeBanner";
import type { RecordingSnapshot } from "../../../services/recording/ActiveRecording";

type Props = { recording: RecordingSnapshot | null };

export function StorageFailureBanner({ recording }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        recording?.hasStorageFailure && (
            <NoticeBanner icon="content-save-alert-outline" message={t("recording.storageFailure")} />
        )
    );
}
