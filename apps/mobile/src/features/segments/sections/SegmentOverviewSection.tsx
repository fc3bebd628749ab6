import type { SegmentDetail } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACTIVITY_ICONS } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { DirectedRouteMap } from "../../../components/DirectedRouteMap";
import { Column, Row } from "../../../components/Stack";
import { StatRow } from "../../../components/StatTile";
import { StatusChip } from "../../../components/StatusChip";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration } from "../../../i18n/formatter";
import { DeleteSegmentButton } from "../components/DeleteSegmentButton";

type Props = { segment: SegmentDetail };

export function SegmentOverviewSection({ segment }: Props): ReactNode {
    const { id, name, type, polyline, lengthM, ownBest, isOwn } = segment;
    const { t } = useTranslation();
    const formatter = useFormatter();
    const noValue = t("common.noValue");
    return (
        <>
            <Row>
                <Column isFlexible>
                    <AppText role="heading" variant="title">
                        {name}
                    </AppText>
                </Column>
                <StatusChip label={t(`common.activityType.${type}`)} icon={ACTIVITY_ICONS[type]} tone="primary" />
                {isOwn && <DeleteSegmentButton segmentId={id} />}
            </Row>
            <DirectedRouteMap label={t("segments.map")} polyline={polyline} height={220} />
            <ContentCard>
                <StatRow
                    stats={[
                        { label: t("stats.distance"), ...formatter.formatDistance(lengthM) },
                        { label: t("segments.ownBest"), value: ownBest ? formatDuration(ownBest.elapsedS) : noValue },
                        {
                            label: t("segments.ownRank"),
                            value: ownBest ? formatter.formatNumber(ownBest.rank) : noValue,
                        },
                    ]}
                />
            </ContentCard>
            <AppText role="heading" variant="cardTitle">
                {t("segments.board")}
            </AppText>
        </>
    );
}
