import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AsyncContent } from "../../../components/AsyncContent";
import { useActivity, type ActivityDetail } from "../../../hooks/activities/useActivities";

type Props = { activityId: string; children(ghost: ActivityDetail): ReactNode };

export function GhostLoader({ activityId, children }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <AsyncContent
            query={useActivity(activityId)}
            empty={{ icon: "ghost-off", title: t("race.ghost.missingTitle"), message: t("race.ghost.missingMessage") }}
        >
            {children}
        </AsyncContent>
    );
}
