import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACTIVITY_ICONS } from "../../../components/AppIcon";
import { AsyncContent } from "../../../components/AsyncContent";
import { ListRow } from "../../../components/ListRow";
import { RouteMap } from "../../../components/MapCard";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useActivity } from "../../../hooks/activities/useActivities";
import { useFormatter } from "../../../hooks/useFormatter";
import { PostActivityButton } from "../../community/components/PostActivityButton";
import { ActivityRewardsSection } from "../../progress/sections/ActivityRewardsSection";
import { ActivitySegmentsSection } from "../../segments/sections/ActivitySegmentsSection";
import { getActivityName } from "../getActivityName";
import { ActivityStatsSection } from "../sections/ActivityStatsSection";

type Props = StaticScreenProps<{ activityId: string }>;

export function ActivityScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { activityId } = route.params;
    return (
        <ScreenContainer>
            <AsyncContent
                query={useActivity(activityId)}
                empty={{
                    icon: "map-marker-off-outline",
                    title: t("activity.missingTitle"),
                    message: t("activity.missingMessage"),
                }}
            >
                {(activity) => (
                    <>
                        <ListRow
                            icon={ACTIVITY_ICONS[activity.type]}
                            title={getActivityName(activity)}
                            subtitle={formatter.formatDate(activity.startedAtMs, "dateTime")}
                        />
                        <RouteMap label={t("activity.map")} paths={activity.spans} />
                        <ActivityStatsSection activity={activity} />
                        <ActivityRewardsSection activityId={activityId} />
                        <ActivitySegmentsSection activityId={activityId} />
                        <PostActivityButton activityId={activityId} />
                    </>
                )}
            </AsyncContent>
        </ScreenContainer>
    );
}
