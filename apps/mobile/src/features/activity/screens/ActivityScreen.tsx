import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { ActivityRewardsSection } from "../../progress/sections/ActivityRewardsSection";
import { ActivitySegmentsSection } from "../../segments/sections/ActivitySegmentsSection";
import { ActivityLoader } from "../components/ActivityLoader";
import { RejectionBanner } from "../components/RejectionBanner";
import { ActivityActionsSection } from "../sections/ActivityActionsSection";
import { ActivityHeadingSection } from "../sections/ActivityHeadingSection";
import { ActivityRouteSection } from "../sections/ActivityRouteSection";
import { ActivityStatsSection } from "../sections/ActivityStatsSection";
import { ElevationSection } from "../sections/ElevationSection";
import { SplitsSection } from "../sections/SplitsSection";

type Props = StaticScreenProps<{ activityId: string }>;

export function ActivityScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const { activityId } = route.params;
    return (
        <ActivityLoader activityId={activityId}>
            {(activity) => (
                <ScreenContainer footer={<ActivityActionsSection activityId={activityId} />}>
                    <ActivityHeadingSection activity={activity} />
                    <RejectionBanner activityId={activityId} />
                    <ActivityRouteSection activity={activity} />
                    <ActivityStatsSection activity={activity} />
                    <ActivityRewardsSection activityId={activityId} />
                    <ElevationSection title={t("activity.elevation")} samples={activity.samples} height={130} />
                    <SplitsSection activity={activity} />
                    <ActivitySegmentsSection activityId={activityId} />
                </ScreenContainer>
            )}
        </ActivityLoader>
    );
}
