import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PagedQuery } from "../hooks/api/usePagedQuery";
import { SPACING } from "../theme/tokens";
import { AsyncContent, ErrorState, LoadingState } from "./AsyncContent";
import type { EmptyStateContent } from "./EmptyState";
import { Column } from "./Stack";
import { useRefreshControl } from "./useRefreshControl";

type Props<Item> = {
    query: PagedQuery<unknown>;
    /** The rows: `query.data`, or rows derived from it. */
    items: Item[] | undefined;
    getKey(item: Item): string;
    /** Rows are recycled, so state that belongs to one item must live outside its row. */
    renderItem(item: Item, index: number): ReactElement;
    getItemType?(item: Item): string;
    empty: EmptyStateContent;
    /** Scrolls with the list, and stays in every state. */
    header?: ReactNode;
    /** Shows the empty and error states in their small form, for a list under a tall header. */
    isCompact?: boolean;
};

/** A virtualized list that loads the next page near its end. Put it in a `ScreenContainer` with `hasOwnScrolling`. */
export function PagedList<Item>({
    query,
    items,
    getKey,
    renderItem,
    getItemType,
    empty,
    header,
    isCompact,
}: Props<Item>): ReactNode {
    const loadNextPage = (): void => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    };
    const footer =
        query.isFetchNextPageError && !query.isFetching ? (
            <ErrorState error={query.error} isCompact onRetry={loadNextPage} />
        ) : (
            <LoadingState />
        );
    return (
        <FlashList
            tabIndex={0}
            data={items}
            keyExtractor={getKey}
            getItemType={getItemType}
            renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
            onEndReached={loadNextPage}
            refreshControl={useRefreshControl()}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListHeaderComponent={header ? <Column style={styles.item}>{header}</Column> : null}
            ListEmptyComponent={
                <AsyncContent query={query} empty={empty} isCompact={isCompact}>
                    {() => null}
                </AsyncContent>
            }
            ListFooterComponent={query.hasNextPage ? footer : null}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.tiny },
    item: { paddingBottom: SPACING.gap },
});
