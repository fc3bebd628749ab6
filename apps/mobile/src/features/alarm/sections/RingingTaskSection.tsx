import type { AlarmRing } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { useAlarmFormatter } from "../../../hooks/alarm/useAlarmFormatter";
import { useIsTaskAvailable } from "../../../hooks/alarm/useAlarmPermissions";
import { useNow } from "../../../hooks/useNow";
import { useServices } from "../../../providers/servicesContext";
import { DistanceTaskControls } from "../components/DistanceTaskControls";
import { OtherTasksCard } from "../components/OtherTasksCard";
import { SceneCamera } from "../components/SceneCamera";
import { TaskProgress } from "../components/TaskProgress";

type Props = { ring: AlarmRing };

export function RingingTaskSection({ ring }: Props): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const alarmFormatter = useAlarmFormatter();
    const isAvailable = useIsTaskAvailable(ring.task);
    const isProgressOverdue = useNow() >= ring.progressDeadlineMs;
    const [hasCameraFailed, setHasCameraFailed] = useState(false);

    if (isAvailable === false || hasCameraFailed) {
        return <OtherTasksCard ring={ring} reason={t(`alarm.unavailable.${ring.task}`)} />;
    }
    return (
        <>
            <ContentCard
                title={alarmFormatter.formatGoal(ring)}
                subtitle={ring.task === "photo" ? undefined : t(`alarm.ringing.hint.${ring.task}`)}
            >
                {ring.task !== "photo" && <TaskProgress ring={ring} />}
                {ring.task === "distance" && <DistanceTaskControls />}
                {ring.task === "photo" && isAvailable && (
                    <SceneCamera
                        sceneJpegBase64={ring.alarm.sceneJpegBase64}
                        onCapture={(jpegBase64) => services.alarm.submitPhoto(jpegBase64)}
                        onError={() => setHasCameraFailed(true)}
                    />
                )}
            </ContentCard>
            {isProgressOverdue && <OtherTasksCard ring={ring} reason={t("alarm.ringing.noProgress")} />}
        </>
    );
}
