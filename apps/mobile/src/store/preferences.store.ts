import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";
import type { DevicePreferences, UserPreferences } from "../services/preferences.service";

export function useDevicePreferences(): DevicePreferences {
    return useStore(useServices().preferences.device);
}

export function useUserPreferences(): UserPreferences {
    return useStore(useServices().preferences.user);
}
