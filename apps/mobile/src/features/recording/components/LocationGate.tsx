import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AsyncContent } from "../../../components/AsyncContent";
import { EmptyState } from "../../../components/EmptyState";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useLocationPermission, useLocationPermissionRequest } from "../../../hooks/location/useLocationPermission";
import { useOpenAppSettings } from "../../../hooks/useOpenAppSettings";
import { findLocationBlocker } from "../../../services/recording/findLocationBlocker";

type Props = {
    /** Set during a recording, whose controls must stay reachable. */
    isBypassed?: boolean;
    children: ReactNode;
};

/** Replaces a screen that starts a recording while precise location is unavailable. */
export function LocationGate({ isBypassed, children }: Props): ReactNode {
    const { t } = useTranslation();
    const requestPermission = useLocationPermissionRequest();
    const openAppSettings = useOpenAppSettings();
    return (
        <AsyncContent query={useLocationPermission()}>
            {(permission) => {
                const blocker = findLocationBlocker(permission);
                if (!blocker || isBypassed) return children;
                const onPress =
                    blocker === "undetermined" ? () => requestPermission.mutate("foreground") : openAppSettings;
                return (
                    <ScreenContainer>
                        <EmptyState
                            icon="map-marker-off-outline"
                            tone="live"
                            title={t(`recording.access.${blocker}.title`)}
                            message={t(`recording.access.${blocker}.message`)}
                            action={{ label: t(`recording.access.${blocker}.action`), onPress }}
                        />
                    </ScreenContainer>
                );
            }}
        </AsyncContent>
    );
}

/** Warns when location was taken away during a recording, or would stop with the screen locked. */
export function LocationWarning(): ReactNode {
    const { t } = useTranslation();
    const permission = useLocationPermission().data;
    const action = { label: t("common.openSettings"), onPress: useOpenAppSettings() };
    const blocker = permission && findLocationBlocker(permission);
    if (blocker) return <NoticeBanner message={t(`recording.access.${blocker}.message`)} action={action} />;
    return (
        permission?.level === "foreground" && (
            <NoticeBanner message={t("recording.access.foregroundOnly")} action={action} />
        )
    );
}
