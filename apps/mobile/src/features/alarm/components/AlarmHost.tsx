import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../../components/Stack";
import { showToast } from "../../../hooks/feedback";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { useAlarmRing } from "../../../store/alarm.store";
import { RingingScreen } from "../screens/RingingScreen";

/** Confirms a dismissal. After a distance task it opens the recording, which runs until the athlete finishes it. */
function useDismissalFeedback(): void {
    const { t } = useTranslation();
    const { alarm, recorder, session } = useServices();
    const navigation = useAppNavigation();
    useEffect(
        () =>
            alarm.store.subscribe(({ ring }, previous) => {
                if (ring || !previous.ring || !session.getUserId()) return;
                const isRecording = previous.ring.task === "distance" && recorder.store.getState().recording !== null;
                showToast(t(isRecording ? "alarm.ringing.doneWhileRecording" : "alarm.ringing.done"));
                if (isRecording) navigation.navigate("Recording");
            }),
        [alarm, recorder, session, navigation, t],
    );
}

type Props = { children: ReactNode };

/** Covers `children` while an alarm rings, also for screen readers. */
export function AlarmHost({ children }: Props): ReactNode {
    const ring = useAlarmRing();
    useDismissalFeedback();
    return (
        <>
            <Column isFlexible gap="none" collapsable={false} aria-hidden={ring !== null}>
                {children}
            </Column>
            {ring && <RingingScreen key={ring.alarm.id} ring={ring} />}
        </>
    );
}
