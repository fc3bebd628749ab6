import type { ScheduledEvent } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../../components/StatusChip";
import { useEventStatus } from "../useEventStatus";

const CHIP_STYLES = {
    started: { icon: "flag-outline" },
    joined: { icon: "check", tone: "primary" },
    full: { icon: "account-group-outline", tone: "live" },
    open: { icon: "account-group-outline" },
} as const;

type Props = { event: ScheduledEvent };

export function EventStatusChip({ event }: Props): ReactNode {
    const { t } = useTranslation();
    const status = useEventStatus(event);
    const label = t(`events.status.${status}`, { count: event.capacity - event.participantCount });
    return <StatusChip {...CHIP_STYLES[status]} label={label} />;
}
