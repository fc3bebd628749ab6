import type { ProductSummary } from "@lapwing/core";
import { useServices } from "../../providers/servicesContext";
import { queryKeys } from "../../query/queryKeys";
import { useProfile } from "../../store/session.store";
import { useApiQuery, type ApiQuery } from "../api/useApiQuery";
import { usePagedQuery, type PagedQuery } from "../api/usePagedQuery";

export function useStorefront(): ApiQuery<"getStorefront"> {
    return useApiQuery("getStorefront", { query: { currency: useProfile().currency } });
}

export function useProducts(search: string, category: string | undefined): PagedQuery<ProductSummary> {
    const { api } = useServices();
    const filter = { currency: useProfile().currency, search, category };
    return usePagedQuery(queryKeys.route("listProducts", filter), (cursor) =>
        api.call("listProducts", { query: { ...filter, cursor } }),
    );
}

export function useProduct(id: string): ApiQuery<"getProduct"> {
    return useApiQuery("getProduct", { params: { id }, query: { currency: useProfile().currency } });
}
