import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AsyncContent } from "../../../components/AsyncContent";
import { useActivity } from "../../../hooks/activities/useActivities";
import { SegmentForm } from "../components/SegmentForm";

type Props = StaticScreenProps<{ activityId: string }>;

export function NewSegmentScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <AsyncContent
            query={useActivity(route.params.activityId)}
            empty={{
                icon: "map-marker-off-outline",
                title: t("activity.missingTitle"),
                message: t("activity.missingMessage"),
            }}
        >
            {(activity) => <SegmentForm activity={activity} />}
        </AsyncContent>
    );
}
