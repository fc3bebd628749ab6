import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useAlarmPermission, usePromptingAction } from "../../../hooks/alarm/useAlarmPermissions";
import { useOpenAppSettings } from "../../../hooks/useOpenAppSettings";
import { useServices } from "../../../providers/servicesContext";

export function AlarmPermissionBanner(): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const permission = useAlarmPermission();
    const openAppSettings = useOpenAppSettings();
    const requestPermissions = usePromptingAction(() => services.alarm.requestRingPermissions());
    if (permission === undefined || permission === "granted") return null;
    const onPress = permission === "denied" ? openAppSettings : requestPermissions.mutate;
    return (
        <NoticeBanner
            message={t(`alarm.permission.${permission}`)}
            action={{ label: t("common.openSettings"), onPress }}
        />
    );
}
