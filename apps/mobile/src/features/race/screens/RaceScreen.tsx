import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useAppNavigation } from "../../../hooks/useAppNavigation";

export function RaceScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <ScreenContainer>
            <ContentCard>
                <ListRow
                    icon="map-marker-distance"
                    title={t("segments.title")}
                    onPress={() => navigation.navigate("Segments")}
                />
                <ListRow icon="calendar-star" title={t("events.title")} onPress={() => navigation.navigate("Events")} />
                <ListRow
                    icon="podium"
                    title={t("leaderboards.title")}
                    onPress={() => navigation.navigate("Leaderboards")}
                />
            </ContentCard>
        </ScreenContainer>
    );
}
