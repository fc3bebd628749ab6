import type { ActivityType } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import { useUserPreferences } from "../../../store/preferences.store";
import { ActivityTypeChoice } from "../components/ActivityTypeChoice";

type Props = { guidePolyline: string | null; initialType?: ActivityType };

export function StartControlsSection({ guidePolyline, initialType }: Props): ReactNode {
    const { t } = useTranslation();
    const { recorder, preferences, adapters } = useServices();
    const { lastActivityType } = useUserPreferences();
    const [type, setType] = useState(initialType ?? lastActivityType);
    const start = useAction(async () => {
        // Recording works without these: a run then lacks its cadence, and Android 13 hides the GPS notification.
        if (type === "run") await adapters.pedometer.requestPermission().catch(() => false);
        if (Platform.OS === "android") await adapters.notifications.requestPermission().catch(() => false);
        await recorder.startRecording(type, guidePolyline);
        await preferences.user.update({ lastActivityType: type });
    });
    return (
        <>
            <ActivityTypeChoice value={type} onChange={setType} />
            <AppButton
                label={t(`recording.start.${type}`)}
                icon="play"
                size="large"
                isLoading={start.isPending}
                onPress={start.mutate}
            />
        </>
    );
}
