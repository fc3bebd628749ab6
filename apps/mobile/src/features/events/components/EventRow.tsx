import { decodePolyline, getPathLengthM, type ScheduledEvent } from "@lapwing/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { RouteThumbnail } from "../../../components/RouteThumbnail";
import { Row } from "../../../components/Stack";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";
import { SPACING } from "../../../theme/tokens";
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
            subtitle={formatter.formatDate(event.startsAtMs, "dateTime")}
            onPress={() => navigation.navigate("Event", { eventId: event.id })}
        >
            <Row isWrapping gap="none" style={styles.details}>
                <AppText variant="label">{joinQuantity(distance)}</AppText>
                <EventStatusChip event={event} />
            </Row>
        </ListRow>
    );
}

const styles = StyleSheet.create({ details: { columnGap: SPACING.small, rowGap: SPACING.tiny } });
