import type { Page } from "@lapwing/core";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryResult } from "@tanstack/react-query";

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
    return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>(
    queryKey: QueryKey,
    loadPage: (cursor: string | undefined) => Promise<Page<Item>>,
): PagedQuery<Item> {
    return useInfiniteQuery({
        queryKey: [...queryKey, "pages"],
        queryFn: ({ pageParam }) => loadPage(pageParam),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: (page: Page<Item>) => page.nextCursor,
        subscribed: useIsFocused(),
        select: flattenPages<Item>,
    });
}
