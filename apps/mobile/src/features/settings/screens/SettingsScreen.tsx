import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { SafetySettingsSection } from "../../sos/sections/SafetySettingsSection";
import { AccountSection } from "../sections/AccountSection";
import { PreferencesSection } from "../sections/PreferencesSection";
import { ProfileSection } from "../sections/ProfileSection";
import { RecordingSection } from "../sections/RecordingSection";

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <ScreenContainer>
            <ProfileSection />
            <PreferencesSection />
            <RecordingSection />
            <SafetySettingsSection />
            <ContentCard title={t("settings.privacyAndData")}>
                <ListRow
                    icon="account-cancel-outline"
                    title={t("settings.blocked.title")}
                    onPress={() => navigation.navigate("BlockedAthletes")}
                />
                <ListRow
                    icon="copyright"
                    title={t("settings.credits.title")}
                    onPress={() => navigation.navigate("Credits")}
                />
            </ContentCard>
            <AccountSection />
        </ScreenContainer>
    );
}
