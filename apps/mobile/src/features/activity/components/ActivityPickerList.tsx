import type { ActivitySummary } from "@lapwing/core";
import type { ReactNode } from "react";
import { ContentCard } from "../../../components/ContentCard";
import type { EmptyStateContent } from "../../../components/EmptyState";
import { PagedList } from "../../../components/PagedList";
import { useHistory } from "../../../hooks/activities/useActivities";
import { ActivityRow } from "./ActivityRow";

type Props = { empty: EmptyStateContent; header?: ReactNode; onPick(activity: ActivitySummary): void };

/** Lists the activities on this phone, newest first, for the athlete to choose one. */
export function ActivityPickerList({ onPick, ...listProps }: Props): ReactNode {
    const query = useHistory(null);
    return (
        <PagedList
            {...listProps}
            query={query}
            items={query.data?.flatMap((month) => month.activities)}
            getKey={(activity) => activity.id}
            renderItem={(activity) => (
                <ContentCard onPress={() => onPick(activity)}>
                    <ActivityRow activity={activity} />
                </ContentCard>
            )}
        />
    );
}
