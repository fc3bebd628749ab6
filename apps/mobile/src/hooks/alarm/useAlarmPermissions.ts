import type { AlarmTask } from "@lapwing/core";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { AlarmPermission } from "../../adapters/alarm";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import { isTaskAvailable } from "../../services/alarm/alarmPermissions";
import { useAction, type Action } from "../useAction";

/** Returns undefined until the permission has been read. */
export function useAlarmPermission(): AlarmPermission | undefined {
    const { alarmScheduler } = useServices().adapters;
    return useQuery({
        queryKey: queryKeys.device("alarmPermission"),
        queryFn: () => alarmScheduler.getPermission(),
        staleTime: 0,
    }).data;
}

/** Returns undefined until the sensor has been checked. */
export function useIsTaskAvailable(task: AlarmTask): boolean | undefined {
    const { adapters } = useServices();
    return useQuery({
        queryKey: queryKeys.device("alarmTask", task),
        queryFn: () => isTaskAvailable(adapters, task),
        staleTime: 0,
    }).data;
}

/** Wraps an action that can prompt for permissions, and reads them again afterwards. */
export function usePromptingAction<Input = void, Result = void>(
    runAction: (input: Input) => Promise<Result>,
    onSuccess?: (result: Result) => void,
): Action<Input, Result> {
    const queryClient = useQueryClient();
    const reloadPermissions = (): void => void queryClient.invalidateQueries({ queryKey: queryKeys.device() });
    return useAction((input: Input) => runAction(input).finally(reloadPermissions), { onSuccess });
}
