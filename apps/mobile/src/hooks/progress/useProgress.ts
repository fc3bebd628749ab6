import { useApiMutation, type ApiMutation } from "../api/useApiMutation";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";
import { useDayEndRefetch } from "./useDayEndRefetch";

export function useProgress(): ApiQuery<"getProgress"> {
    return useApiQuery("getProgress", {}, useDayEndRefetch());
}

export function useQuests(): ApiQuery<"listQuests"> {
    return useApiQuery("listQuests", {}, useDayEndRefetch());
}

export function useActivityRewards(activityId: string): ApiQuery<"getActivityRewards"> {
    return useApiQuery("getActivityRewards", { params: { id: activityId } });
}

export function useActivateDoubleXp(): ApiMutation<"activateDoubleXp"> {
    return useApiMutation("activateDoubleXp", { invalidates: ["getProgress"] });
}
