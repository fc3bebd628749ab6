import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { getErrorMessage, isConnectionError } from "../hooks/feedback";
import { SPACING } from "../theme/tokens";
import { EmptyState, type EmptyStateContent } from "./EmptyState";

type QueryState<Data> = { data: Data | undefined; error: Error | null; isFetching: boolean; refetch(): unknown };

type Props<Data> = {
    query: QueryState<Data | null>;
    /** Shown when the data is null or an empty array. */
    empty?: EmptyStateContent;
    /** For use inside a card. */
    isCompact?: boolean;
    children(data: Data): ReactNode;
};

export function LoadingState(): ReactNode {
    const { t } = useTranslation();
    return <ActivityIndicator aria-label={t("common.loading")} style={styles.loading} />;
}

export function ErrorState({
    error,
    isCompact,
    onRetry,
}: {
    error: unknown;
    isCompact?: boolean;
    onRetry(): unknown;
}): ReactNode {
    const { t } = useTranslation();
    const isOffline = isConnectionError(error);
    return (
        <EmptyState
            icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
            tone="live"
            title={t(isOffline ? "common.errors.offlineTitle" : "common.errors.loadTitle")}
            message={getErrorMessage(error)}
            action={{ label: t("common.retry"), onPress: onRetry }}
            isCompact={isCompact}
        />
    );
}

/** Renders the loading, error and empty states of a query. Loaded data stays in view when a reload fails. */
export function AsyncContent<Data>({ query, empty, isCompact, children }: Props<Data>): ReactNode {
    const { data } = query;
    if (data === undefined) {
        return query.error && !query.isFetching ? (
            <ErrorState error={query.error} isCompact={isCompact} onRetry={query.refetch} />
        ) : (
            <LoadingState />
        );
    }
    const isEmpty = data === null || (Array.isArray(data) && data.length === 0);
    if (isEmpty && empty) return <EmptyState {...empty} isCompact={isCompact} />;
    return data === null ? null : children(data);
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: SPACING.large } });
