import type { PlanCode } from "@lapwing/core";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AsyncContent } from "../../../components/AsyncContent";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useTrainingPlan } from "../../../hooks/plans/useTrainingPlan";
import { PlanActions } from "../components/PlanActions";
import { PlanCard } from "../components/PlanCard";
import { PlanWeeksSection } from "../sections/PlanWeeksSection";

type Props = StaticScreenProps<{ code: PlanCode }>;

export function PlanScreen({ route }: Props): ReactNode {
    const { t } = useTranslation();
    const { code } = route.params;
    const query = useTrainingPlan();
    return (
        <ScreenContainer isRefreshable footer={query.data && <PlanActions code={code} currentPlan={query.data.plan} />}>
            <AsyncContent query={query}>
                {({ plan }) => (
                    <>
                        <PlanCard code={code} currentPlan={plan} />
                        <NoticeBanner tone="primary" message={t("plans.hint")} />
                        <PlanWeeksSection code={code} currentPlan={plan} />
                    </>
                )}
            </AsyncContent>
        </ScreenContainer>
    );
}
