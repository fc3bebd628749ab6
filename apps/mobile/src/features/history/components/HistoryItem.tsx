import type { ActivitySummary } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContentCard } from "../../../components/ContentCard";
import { StatusChip } from "../../../components/StatusChip";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useOutboxEntry } from "../../../store/outbox.store";
import { ActivityRow } from "../../activity/components/ActivityRow";

type Props = { activity: ActivitySummary };

export function HistoryItem({ activity }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const outboxEntry = useOutboxEntry(activity.id);
    return (
        <ContentCard onPress={() => navigation.navigate("Activity", { activityId: activity.id })}>
            <ActivityRow activity={activity}>
                {outboxEntry && <StatusChip icon="cloud-upload-outline" label={t("history.notUploaded")} />}
            </ActivityRow>
        </ContentCard>
    );
}
