import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { AsyncContent } from "../../../components/AsyncContent";
import { PagedList } from "../../../components/PagedList";
import { RankRow } from "../../../components/RankRow";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useSegment, useSegmentBoard } from "../../../hooks/segments/useSegments";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { formatDuration } from "../../../i18n/formatter";
import { useProfile } from "../../../store/session.store";
import { SegmentOverviewSection } from "../sections/SegmentOverviewSection";

type Props = StaticScreenProps<{ segmentId: string }>;

export function SegmentScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const userId = useProfile().id;
    const segmentQuery = useSegment(route.params.segmentId);
    const boardQuery = useSegmentBoard(route.params.segmentId);
    const { data } = segmentQuery;
    return (
        <ScreenContainer
            hasOwnScrolling
            footer={
                data && (
                    <AppButton
                        label={t(data.holder?.athlete.id === userId ? "segments.start.defend" : "segments.start.claim")}
                        icon="play"
                        onPress={() =>
                            navigation.navigate("Recording", { guidePolyline: data.polyline, activityType: data.type })
                        }
                    />
                )
            }
        >
            <AsyncContent query={segmentQuery}>
                {(segment) => (
                    <PagedList
                        query={boardQuery}
                        items={boardQuery.data}
                        getKey={(entry) => String(entry.rank)}
                        header={<SegmentOverviewSection segment={segment} />}
                        empty={{
                            icon: "crown-outline",
                            title: t("segments.emptyBoardTitle"),
                            message: t("segments.emptyBoardMessage"),
                        }}
                        renderItem={({ rank, athlete, elapsedS }) => (
                            <RankRow
                                rank={rank}
                                athlete={athlete}
                                value={formatDuration(elapsedS)}
                                isOwn={athlete.id === userId}
                                mark={rank === 1 ? { icon: "crown", label: t("segments.holder") } : undefined}
                            />
                        )}
                    />
                )}
            </AsyncContent>
        </ScreenContainer>
    );
}
