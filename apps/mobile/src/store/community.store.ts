import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";

export function useLastPublishedPostId(): string | null {
    return useStore(useServices().community.store, (state) => state.lastPublishedPostId);
}
