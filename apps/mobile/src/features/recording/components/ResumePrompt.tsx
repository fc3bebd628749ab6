import { MIN_ACTIVITY_DISTANCE_M } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AppDialog, ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import { useServices } from "../../../providers/servicesContext";
import { useRecording } from "../../../store/recording.store";

export function ResumePrompt(): ReactNode {
    const { t } = useTranslation();
    const { recorder } = useServices();
    const navigation = useAppNavigation();
    const formatter = useFormatter();
    const recording = useRecording();
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const closeConfirmation = (): void => setIsConfirmingDiscard(false);
    const resume = useAction(() => recorder.continueRecording(), { onSuccess: () => navigation.navigate("Recording") });
    const save = useAction(() => recorder.finishRecording(), {
        onSuccess: (activityId) => navigation.navigate("Activity", { activityId }),
    });
    const discard = useAction(() => recorder.discardRecording(), { onSuccess: closeConfirmation });
    if (!recording?.isRecovered) return null;

    if (isConfirmingDiscard) {
        return (
            <ConfirmDialog
                title={t("recording.recovery.discardTitle")}
                message={t("recording.recovery.discardMessage")}
                confirmLabel={t("recording.discard")}
                isDestructive
                isLoading={discard.isPending}
                onConfirm={discard.mutate}
                onDismiss={closeConfirmation}
            />
        );
    }
    const { header, stats } = recording;
    const message = t("recording.recovery.message", {
        startTime: formatter.formatDate(header.startedAtMs, "dateTime"),
        distance: joinQuantity(formatter.formatDistance(stats.distanceM)),
    });
    return (
        <AppDialog
            title={t(`recording.recovery.title.${header.type}`)}
            message={message}
            onDismiss={() => resume.mutate()}
        >
            <AppButton label={t("common.continue")} isLoading={resume.isPending} onPress={resume.mutate} />
            {stats.distanceM >= MIN_ACTIVITY_DISTANCE_M && (
                <AppButton
                    label={t("recording.recovery.save")}
                    variant="outlined"
                    isLoading={save.isPending}
                    onPress={save.mutate}
                />
            )}
            <AppButton
                label={t("recording.discard")}
                variant="text"
                tone="danger"
                onPress={() => setIsConfirmingDiscard(true)}
            />
        </AppDialog>
    );
}
