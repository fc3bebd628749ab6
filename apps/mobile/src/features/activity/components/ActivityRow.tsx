import type { ActivitySummary } from "@lapwing/core";
import type { ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { RouteThumbnail } from "../../../components/RouteThumbnail";
import { useFormatter } from "../../../hooks/useFormatter";
import { formatDuration, joinQuantity } from "../../../i18n/formatter";
import { getActivityName } from "../getActivityName";

type Props = { activity: ActivitySummary; trailing?: ReactNode; children?: ReactNode };

export function ActivityRow({ activity, trailing, children }: Props): ReactNode {
    const formatter = useFormatter();
    const { distanceM, movingSeconds, avgSpeedMps } = activity.stats;
    const figures = [
        joinQuantity(formatter.formatDistance(distanceM)),
        formatDuration(movingSeconds),
        joinQuantity(formatter.formatPaceOrSpeed(activity.type, avgSpeedMps)),
    ];
    return (
        <ListRow
            leading={<RouteThumbnail polylines={activity.thumbnailPolylines} />}
            title={getActivityName(activity)}
            subtitle={formatter.formatDate(activity.startedAtMs, "dateTime")}
            trailing={trailing}
        >
            <AppText variant="label">{figures.join(" · ")}</AppText>
            {children}
        </ListRow>
    );
}
