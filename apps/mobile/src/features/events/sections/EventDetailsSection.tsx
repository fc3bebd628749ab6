import { decodePolyline, getPathLengthM, type ScheduledEvent } from "@lapwing/core";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { RouteMap } from "../../../components/MapCard";
import { ProgressBar } from "../../../components/ProgressBar";
import { Column, Row } from "../../../components/Stack";
import { StatRow } from "../../../components/StatTile";
import { useFormatter } from "../../../hooks/useFormatter";
import { EventStatusChip } from "../components/EventStatusChip";

type Props = { event: ScheduledEvent };

export function EventDetailsSection({ event }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { routePolyline, capacity, participantCount } = event;
    const paths = useMemo(() => [decodePolyline(routePolyline)] as const, [routePolyline]);
    return (
        <>
            <ContentCard>
                <Column gap="tiny">
                    <AppText role="heading" variant="title">
                        {event.title}
                    </AppText>
                    <Row gap="small">
                        <AppIcon name="calendar-clock-outline" size={18} color="primary" />
                        <AppText variant="strong">{formatter.formatDate(event.startsAtMs, "dateTime")}</AppText>
                    </Row>
                </Column>
                {event.description !== "" && <AppText color="secondaryText">{event.description}</AppText>}
                <EventStatusChip event={event} />
            </ContentCard>
            <RouteMap label={t("events.map")} paths={paths} />
            <ContentCard>
                <StatRow
                    stats={[
                        { label: t("stats.distance"), ...formatter.formatDistance(getPathLengthM(paths[0]), 1) },
                        { label: t("events.going"), value: formatter.formatNumber(participantCount) },
                        { label: t("events.placesLeft"), value: formatter.formatNumber(capacity - participantCount) },
                    ]}
                />
                <ProgressBar label={t("events.placesTaken")} fraction={participantCount / capacity} />
            </ContentCard>
        </>
    );
}
