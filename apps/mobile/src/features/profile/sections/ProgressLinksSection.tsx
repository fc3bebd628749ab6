import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { StatusChip } from "../../../components/StatusChip";
import { useFriendRequests } from "../../../hooks/friends/useFriends";
import { useTrainingPlan } from "../../../hooks/plans/useTrainingPlan";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { PlanProgress } from "../../plans/components/PlanProgress";

export function ProgressLinksSection(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const plan = useTrainingPlan().data?.plan;
    const requests = useFriendRequests().data ?? [];
    const receivedCount = requests.filter(({ relation }) => relation === "requestReceived").length;
    return (
        <ContentCard>
            <ListRow
                icon="calendar-check"
                title={t("plans.title")}
                subtitle={plan ? t(`plans.${plan.code}.name`) : undefined}
                onPress={() => navigation.navigate("Plans")}
            >
                {plan && <PlanProgress plan={plan} />}
            </ListRow>
            <ListRow
                icon="account-multiple-outline"
                title={t("friends.title")}
                trailing={
                    receivedCount > 0 && (
                        <StatusChip tone="live" label={t("friends.requestCount", { count: receivedCount })} />
                    )
                }
                onPress={() => navigation.navigate("Friends")}
            />
            <ListRow
                icon="podium"
                title={t("leaderboards.title")}
                onPress={() => navigation.navigate("Leaderboards")}
            />
        </ContentCard>
    );
}
