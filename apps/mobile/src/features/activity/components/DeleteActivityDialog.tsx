import type { ActivitySummary } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useActivityDeletion } from "../../../hooks/activities/useActivities";
import { useFormatter } from "../../../hooks/useFormatter";
import { joinQuantity } from "../../../i18n/formatter";

type Props = { activity: ActivitySummary; onDeleted(): void; onDismiss(): void };

export function DeleteActivityDialog({ activity, onDeleted, onDismiss }: Props): ReactNode {
    const { t } = useTranslation();
    const distance = joinQuantity(useFormatter().formatDistance(activity.stats.distanceM));
    const deletion = useActivityDeletion(activity, onDeleted);
    return (
        <ConfirmDialog
            title={t(`activity.deleteTitle.${activity.type}`, { distance })}
            message={t("activity.deleteMessage")}
            confirmLabel={t("common.delete")}
            isDestructive
            isLoading={deletion.isPending}
            onConfirm={deletion.mutate}
            onDismiss={onDismiss}
        />
    );
}
