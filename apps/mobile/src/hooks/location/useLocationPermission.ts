import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import type { LocationPermission } from "../../adapters/location";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import { useAction, type Action } from "../useAction";

/** Reads the permission again whenever the athlete returns to the app, as from the system's settings. */
export function useLocationPermission(): UseQueryResult<LocationPermission> {
    const { location } = useServices().adapters;
    return useQuery({
        queryKey: queryKeys.device("locationPermission"),
        queryFn: () => location.getPermission(),
        staleTime: 0,
    });
}

export function useLocationPermissionRequest(
    onAnswer?: (permission: LocationPermission) => void,
): Action<"foreground" | "always", LocationPermission> {
    const { location } = useServices().adapters;
    const queryClient = useQueryClient();
    return useAction(
        (level) =>
            level === "always" ? location.requestBackgroundPermission() : location.requestForegroundPermission(),
        {
            onSuccess(permission) {
                void queryClient.invalidateQueries({ queryKey: queryKeys.device() });
                onAnswer?.(permission);
            },
        },
    );
}
