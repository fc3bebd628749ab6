import { decodePolyline, getPathLengthM, type ScheduledEvent } from "@lapwing/core";
import type { ReactNode } from "react";
import { ListRow } from "../../../components/ListRow";
import { RouteThumbnail } from "../../../components/RouteThumbnail";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import { EventStatusChip } from "./EventStatusChip";

type Props = { event: ScheduledEvent };

export function EventRow({ event }: Props): ReactNode {
    const navigation = useAppNavigation();
    const formatter = useFormatter();
    const distance = formatter.formatDistance(getPathLengthM(decodePolyline(event.routePolyline)), 1);
    return (
        <ListRow
            leading={<RouteThumbnail polylines={[event.routePolyline]} />}
            title={event.title}
            subtitle={`${formatter.formatDate(event.startsAtMs, "dateTime")} · ${joinQuantity(distance)}`}
            onPress={() => navigation.navigate("Event", { eventId: event.id })}
        >
            <EventStatusChip event={event} />
        </ListRow>
    );
}
