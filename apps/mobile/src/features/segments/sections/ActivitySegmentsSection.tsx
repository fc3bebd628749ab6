import type { ActivitySegment } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { AsyncContent } from "../../../components/AsyncContent";
import { ContentCard } from "../../../components/ContentCard";
import { RouteThumbnail } from "../../../components/RouteThumbnail";
import { Row } from "../../../components/Stack";
import { StatusChip } from "../../../components/StatusChip";
import { useActivitySegments } from "../../../hooks/segments/useSegments";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { formatDuration } from "../../../i18n/formatter";
import { useOutboxEntry } from "../../../store/outbox.store";
import { SegmentRow } from "../components/SegmentRow";

type Props = { activityId: string };

/** Renders nothing until the server has the activity, because efforts are matched there. */
export function ActivitySegmentsSection({ activityId }: Props): ReactNode {
    return useOutboxEntry(activityId) ? null : <EffortsCard activityId={activityId} />;
}

function EffortsCard({ activityId }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const query = useActivitySegments(activityId);
    return (
        <ContentCard
            title={t("segments.title")}
            subtitle={query.data?.length === 0 ? t("segments.noEfforts") : undefined}
        >
            <AsyncContent query={query} isCompact>
                {(results) => (
                    <>
                        {results.map((result) => (
                            <EffortRow key={result.segment.id} {...result} />
                        ))}
                        <AppButton
                            label={t("segments.create")}
                            icon="plus"
                            variant="outlined"
                            onPress={() => navigation.navigate("NewSegment", { activityId })}
                        />
                    </>
                )}
            </AsyncContent>
        </ContentCard>
    );
}

function EffortRow({ segment, elapsedTimesS, isPersonalBest }: ActivitySegment): ReactNode {
    const { t } = useTranslation();
    return (
        <SegmentRow segment={segment} leading={<RouteThumbnail polylines={[segment.polyline]} size={48} />}>
            <Row gap="small" isWrapping>
                <AppText variant="cardTitle">
                    {elapsedTimesS.map((elapsedS) => formatDuration(elapsedS)).join(" · ")}
                </AppText>
                {isPersonalBest && <StatusChip label={t("segments.ownBest")} tone="primary" />}
            </Row>
        </SegmentRow>
    );
}
