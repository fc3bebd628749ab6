import { useApiMutation, type ApiMutation } from "../api/useApiMutation";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";

export function useTrainingPlan(): ApiQuery<"getTrainingPlan"> {
    return useApiQuery("getTrainingPlan", {});
}

export function useStartTrainingPlan(onSuccess: () => void): ApiMutation<"startTrainingPlan"> {
    return useApiMutation("startTrainingPlan", { invalidates: ["getTrainingPlan"], onSuccess });
}

export function useLeaveTrainingPlan(onSuccess: () => void): ApiMutation<"leaveTrainingPlan"> {
    return useApiMutation("leaveTrainingPlan", { invalidates: ["getTrainingPlan"], onSuccess });
}
