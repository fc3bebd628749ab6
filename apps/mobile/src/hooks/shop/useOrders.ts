import { SECOND_MS, type Order, type RouteName } from "@lapwing/core";
import { useEffect } from "react";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import { runInBackground } from "../../services/runInBackground";
import { usePlacedOrderId } from "../../store/shop.store";
import { useApiMutation, type ApiMutation } from "../api/useApiMutation";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";
import { useQueryClient } from "@tanstack/react-query";

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** An order changes the stock, too. */
export const ORDER_DEPENDENT_ROUTES: RouteName[] = [
    "getOrder",
    "listOrders",
    "getProduct",
    "listProducts",
    "getStorefront",
];

export function useOrders(): PagedQuery<Order> {
    const { api } = useServices();
    return usePagedQuery(queryKeys.route("listOrders"), (cursor) => api.call("listOrders", { query: { cursor } }));
}

/** Reads an order, polls while its payment or refund is undecided, and marks it as seen. */
export function useOrder(id: string): ApiQuery<"getOrder"> {
    const { shop } = useServices();
    const queryClient = useQueryClient();
    const query = useApiQuery(
        "getOrder",
        { params: { id } },
        {
            staleTime: 0,
            refetchInterval: ({ state: { data } }) =>
                (data?.isOpen || data?.refundStatus === "due") && POLL_INTERVAL_MS,
        },
    );

    const isUnseen = usePlacedOrderId() === id;
    const order = query.data;
    useEffect(() => {
        if (!order) return;
        void queryClient.invalidateQueries({ queryKey: queryKeys.route("listOrders") });
        if (isUnseen) runInBackground("markOrderSeen", shop.store.update({ placedOrderId: null }));
    }, [order, isUnseen, shop, queryClient]);
    return query;
}

export function useCancelOrder(): ApiMutation<"cancelOrder"> {
    return useApiMutation("cancelOrder", { invalidates: ORDER_DEPENDENT_ROUTES });
}
