import { PLAN_CODES } from "@lapwing/core";
import type { ReactNode } from "react";
import { AsyncContent } from "../../../components/AsyncContent";
import { ScreenContainer } from "../../../components/ScreenContainer";
import { useTrainingPlan } from "../../../hooks/plans/useTrainingPlan";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { PlanCard } from "../components/PlanCard";

export function PlansScreen(): ReactNode {
    const navigation = useAppNavigation();
    return (
        <ScreenContainer isRefreshable>
            <AsyncContent query={useTrainingPlan()}>
                {({ plan }) =>
                    PLAN_CODES.map((code) => (
                        <PlanCard
                            key={code}
                            code={code}
                            currentPlan={plan}
                            onPress={() => navigation.navigate("Plan", { code })}
                        />
                    ))
                }
            </AsyncContent>
        </ScreenContainer>
    );
}
