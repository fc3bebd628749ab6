import { PLANS, type PlanCode, type TrainingPlan } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ContentCard } from "../../../components/ContentCard";
import { Column, Row } from "../../../components/Stack";
import { StatusChip } from "../../../components/StatusChip";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatTargetDistance } from "../../progress/progressLabels";

type Props = { code: PlanCode; currentPlan: TrainingPlan | null };

export function PlanWeeksSection({ code, currentPlan }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { type, weekCount, sessions } = PLANS[code];
    const doneIndexes = currentPlan?.code === code ? currentPlan.doneSessionIndexes : undefined;
    const nextSession = doneIndexes && sessions.find(({ index }) => !doneIndexes.includes(index));
    const weeks = Array.from({ length: weekCount }, (_, index) => index + 1);
    return weeks.map((week) => (
        <ContentCard key={week} title={t("plans.week", { week })}>
            {sessions
                .filter((session) => session.week === week)
                .map(({ index, distanceM }) => {
                    const isDone = doneIndexes?.includes(index);
                    return (
                        <Row key={index} accessible testID="plan-session">
                            <AppIcon
                                name={isDone ? "check-circle" : "circle-outline"}
                                size={24}
                                color={isDone ? "primary" : "secondaryText"}
                            />
                            <Column isFlexible>
                                <AppText>
                                    {t(`plans.session.${type}`, {
                                        distance: formatTargetDistance(formatter, distanceM),
                                    })}
                                </AppText>
                            </Column>
                            {isDone && <StatusChip label={t("plans.done")} tone="primary" />}
                            {index === nextSession?.index && <StatusChip label={t("plans.next")} tone="live" />}
                        </Row>
                    );
                })}
        </ContentCard>
    ));
}
