import type { ActivityType } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import type { IconName } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { useRecording } from "../../../store/recording.store";
import { FinishDialog } from "../../recording/components/FinishDialog";

type Props = {
    label: string;
    icon: IconName;
    type: ActivityType;
    isDisabled?: boolean;
    /** Called once nothing is recording. */
    onStart(): Promise<void>;
};

/** Starts a race, and first offers to save a recording that is running. */
export function RaceStartButton({ type, onStart, ...buttonProps }: Props): ReactNode {
    const { t } = useTranslation();
    const { pedometer, notifications } = useServices().adapters;
    const recording = useRecording();
    const [isFinishing, setIsFinishing] = useState(false);
    const start = useAction(async () => {
        setIsFinishing(false);
        // A race works without either permission; it only lacks its cadence, or its signals on the lock screen.
        if (type === "run") await pedometer.requestPermission().catch(() => false);
        await notifications.requestPermission().catch(() => false);
        await onStart();
    });
    return (
        <>
            {recording && !start.isPending && (
                <AppText variant="caption" color="secondaryText" isCentered>
                    {t("race.saveFirst")}
                </AppText>
            )}
            <AppButton
                {...buttonProps}
                size="large"
                isLoading={start.isPending}
                onPress={recording ? () => setIsFinishing(true) : start.mutate}
            />
            {recording && isFinishing && (
                <FinishDialog
                    distanceM={recording.stats.distanceM}
                    onSaved={() => start.mutate()}
                    onDiscarded={() => start.mutate()}
                    onDismiss={() => setIsFinishing(false)}
                />
            )}
        </>
    );
}
