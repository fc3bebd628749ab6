import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../providers/servicesContext";
import type { OutboxEntry } from "../../../services/activities/Outbox";
import { useOutboxEntry } from "../../../store/outbox.store";

type Props = { activityId: string };

/** Says why the server refused an activity. */
export function RejectionBanner({ activityId }: Props): ReactNode {
    const { t } = useTranslation();
    const { activities } = useServices();
    const entry = useOutboxEntry(activityId);
    const retry = useAction((refusedEntry: OutboxEntry) => activities.retryEntry(refusedEntry));
    if (!entry?.rejectionReason) return null;
    return (
        <NoticeBanner
            icon="cloud-alert"
            message={t("activity.rejected", { reason: entry.rejectionReason })}
            action={{ label: t("activity.uploadAgain"), onPress: () => retry.mutate(entry) }}
        />
    );
}
