import { ALARM_TASKS, getDefaultAlarmGoal, type AlarmGoal, type AlarmRing, type AlarmTask } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ContentCard } from "../../../components/ContentCard";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useAlarmFormatter } from "../../../hooks/alarm/useAlarmFormatter";
import { usePromptingAction } from "../../../hooks/alarm/useAlarmPermissions";
import { useFormatter } from "../../../hooks/useFormatter";
import { useServices } from "../../../providers/servicesContext";

const TASK_ICONS = { steps: "walk", distance: "run", photo: "camera-outline" } as const;

type Props = { ring: AlarmRing; reason: string };

/** Offers the other tasks. Once each has proved unavailable it offers dismissal, or the alarm could never end. */
export function OtherTasksCard({ ring, reason }: Props): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const { units } = useFormatter();
    const alarmFormatter = useAlarmFormatter();
    const [unavailableTasks, setUnavailableTasks] = useState<AlarmTask[]>([]);
    const replaceGoal = usePromptingAction(async (goal: AlarmGoal) => {
        if (!(await services.alarm.replaceGoal(goal))) setUnavailableTasks([...unavailableTasks, goal.task]);
    });
    const goals = ALARM_TASKS.filter((task) => task !== ring.task && !unavailableTasks.includes(task))
        .filter((task) => task !== "photo" || ring.alarm.sceneJpegBase64 !== null)
        .map((task) => getDefaultAlarmGoal(task, units));
    return (
        <ContentCard
            title={t(goals.length > 0 ? "alarm.ringing.otherTaskTitle" : "alarm.ringing.noTaskTitle")}
            subtitle={reason}
        >
            <NoticeBanner message={unavailableTasks.map((task) => t(`alarm.unavailable.${task}`)).join(" ")} />
            {goals.map((goal) => (
                <AppButton
                    key={goal.task}
                    label={alarmFormatter.formatGoal(goal)}
                    icon={TASK_ICONS[goal.task]}
                    variant="outlined"
                    onPress={() => replaceGoal.mutate(goal)}
                />
            ))}
            {goals.length === 0 && (
                <AppButton label={t("alarm.ringing.dismiss")} onPress={() => services.alarm.dismissAlarm()} />
            )}
        </ContentCard>
    );
}
