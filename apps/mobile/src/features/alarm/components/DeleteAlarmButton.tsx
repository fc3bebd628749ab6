import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../../components/ConfirmButton";
import { useAction } from "../../../hooks/useAction";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";

type Props = { alarmId: string };

export function DeleteAlarmButton({ alarmId }: Props): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const navigation = useAppNavigation();
    const deletion = useAction(() => services.alarm.deleteAlarm(alarmId), {
        onSuccess: () => navigation.popTo("Alarms"),
    });
    return (
        <ConfirmButton
            label={t("alarm.delete")}
            variant="text"
            tone="danger"
            isLoading={deletion.isPending}
            dialog={{
                title: t("alarm.deleteTitle"),
                message: t("alarm.deleteMessage"),
                confirmLabel: t("common.delete"),
                isDestructive: true,
            }}
            onConfirm={deletion.mutate}
        />
    );
}
