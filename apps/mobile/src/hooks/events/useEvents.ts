import type { ScheduledEvent } from "@lapwing/core";
import { useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";
import { useAction, type Action } from "../useAction";

export function useUpcomingEvents(): PagedQuery<ScheduledEvent> {
    const { api } = useServices();
    return usePagedQuery(queryKeys.route("listEvents"), (cursor) => api.call("listEvents", { query: { cursor } }));
}

export function useEvent(id: string): ApiQuery<"getEvent"> {
    return useApiQuery("getEvent", { params: { id } });
}

/** Reloads the events after a refusal too, because a refusal means that the event on screen is outdated. */
export function useParticipationChange(
    routeName: "joinEvent" | "leaveEvent",
    onSuccess?: () => void,
): Action<string, ScheduledEvent> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useAction(
        async (id) => {
            try {
                return await api.call(routeName, { params: { id } });
            } finally {
                void queryClient.invalidateQueries({ queryKey: queryKeys.route("listEvents") });
                await queryClient.invalidateQueries({ queryKey: queryKeys.route("getEvent") });
            }
        },
        { onSuccess },
    );
}
