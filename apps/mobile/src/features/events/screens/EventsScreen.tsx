import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { PagedList } from "../../../components/PagedList";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useUpcomingEvents } from "../../../hooks/events/useEvents";
import { EventRow } from "../components/EventRow";

export function EventsScreen(): ReactNode {
    const { t } = useTranslation();
    const query = useUpcomingEvents();
    return (
        <ScreenContainer hasOwnScrolling>
            <PagedList
                query={query}
                items={query.data}
                getKey={(event) => event.id}
                renderItem={(event) => (
                    <ContentCard>
                        <EventRow event={event} />
                    </ContentCard>
                )}
                empty={{ icon: "calendar-star", title: t("events.emptyTitle"), message: t("events.emptyMessage") }}
            />
        </ScreenContainer>
    );
}
