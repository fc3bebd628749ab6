import type { PlanCode, TrainingPlan } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../components/AppButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useLeaveTrainingPlan, useStartTrainingPlan } from "../../../hooks/plans/useTrainingPlan";

type Props = { code: PlanCode; currentPlan: TrainingPlan | null };

/** Starts or leaves the plan `code`. Whatever discards `currentPlan` asks first. */
export function PlanActions({ code, currentPlan }: Props): ReactNode {
    const { t } = useTranslation();
    const [isConfirming, setIsConfirming] = useState(false);
    const closeDialog = (): void => setIsConfirming(false);
    const start = useStartTrainingPlan(closeDialog);
    const leave = useLeaveTrainingPlan(closeDialog);
    const isCurrent = currentPlan?.code === code;
    const isPending = start.isPending || leave.isPending;
    const applyChange = (): void => (isCurrent ? leave.mutate({}) : start.mutate({ body: { code } }));
    return (
        <>
            <AppButton
                label={t(isCurrent ? "plans.leave" : "plans.start")}
                variant={isCurrent ? "outlined" : "filled"}
                tone={isCurrent ? "danger" : "primary"}
                isLoading={isPending}
                onPress={currentPlan ? () => setIsConfirming(true) : applyChange}
            />
            {isConfirming && currentPlan && (
                <ConfirmDialog
                    title={t(isCurrent ? "plans.leaveTitle" : "plans.switchTitle")}
                    message={t("plans.discardMessage", { name: t(`plans.${currentPlan.code}.name`) })}
                    confirmLabel={t(isCurrent ? "plans.leave" : "plans.switchConfirm")}
                    isDestructive
                    isLoading={isPending}
                    onConfirm={applyChange}
                    onDismiss={closeDialog}
                />
            )}
        </>
    );
}
