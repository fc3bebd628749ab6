import { analyzeTrack, type ActivitySummary, type ActivityType, type TrackSample } from "@lapwing/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import type { StoredActivity } from "../../services/activities/ActivityRepository";
import type { HistoryMonth } from "../../services/activities/HistoryIndex";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";

export type ActivityDetail = StoredActivity & { spans: TrackSample[][] };

/** Reads an activity from the phone. `data` is null when the phone does not have it. */
export function useActivity(activityId: string): UseQueryResult<ActivityDetail | null> {
    const { activities } = useServices();
    return useQuery({
        queryKey: queryKeys.activities("detail", activityId),
        staleTime: Infinity,
        refetchOnWindowFocus: false,
        async queryFn() {
            const activity = await activities.getRepository().readActivity(activityId);
            return activity && { ...activity, spans: analyzeTrack(activity).spans };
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
