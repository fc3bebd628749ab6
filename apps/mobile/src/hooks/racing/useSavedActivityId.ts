import { skipToken, useQuery } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";

/** Returns `activityId` once its recording is saved, and null before that or after a discard or a deletion. */
export function useSavedActivityId(activityId: string | null): string | null {
    const { activities } = useServices();
    const { data: isSaved } = useQuery({
        queryKey: queryKeys.activities("isSaved", activityId),
        queryFn: activityId ? () => activities.getRepository().readTrack(activityId).then(Boolean) : skipToken,
    });
    return isSaved ? activityId : null;
}
