import { MIN_ACTIVITY_DISTANCE_M } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAction } from "../../../hooks/useAction";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import { useServices } from "../../../providers/servicesContext";

type Props = { distanceM: number; onSaved(activityId: string): void; onDiscarded(): void; onDismiss(): void };

/** Confirms the end of the recording. One that is too short can only be discarded or continued. */
export function FinishDialog({ distanceM, onSaved, onDiscarded, onDismiss }: Props): ReactNode {
    const { t } = useTranslation();
    const { recorder } = useServices();
    const formatter = useFormatter();
    const save = useAction(() => recorder.finishRecording(), { onSuccess: onSaved });
    const discard = useAction(() => recorder.discardRecording(), { onSuccess: onDiscarded });
    const content =
        distanceM < MIN_ACTIVITY_DISTANCE_M
            ? {
                  title: t("recording.tooShort.title"),
                  message: t("recording.tooShort.message", {
                      minLength: joinQuantity(formatter.formatLength(MIN_ACTIVITY_DISTANCE_M)),
                  }),
                  confirmLabel: t("recording.discard"),
                  isDestructive: true,
                  onConfirm: discard.mutate,
              }
            : {
                  title: t("recording.finishDialog.title"),
                  message: t("recording.finishDialog.message", {
                      distance: joinQuantity(formatter.formatDistance(distanceM)),
                  }),
                  confirmLabel: t("recording.finishDialog.save"),
                  onConfirm: save.mutate,
              };
    return (
        <ConfirmDialog
            {...content}
            isLoading={save.isPending || discard.isPending}
            dismissLabel={t("recording.finishDialog.keepGoing")}
            onDismiss={onDismiss}
        />
    );
}
