import { isDuelOpen, type Duel } from "@lapwing/core";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import type { CachedDuel } from "../../services/racing/DuelCache";
import { useCachedDuels } from "../../store/racing.store";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";

export function usePastDuels(): PagedQuery<Duel> {
    const { api } = useServices();
    // In the key, it reloads the list when a duel ends.
    const endedCount = useCachedDuels().filter((duel) => !isDuelOpen(duel)).length;
    return usePagedQuery(queryKeys.route("listPastDuels", endedCount), (cursor) =>
        api.call("listPastDuels", { query: { cursor } }),
    );
}

type DuelQuery = Pick<ApiQuery<"getDuel">, "error" | "isFetching" | "refetch"> & { data: CachedDuel | undefined };

/** Follows a duel that the socket keeps up to date, and requests any other. */
export function useDuel(duelId: string): DuelQuery {
    const cachedDuel = useCachedDuels().find(({ id }) => id === duelId);
    const { data, error, isFetching, refetch } = useApiQuery("getDuel", cachedDuel ? null : { params: { id: duelId } });
    return { data: cachedDuel ?? (data && { ...data, clockOffsetMs: 0 }), error, isFetching, refetch };
}
