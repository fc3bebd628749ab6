import { alarmSettingsSchema, getDefaultAlarmGoal, type AlarmSettings } from "@lapwing/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { usePromptingAction } from "../../../hooks/alarm/useAlarmPermissions";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { useServices } from "../../../providers/servicesContext";
import { useAlarms } from "../../../store/alarm.store";
import { DeleteAlarmButton } from "../components/DeleteAlarmButton";
import { AlarmDaysSection } from "../sections/AlarmDaysSection";
import { AlarmGoalSection } from "../sections/AlarmGoalSection";
import { AlarmTimeSection } from "../sections/AlarmTimeSection";

type Props = StaticScreenProps<{ alarmId: string } | undefined>;

export function AlarmEditorScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const navigation = useAppNavigation();
    const { units } = useFormatter();
    // A new alarm gets its id here, so that saving again after a failure does not add a second one.
    const [alarmId] = useState(() => route.params?.alarmId ?? services.adapters.system.createUuid());
    const savedAlarm = useAlarms().find(({ id }) => id === alarmId);
    const [settings, setSettings] = useState<AlarmSettings>(
        savedAlarm ?? { time: "06:30", days: [], sceneJpegBase64: null, ...getDefaultAlarmGoal("steps", units) },
    );
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const updateSettings = (changes: Partial<AlarmSettings>): void =>
        setSettings((current) => ({ ...current, ...changes }));
    const save = usePromptingAction(
        () => services.alarm.saveAlarm(alarmId, settings),
        () => navigation.popTo("Alarms"),
    );

    // The controls allow no invalid value other than a missing scene.
    const isValid = alarmSettingsSchema.safeParse(settings).success;
    const submitSettings = (): void => (isValid ? save.mutate() : setHasSubmitted(true));
    return (
        <ScreenContainer
            footer={
                <>
                    {hasSubmitted && !isValid && <NoticeBanner message={t("alarm.scene.missing")} />}
                    <AppButton label={t("alarm.save")} isLoading={save.isPending} onPress={submitSettings} />
                </>
            }
        >
            <AlarmTimeSection settings={settings} onChange={(time) => updateSettings({ time })} />
            <AlarmDaysSection days={settings.days} onChange={(days) => updateSettings({ days })} />
            <AlarmGoalSection settings={settings} onChange={updateSettings} />
            {route.params && <DeleteAlarmButton alarmId={alarmId} />}
        </ScreenContainer>
    );
}
