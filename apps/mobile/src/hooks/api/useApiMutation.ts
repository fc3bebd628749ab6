import type { RouteInput, RouteName, RouteOutput } from "@lapwing/core";
import { useServices } from "../../providers/servicesContext";
import { useAction, type Action, type ActionOptions } from "../useAction";

export type ApiMutation<Name extends RouteName> = Action<RouteInput<Name>, RouteOutput<Name>>;

export function useApiMutation<Name extends RouteName>(
    name: Name,
    options?: ActionOptions<RouteOutput<Name>>,
): ApiMutation<Name> {
    const { api } = useServices();
    return useAction((input: RouteInput<Name>) => api.call(name, input), options);
}
