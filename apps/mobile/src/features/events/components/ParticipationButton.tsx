import type { ScheduledEvent } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ConfirmButton } from "../../../components/ConfirmButton";
import { useParticipationChange } from "../../../hooks/events/useEvents";
import { showToast } from "../../../hooks/feedback";
import { useEventStatus } from "../useEventStatus";

type Props = { event: ScheduledEvent };

export function ParticipationButton({ event }: Props): ReactNode {
    const { t } = useTranslation();
    const status = useEventStatus(event);
    const join = useParticipationChange("joinEvent", () => showToast(t("events.joinedToast")));
    const leave = useParticipationChange("leaveEvent");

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
        <ConfirmButton
            label={t("events.leave")}
            variant="outlined"
            isLoading={leave.isPending}
            dialog={{
                title: t("events.leaveTitle"),
                message: t("events.leaveMessage"),
                confirmLabel: t("events.leave"),
                isDestructive: true,
            }}
            onConfirm={() => leave.mutate(event.id)}
        />
    );
}
