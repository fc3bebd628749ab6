import { DAY_MS, suggestGhosts, type ActivitySummary } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useActivitiesSince } from "../../../hooks/activities/useActivities";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useServices } from "../../../providers/servicesContext";
import { ActivityPickerList } from "../../activity/components/ActivityPickerList";
import { ActivityRow } from "../../activity/components/ActivityRow";

/** Bounds the summaries that are read for the suggestions. */
const SUGGESTION_PERIOD_MS = 365 * DAY_MS;

export function GhostsScreen(): ReactNode {
    const { t } = useTranslation();
    const { clock } = useServices().adapters;
    const navigation = useAppNavigation();
    const [sinceTimeMs] = useState(() => clock.now() - SUGGESTION_PERIOD_MS);
    const suggestions = suggestGhosts(useActivitiesSince(sinceTimeMs).data ?? []);
    const openGhost = ({ id }: ActivitySummary): void => navigation.navigate("Ghost", { activityId: id });

    const header = suggestions.length > 0 && (
        <>
            {suggestions.map((activity) => (
                <ContentCard
                    key={activity.id}
                    title={t(`race.ghost.suggestion.${activity.type}`)}
                    subtitle={t("race.ghost.suggestionHint")}
                    tone="primary"
                    onPress={() => openGhost(activity)}
                >
                    <ActivityRow activity={activity} />
                </ContentCard>
            ))}
            <AppText role="heading" variant="cardTitle">
                {t("race.ghost.allActivities")}
            </AppText>
        </>
    );
    return (
        <ScreenContainer hasOwnScrolling>
            <ActivityPickerList
                header={header}
                onPick={openGhost}
                empty={{
                    icon: "ghost",
                    title: t("race.ghost.emptyTitle"),
                    message: t("race.ghost.emptyMessage"),
                    action: { label: t("race.ghost.emptyAction"), onPress: () => navigation.navigate("Recording") },
                }}
            />
        </ScreenContainer>
    );
}
