import type { Athlete } from "@lapwing/core";
import { useQueryClient } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";
import { useAction, type Action } from "../useAction";

export type ModerationRoute = "deletePost" | "deleteComment" | "reportPost" | "blockAthlete" | "unblockAthlete";

export function useModeration<Name extends ModerationRoute>(
    onSuccess?: (routeName: Name) => void,
): Action<{ routeName: Name; id: string }> {
    const { api } = useServices();
    const queryClient = useQueryClient();
    return useAction(async ({ routeName, id }) => {
        await api.call<ModerationRoute>(routeName, { params: { id } });
        onSuccess?.(routeName);
        // A block also changes friends, duels and every board.
        await queryClient.invalidateQueries();
    });
}

export function useBlockedAthletes(): PagedQuery<Athlete> {
    const { api } = useServices();
    return usePagedQuery(queryKeys.route("listBlockedAthletes"), (cursor) =>
        api.call("listBlockedAthletes", { query: { cursor } }),
    );
}
