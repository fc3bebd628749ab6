import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";

type Props = { alarmId: string };

export function DeleteAlarmButton({ alarmId }: Props): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const navigation = useAppNavigation();
    const [isConfirming, setIsConfirming] = useState(false);
    const deletion = useAction(() => services.alarm.deleteAlarm(alarmId), {
        onSuccess: () => navigation.popTo("Alarms"),
    });
    return (
        <>
            <AppButton label={t("alarm.delete")} variant="text" tone="danger" onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <ConfirmDialog
                    title={t("alarm.deleteTitle")}
                    message={t("alarm.deleteMessage")}
                    confirmLabel={t("common.delete")}
                    isDestructive
                    isLoading={deletion.isPending}
                    onConfirm={deletion.mutate}
                    onDismiss={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
