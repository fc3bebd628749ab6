import { getNextOccurrenceMs, type AlarmSettings } from "@lapwing/core";
import type { ReactNode } from "react";
import { StatusChip } from "../../../components/StatusChip";
import { useAlarmFormatter } from "../../../hooks/alarm/useAlarmFormatter";
import { useNow } from "../../../hooks/useNow";
import { useServices } from "../../../providers/servicesContext";

type Props = { settings: AlarmSettings };

export function RingDelayChip({ settings }: Props): ReactNode {
    const { locale } = useServices().adapters;
    const alarmFormatter = useAlarmFormatter();
    const nowMs = useNow();
    const delayMs = getNextOccurrenceMs(settings, nowMs, locale.getTimeZone()) - nowMs;
    return <StatusChip tone="primary" icon="alarm" label={alarmFormatter.formatDelay(delayMs)} />;
}
