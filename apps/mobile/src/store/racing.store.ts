import type { RaceProgress } from "@lapwing/core";
import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";
import type { CachedDuel } from "../services/racing/DuelCache";
import type { SegmentNotice } from "../services/racing/PushInbox";
import type { Race } from "../services/racing/RaceTracker";

/** Returns the latest race, which may be over. */
export function useRace(): Race | null {
    return useStore(useServices().racing.tracker.store, (state) => state.race);
}

/** Returns null unless the latest race's recording is running. Renders again at every fix. */
export function useRaceProgress(): RaceProgress | null {
    return useStore(useServices().racing.tracker.progressStore, (state) => state.progress);
}

export function useIsRaceRecording(): boolean {
    return useStore(useServices().racing.tracker.progressStore, (state) => state.progress !== null);
}

export function useIsSocketConnected(): boolean {
    return useStore(useServices().racing.socket.store, (state) => state.isConnected);
}

/** Returns the open duels, and those that ended since the app started. */
export function useCachedDuels(): CachedDuel[] {
    return useStore(useServices().racing.duels.cache.store, (state) => state.duels);
}

export function useSegmentNotices(): SegmentNotice[] {
    return useStore(useServices().racing.inbox.store, (state) => state.notices);
}
