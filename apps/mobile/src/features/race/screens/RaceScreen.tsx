import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useCachedDuels } from "../../../store/racing.store";
import { DuelCard } from "../../duels/components/DuelCard";
import { ActiveRaceCard } from "../components/ActiveRaceCard";
import { LostSegmentsSection } from "../sections/LostSegmentsSection";

const ENTRY_GROUPS = [
    [
        { routeName: "Duels", icon: "sword-cross", titleKey: "duels.title", hintKey: "duels" },
        { routeName: "Sprint", icon: "lightning-bolt", titleKey: "race.sprint.title", hintKey: "sprint" },
        { routeName: "Ghosts", icon: "ghost", titleKey: "race.ghost.title", hintKey: "ghost" },
    ],
    [
        { routeName: "Segments", icon: "map-marker-distance", titleKey: "segments.title", hintKey: "segments" },
        { routeName: "Events", icon: "calendar-star", titleKey: "events.title", hintKey: "events" },
        { routeName: "Leaderboards", icon: "podium", titleKey: "leaderboards.title", hintKey: "leaderboards" },
    ],
] as const;

export function RaceScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const invites = useCachedDuels().filter(({ status }) => status === "invited");
    return (
        <ScreenContainer>
            <ActiveRaceCard />
            {invites.map((duel) => (
                <DuelCard key={duel.id} duel={duel} />
            ))}
            <LostSegmentsSection />
            {ENTRY_GROUPS.map((entries, index) => (
                <ContentCard key={index}>
                    {entries.map(({ routeName, icon, titleKey, hintKey }) => (
                        <ListRow
                            key={routeName}
                            icon={icon}
                            title={t(titleKey)}
                            subtitle={t(`race.hints.${hintKey}`)}
                            onPress={() => navigation.navigate(routeName)}
                        />
                    ))}
                </ContentCard>
            ))}
        </ScreenContainer>
    );
}
