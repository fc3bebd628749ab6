import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { createQueryClient } from "../query/createQueryClient";
import { useServices } from "./servicesContext";

type Props = { children: ReactNode };

export function QueryProvider({ children }: Props): ReactNode {
    const { adapters, connection, activities, session } = useServices();
    const [queryClient] = useState(createQueryClient);

    useEffect(() => {
        const subscriptions = [
            adapters.lifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground)),
            connection.store.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline)),
            // An activity changes totals, XP, challenges and boards, so nearly every query depends on it.
            activities.store.subscribe(() => void queryClient.invalidateQueries()),
            session.store.subscribe(
                ({ profile }, previous) => profile?.id !== previous.profile?.id && queryClient.removeQueries(),
            ),
        ];
        onlineManager.setOnline(connection.store.getState().isOnline);
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [adapters, connection, activities, session, queryClient]);

    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
