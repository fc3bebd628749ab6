import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useAction } from "../hooks/useAction";
import { useColors } from "../theme/paperTheme";

export function useRefreshControl(): ReactElement<RefreshControlProps> {
    const { primary } = useColors();
    const queryClient = useQueryClient();
    const refresh = useAction(() => queryClient.invalidateQueries());
    return (
        <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={() => refresh.mutate()}
            tintColor={primary}
            colors={[primary]}
        />
    );
}
