import type { TrackPoint } from "@lapwing/core";
import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";

export function useIsOnline(): boolean {
    return useStore(useServices().connection.store, (state) => state.isOnline);
}

export function useLastFix(): TrackPoint | null {
    return useStore(useServices().location.store, (state) => state.lastFix);
}
