import { PLANS, type TrainingPlan } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ProgressBar } from "../../../components/ProgressBar";
import { Column } from "../../../components/Stack";

type Props = { plan: TrainingPlan };

export function PlanProgress({ plan }: Props): ReactNode {
    const { t } = useTranslation();
    const doneCount = plan.doneSessionIndexes.length;
    const sessionCount = PLANS[plan.code].sessions.length;
    const label =
        doneCount === sessionCount
            ? t("plans.finished")
            : t("plans.doneCount", { count: doneCount, total: sessionCount });
    return (
        <Column gap="tiny">
            <ProgressBar label={t(`plans.${plan.code}.name`)} fraction={doneCount / sessionCount} />
            <AppText variant="caption" color="secondaryText">
                {label}
            </AppText>
        </Column>
    );
}
