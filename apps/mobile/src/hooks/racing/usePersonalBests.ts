import type { ActivityType, SprintResult } from "@lapwing/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";

export function usePersonalBests(type: ActivityType): UseQueryResult<SprintResult[]> {
    const { racing, activities } = useServices();
    return useQuery({
        queryKey: queryKeys.activities("sprintBests", type),
        queryFn: () => racing.sprints.listPersonalBests(type, activities.getRepository()),
    });
}
