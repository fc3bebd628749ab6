import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ContentCard } from "../../../components/ContentCard";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useRecording } from "../../../store/recording.store";
import { useProfile } from "../../../store/session.store";
import { LiveActivityCard } from "../../recording/components/LiveActivityCard";

export function StartSection(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const recording = useRecording();
    const { displayName } = useProfile();
    const openRecording = (): void => navigation.navigate("Recording");
    if (recording) return <LiveActivityCard recording={recording} onPress={openRecording} />;
    return (
        <ContentCard title={t("home.greeting", { name: displayName })} subtitle={t("home.startHint")}>
            <AppButton label={t("home.start")} icon="play" size="large" onPress={openRecording} />
        </ContentCard>
    );
}
