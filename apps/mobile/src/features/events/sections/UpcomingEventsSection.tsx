import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AsyncContent } from "../../../components/AsyncContent";
import { ContentCard } from "../../../components/ContentCard";
import { useUpcomingEvents } from "../../../hooks/events/useEvents";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { EventRow } from "../components/EventRow";

const MAX_ROW_COUNT = 3;

export function UpcomingEventsSection(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const query = useUpcomingEvents();
    const seeAllAction = { label: t("common.seeAll"), onPress: () => navigation.navigate("Events") };
    return (
        <ContentCard title={t("events.upcoming")} action={query.data?.length ? seeAllAction : undefined}>
            <AsyncContent
                query={query}
                isCompact
                empty={{ icon: "calendar-star", title: t("events.emptyTitle"), message: t("events.emptyMessage") }}
            >
                {(events) => events.slice(0, MAX_ROW_COUNT).map((event) => <EventRow key={event.id} event={event} />)}
            </AsyncContent>
        </ContentCard>
    );
}
