import { type ActivitySummary, type ActivityType, type TrackSample } from "@lapwing/core";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import type { StoredActivity } from "../../services/activities/ActivityRepository";
import type { HistoryMonth } from "../../services/activities/HistoryIndex";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";
import { useAction, type Action } from "../useAction";

/** `samples` holds the samples of every span. */
export type ActivityDetail = StoredActivity & { samples: TrackSample[] };

/** Reads an activity from the phone, downloading its track if needed. `data` is null when it was deleted. */
export function useActivity(activityId: string): UseQueryResult<ActivityDetail | null> {
    const { activities } = useServices();
    return useQuery<ActivityDetail | null>({
        queryKey: queryKeys.activities("detail", activityId),
        // An activity never changes, so not even an invalidation analyzes it again.
        staleTime: ({ state }) => (state.data ? "static" : 0),
        async queryFn() {
            const activity = await activities.loadActivity(activityId);
            return activity && { ...activity, samples: activity.spans.flat() };
        },
    });
}

/** Reads the summaries on the phone by month, newest first. A null `type` includes every type. */
export function useHistory(type: ActivityType | null): PagedQuery<HistoryMonth> {
    const { activities } = useServices();
    return usePagedQuery(queryKeys.activities("history", type), (cursor) =>
        activities.getRepository().history.listMonths(type, cursor),
    );
}

export function useActivitiesSince(timeMs: number): UseQueryResult<ActivitySummary[]> {
    const { activities } = useServices();
    return useQuery({
        queryKey: queryKeys.activities("since", timeMs),
        queryFn: () => activities.getRepository().history.listActivitiesSince(timeMs),
    });
}

/** Fetches the changes made on other phones while its screen is mounted, also on pull to refresh. */
export function useHistoryDownload(): UseQueryResult<null> {
    const { activities } = useServices();
    return useQuery({
        queryKey: queryKeys.activities("download"),
        queryFn: () => activities.downloadChanges().then(() => null),
    });
}

export function useActivityDeletion(activity: ActivitySummary, onDeleted: () => void): Action {
    const { activities } = useServices();
    const queryClient = useQueryClient();
    return useAction(() => activities.deleteActivity(activity), {
        onSuccess() {
            onDeleted();
            queryClient.setQueryData(queryKeys.activities("detail", activity.id), null);
        },
    });
}
