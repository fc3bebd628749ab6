import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AsyncContent } from "../../../components/AsyncContent";
import { useActivity, type ActivityDetail } from "../../../hooks/activities/useActivities";

type Props = { activityId: string; children(activity: ActivityDetail): ReactNode };

/** Renders the loading, offline and deleted states of a screen about one activity. */
export function ActivityLoader({ activityId, children }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <AsyncContent
            query={useActivity(activityId)}
            empty={{
                icon: "map-marker-off-outline",
                title: t("activity.missingTitle"),
                message: t("activity.missingMessage"),
            }}
        >
            {children}
        </AsyncContent>
    );
}
