import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useLocationPermission, useLocationPermissionRequest } from "../../../hooks/location/useLocationPermission";
import { useOpenAppSettings } from "../../../hooks/useOpenAppSettings";
import { findLocationBlocker } from "../../../services/recording/findLocationBlocker";

type Props = { isSharing?: boolean };

export function LocationAccessNotice({ isSharing }: Props): ReactNode {
    const { t } = useTranslation();
    const permission = useLocationPermission().data;
    const requestPermission = useLocationPermissionRequest();
    const openAppSettings = useOpenAppSettings();
    if (!permission) return null;

    const problem =
        findLocationBlocker(permission) ?? (isSharing && permission.level === "foreground" && "foregroundOnly");
    const action =
        problem === "undetermined"
            ? { label: t("sos.access.allow"), onPress: () => requestPermission.mutate("foreground") }
            : { label: t("common.openSettings"), onPress: openAppSettings };
    return problem && <NoticeBanner message={t(`sos.access.${problem}`)} action={action} />;
}
