import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { Row } from "../../../components/Stack";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import type { RecordingSnapshot } from "../../../services/recording/ActiveRecording";
import { FinishDialog } from "../components/FinishDialog";

type Props = { recording: RecordingSnapshot };

export function LiveControlsSection({ recording: { isPaused, stats } }: Props): ReactNode {
    const { t } = useTranslation();
    const { recorder } = useServices();
    const navigation = useAppNavigation();
    const [isFinishing, setIsFinishing] = useState(false);
    const togglePause = useAction(() => (isPaused ? recorder.resumeRecording() : recorder.pauseRecording()));
    return (
        <Row>
            <AppButton
                label={t(isPaused ? "recording.resume" : "recording.pause")}
                icon={isPaused ? "play" : "pause"}
                tone={isPaused ? "primary" : "live"}
                size="large"
                isFlexible
                onPress={togglePause.mutate}
            />
            <AppButton
                label={t("recording.finish")}
                icon="flag-checkered"
                variant="outlined"
                size="large"
                isFlexible
                onPress={() => setIsFinishing(true)}
            />
            {isFinishing && (
                <FinishDialog
                    distanceM={stats.distanceM}
                    onSaved={(activityId) => navigation.replace("Activity", { activityId })}
                    onDiscarded={() => navigation.goBack()}
                    onDismiss={() => setIsFinishing(false)}
                />
            )}
        </Row>
    );
}
