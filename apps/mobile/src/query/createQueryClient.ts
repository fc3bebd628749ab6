import { SECOND_MS } from "@lapwing/core";
import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            // Queries also read local storage, and a screen shows Retry instead of waiting for the network.
            queries: {
                networkMode: "always",
                retry: false,
                staleTime: 5 * SECOND_MS,
                refetchOnReconnect: "always",
                refetchOnWindowFocus: "always",
            },
            mutations: { networkMode: "always" },
        },
    });
}
