import { applyFixToOverride, type CountryOverride, type SosFix } from "@lapwing/core";
import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";
import type { LiveShareState } from "../services/safety/liveShareState";

export function useLiveShareState(): LiveShareState {
    return useStore(useServices().safety.liveShare.store);
}

/** Returns the newest fix of this process or an earlier one. Renders again at every fix. */
export function useSosFix(): SosFix | null {
    const { location, safety } = useServices();
    return useStore(location.store, () => safety.location.getLastFix());
}

export function useCountryOverride(): CountryOverride | null {
    const override = useStore(useServices().safety.location.store, (state) => state.override);
    return applyFixToOverride(override, useSosFix());
}
