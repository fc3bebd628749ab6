import type { Profile } from "@lapwing/core";
import { useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../providers/servicesContext";

export function useOptionalProfile(): Profile | null {
    return useStore(useServices().session.store, (state) => state.profile);
}

/** For signed-in screens. One that is still mounted after a sign-out keeps the profile that it mounted with. */
export function useProfile(): Profile {
    const currentProfile = useOptionalProfile();
    const [initialProfile] = useState(currentProfile);
    const profile = currentProfile ?? initialProfile;
    if (!profile) throw new Error("useProfile was called while no user is signed in");
    return profile;
}
