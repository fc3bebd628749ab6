import type { ActivityRewards } from "@lapwing/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AsyncContent } from "../../../components/AsyncContent";
import { ContentCard } from "../../../components/ContentCard";
import { EmptyState } from "../../../components/EmptyState";
import { useActivityRewards } from "../../../hooks/progress/useProgress";
import { useOutboxEntry } from "../../../store/outbox.store";
import { RewardsList } from "../components/RewardsList";

type Props = { activityId: string };
type NoRewardsReason = NonNullable<ActivityRewards["unrankedReason"]> | "tooShort" | "rejected";

export function ActivityRewardsSection({ activityId }: Props): ReactNode {
    const { t } = useTranslation();
    const outboxEntry = useOutboxEntry(activityId);
    if (outboxEntry?.operation === "delete") return null;
    return (
        <ContentCard testID="activity-rewards" title={t("progress.rewards.title")}>
            {outboxEntry ? (
                <UploadNotice isRejected={outboxEntry.rejectionReason !== null} />
            ) : (
                <UploadedRewards activityId={activityId} />
            )}
        </ContentCard>
    );
}

function UploadNotice({ isRejected }: { isRejected: boolean }): ReactNode {
    const { t } = useTranslation();
    if (isRejected) return <NoRewardsNotice reason="rejected" />;
    return (
        <EmptyState
            isCompact
            icon="cloud-upload-outline"
            title={t("progress.rewards.pendingTitle")}
            message={t("progress.rewards.pendingMessage")}
        />
    );
}

function UploadedRewards({ activityId }: Props): ReactNode {
    return (
        <AsyncContent query={useActivityRewards(activityId)} isCompact>
            {(rewards) =>
                rewards.entries.length > 0 ? (
                    <RewardsList rewards={rewards} />
                ) : (
                    <NoRewardsNotice reason={rewards.unrankedReason ?? "tooShort"} />
                )
            }
        </AsyncContent>
    );
}

function NoRewardsNotice({ reason }: { reason: NoRewardsReason }): ReactNode {
    const { t } = useTranslation();
    return (
        <EmptyState
            isCompact
            icon="star-off-outline"
            tone="live"
            title={t("progress.rewards.noneTitle")}
            message={t(`progress.rewards.noneReasons.${reason}`)}
        />
    );
}
