import type { AlarmRing } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "../../../components/ProgressBar";
import { StatFigure } from "../../../components/StatTile";
import { useAlarmFormatter } from "../../../hooks/alarm/useAlarmFormatter";
import { useFormatter } from "../../../hooks/useFormatter";

type Props = { ring: AlarmRing };

export function TaskProgress({ ring }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const target = useAlarmFormatter().formatTarget(ring);
    const { task, progress, taskTarget } = ring;
    const label = t(`alarm.task.${task}`);
    const value = task === "distance" ? formatter.formatDistance(progress).value : formatter.formatNumber(progress);
    return (
        <>
            <StatFigure
                label={label}
                value={value}
                unit={t("alarm.ringing.ofTarget", { target })}
                variant="hero"
                isCentered
            />
            <ProgressBar label={label} fraction={progress / taskTarget} height={12} />
        </>
    );
}
