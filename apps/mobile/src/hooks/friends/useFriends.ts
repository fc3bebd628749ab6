import type { Athlete } from "@lapwing/core";
import { keepPreviousData } from "@tanstack/react-query";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import { useApiMutation, type ApiMutation } from "../api/useApiMutation";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";

export function useFriends(): PagedQuery<Athlete> {
    const { api } = useServices();
    return usePagedQuery(queryKeys.route("listFriends"), (cursor) => api.call("listFriends", { query: { cursor } }));
}

export function useFriendRequests(): ApiQuery<"listFriendRequests"> {
    return useApiQuery("listFriendRequests", {});
}

/** Keeps the last results in view while those of a new `name` load. */
export function useAthleteSearch(name: string): ApiQuery<"searchAthletes"> {
    return useApiQuery("searchAthletes", { query: { name } }, { placeholderData: keepPreviousData });
}

export function useFriendshipMutation<Name extends "sendFriendRequest" | "acceptFriendRequest" | "removeFriend">(
    name: Name,
): ApiMutation<Name> {
    return useApiMutation(name, {
        invalidates: ["listFriends", "listFriendRequests", "searchAthletes", "getLeaderboard"],
    });
}
