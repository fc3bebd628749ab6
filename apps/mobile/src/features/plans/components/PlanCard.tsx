import { PLANS, type PlanCode, type TrainingPlan } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACTIVITY_ICONS, AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { ListRow } from "../../../components/ListRow";
import { PlanProgress } from "./PlanProgress";

type Props = { code: PlanCode; currentPlan: TrainingPlan | null; onPress?: () => void };

export function PlanCard({ code, currentPlan, onPress }: Props): ReactNode {
    const { t } = useTranslation();
    const { type, weekCount, sessions } = PLANS[code];
    const isCurrent = currentPlan?.code === code;
    return (
        <ContentCard tone={isCurrent ? "primary" : undefined} onPress={onPress}>
            <ListRow
                icon={ACTIVITY_ICONS[type]}
                title={t(`plans.${code}.name`)}
                subtitle={t("plans.size", { weekCount, sessionCount: sessions.length })}
                trailing={onPress && <AppIcon name="chevron-right" color="secondaryText" />}
            />
            <AppText>{t(`plans.${code}.description`)}</AppText>
            {isCurrent && <PlanProgress plan={currentPlan} />}
        </ContentCard>
    );
}
