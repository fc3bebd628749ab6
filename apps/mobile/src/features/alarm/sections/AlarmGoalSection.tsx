import { ALARM_TASKS, getDefaultAlarmGoal, type AlarmSettings } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../../components/ChipGroup";
import { ContentCard } from "../../../components/ContentCard";
import { useAlarmFormatter } from "../../../hooks/alarm/useAlarmFormatter";
import { useFormatter } from "../../../hooks/useFormatter";
import { SceneField } from "../components/SceneField";

/** The targets on offer, as multiples of a task's default. */
const TARGET_FACTORS = [0.5, 1, 2];

type Props = { settings: AlarmSettings; onChange(changes: Partial<AlarmSettings>): void };

export function AlarmGoalSection({ settings, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const { units } = useFormatter();
    const alarmFormatter = useAlarmFormatter();
    const { task } = settings;
    const targetOptions = TARGET_FACTORS.map((factor) => {
        const taskTarget = Math.round(factor * getDefaultAlarmGoal(task, units).taskTarget);
        return { value: taskTarget, label: alarmFormatter.formatTarget({ task, taskTarget }) };
    });
    return (
        <ContentCard title={t("alarm.taskTitle")} subtitle={alarmFormatter.formatGoal(settings)}>
            <ChipGroup
                label={t("alarm.taskTitle")}
                layout="fill"
                options={ALARM_TASKS.map((value) => ({ value, label: t(`alarm.task.${value}`) }))}
                value={task}
                onChange={(nextTask) => nextTask !== task && onChange(getDefaultAlarmGoal(nextTask, units))}
            />
            {task === "photo" ? (
                <SceneField
                    jpegBase64={settings.sceneJpegBase64}
                    onChange={(sceneJpegBase64) => onChange({ sceneJpegBase64 })}
                />
            ) : (
                <ChipGroup
                    label={t(`alarm.task.${task}`)}
                    layout="fill"
                    options={targetOptions}
                    value={settings.taskTarget}
                    onChange={(taskTarget) => onChange({ taskTarget })}
                />
            )}
        </ContentCard>
    );
}
