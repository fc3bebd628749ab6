import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { useRecording } from "../../../store/recording.store";
import { GpsChip } from "../../recording/components/GpsChip";
import { LocationWarning } from "../../recording/components/LocationGate";

export function DistanceTaskControls(): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const recording = useRecording();
    const start = useAction(() => services.alarm.startDistanceTask());
    if (!recording || recording.isPaused || recording.isRecovered) {
        return (
            <AppButton
                label={t("alarm.ringing.startRecording")}
                icon="play"
                size="large"
                isLoading={start.isPending}
                onPress={start.mutate}
            />
        );
    }
    return (
        <>
            <GpsChip isRecording />
            <LocationWarning />
        </>
    );
}
