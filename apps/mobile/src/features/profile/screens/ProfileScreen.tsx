import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { AsyncContent } from "../../../components/AsyncContent";
import { AthleteAvatar } from "../../../components/AthleteAvatar";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { Row } from "../../../components/Stack";
import { useProgress } from "../../../hooks/progress/useProgress";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useProfile } from "../../../store/session.store";
import { LevelSummary } from "../components/LevelSummary";
import { BadgesSection } from "../sections/BadgesSection";
import { PowerUpsSection } from "../sections/PowerUpsSection";
import { ProgressLinksSection } from "../sections/ProgressLinksSection";

export function ProfileScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const profile = useProfile();
    const query = useProgress();
    return (
        <ScreenContainer isRefreshable>
            <ContentCard>
                <Row>
                    <AthleteAvatar athlete={profile} size={56} />
                    <AppText variant="title" numberOfLines={3}>
                        {profile.displayName}
                    </AppText>
                </Row>
                <AsyncContent query={query} isCompact>
                    {(progress) => <LevelSummary progress={progress} />}
                </AsyncContent>
            </ContentCard>
            <ProgressLinksSection />
            {query.data && (
                <>
                    <BadgesSection badges={query.data.badges} />
                    <PowerUpsSection progress={query.data} />
                </>
            )}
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
