import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppSwitch } from "../../../components/AppSwitch";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useAction } from "../../../hooks/useAction";
import { useOpenAppSettings } from "../../../hooks/useOpenAppSettings";
import { useServices } from "../../../providers/servicesContext";
import { useUserPreferences } from "../../../store/preferences.store";

export function RecordingSection(): ReactNode {
    const { t } = useTranslation();
    const changePreferences = useAction(useServices().preferences.user.update);
    return (
        <ContentCard title={t("settings.recording.title")}>
            <ListRow
                title={t("settings.recording.autoPause")}
                subtitle={t("settings.recording.autoPauseHint")}
                trailing={
                    <AppSwitch
                        label={t("settings.recording.autoPause")}
                        isOn={useUserPreferences().isAutoPauseEnabled}
                        onChange={(isAutoPauseEnabled) => changePreferences.mutate({ isAutoPauseEnabled })}
                    />
                }
            />
            <NoticeBanner
                tone="primary"
                icon="battery-alert-variant-outline"
                message={t("settings.recording.batteryAdvice")}
                action={{ label: t("settings.recording.openPhoneSettings"), onPress: useOpenAppSettings() }}
            />
        </ContentCard>
    );
}
