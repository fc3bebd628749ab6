import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";
import type { RecordingSnapshot } from "../services/recording/ActiveRecording";

/** Renders again at every fix. */
export function useRecording(): RecordingSnapshot | null {
    return useStore(useServices().recorder.store, (state) => state.recording);
}
