import type { ScheduledEvent } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useParticipationChange } from "../../../hooks/events/useEvents";
import { showToast } from "../../../hooks/feedback";
import { useEventStatus } from "../useEventStatus";

type Props = { event: ScheduledEvent };

export function ParticipationButton({ event }: Props): ReactNode {
    const { t } = useTranslation();
    const status = useEventStatus(event);
    const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
    const closeConfirmation = (): void => setIsConfirmingLeave(false);
    const join = useParticipationChange("joinEvent", () => showToast(t("events.joinedToast")));
    const leave = useParticipationChange("leaveEvent", closeConfirmation);

    if (status !== "joined") {
        return (
            <AppButton
                label={t(status === "open" ? "events.join" : `events.closed.${status}`)}
                isDisabled={status !== "open"}
                isLoading={join.isPending}
                onPress={() => join.mutate(event.id)}
            />
        );
    }
    return (
        <>
            <AppButton label={t("events.leave")} variant="outlined" onPress={() => setIsConfirmingLeave(true)} />
            {isConfirmingLeave && (
                <ConfirmDialog
                    title={t("events.leaveTitle")}
                    message={t("events.leaveMessage")}
                    confirmLabel={t("events.leave")}
                    isDestructive
                    isLoading={leave.isPending}
                    onConfirm={() => leave.mutate(event.id)}
                    onDismiss={closeConfirmation}
                />
            )}
        </>
    );
}
