import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AsyncContent } from "../../../components/AsyncContent";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useEvent } from "../../../hooks/events/useEvents";
import { ParticipationButton } from "../components/ParticipationButton";
import { EventDetailsSection } from "../sections/EventDetailsSection";

type Props = StaticScreenProps<{ eventId: string }>;

export function EventScreen({ route }: Props): ReactNode {
    const query = useEvent(route.params.eventId);
    return (
        <ScreenContainer isRefreshable footer={query.data && <ParticipationButton event={query.data} />}>
            <AsyncContent query={query}>{(event) => <EventDetailsSection event={event} />}</AsyncContent>
        </ScreenContainer>
    );
}
