import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useProfile } from "../../../store/session.store";

export function ProfileScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const profile = useProfile();
    return (
        <ScreenContainer>
            <ContentCard>
                <ListRow leading={<AthleteAvatar athlete={profile} size={56} />} title={profile.displayName} />
            </ContentCard>
            <ContentCard>
                <ListRow icon="shopping-outline" title={t("shop.title")} onPress={() => navigation.navigate("Shop")} />
                <ListRow icon="alarm" title={t("alarm.title")} onPress={() => navigation.navigate("Alarms")} />
                <ListRow
                    icon="cog-outline"
                    title={t("settings.title")}
                    onPress={() => navigation.navigate("Settings")}
                />
            </ContentCard>
        </ScreenContainer>
    );
}
