import type { RouteInput, RouteName, RouteOutput } from "@lapwing/core";
import { useIsFocused } from "@react-navigation/native";
import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";

export type ApiQuery<Name extends RouteName> = UseQueryResult<RouteOutput<Name>>;

/** Reads a route. The query waits while `input` is null. */
export function useApiQuery<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name> | null,
    options?: Omit<UseQueryOptions<RouteOutput<Name>>, "queryKey" | "queryFn">,
): ApiQuery<Name> {
    const { api } = useServices();
    return useQuery<RouteOutput<Name>>({
        // A covered screen stays mounted. Subscribing again when it returns reloads stale data.
        subscribed: useIsFocused(),
        ...options,
        queryKey: queryKeys.route(name, input),
        queryFn: input ? () => api.call(name, input) : skipToken,
    });
}
