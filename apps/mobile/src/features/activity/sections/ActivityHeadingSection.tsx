import type { ActivitySummary } from "@lapwing/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ACTIVITY_ICONS } from "../../../components/AppIcon";
import { IconAction } from "../../../components/IconAction";
import { ListRow } from "../../../components/ListRow";
import { StatRow } from "../../../components/StatTile";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration } from "../../../i18n/formatter";
import { DeleteActivityDialog } from "../components/DeleteActivityDialog";
import { getActivityName } from "../getActivityName";

type Props = { activity: ActivitySummary };

export function ActivityHeadingSection({ activity }: Props): ReactNode {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const navigation = useAppNavigation();
    const [isDeleting, setIsDeleting] = useState(false);
    const { type, stats } = activity;
    return (
        <>
            <ListRow
                icon={ACTIVITY_ICONS[type]}
                title={getActivityName(activity)}
                subtitle={formatter.formatDate(activity.startedAtMs, "dateTime")}
                trailing={
                    <IconAction
                        icon="trash-can-outline"
                        color="secondaryText"
                        label={t("activity.delete")}
                        onPress={() => setIsDeleting(true)}
                    />
                }
            />
            <StatRow
                stats={[
                    { label: t("stats.distance"), ...formatter.formatDistance(stats.distanceM) },
                    { label: t("stats.movingTime"), value: formatDuration(stats.movingSeconds) },
                    {
                        label: t(type === "run" ? "stats.pace" : "stats.avgSpeed"),
                        ...formatter.formatPaceOrSpeed(type, stats.avgSpeedMps),
                    },
                ]}
            />
            {isDeleting && (
                <DeleteActivityDialog
                    activity={activity}
                    onDeleted={() => navigation.goBack()}
                    onDismiss={() => setIsDeleting(false)}
                />
            )}
        </>
    );
}
