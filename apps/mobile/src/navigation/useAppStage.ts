import { useUserPreferences } from "../store/preferences.store";
import { useOptionalProfile } from "../store/session.store";

export function useAppStage(): "signedOut" | "onboarding" | "ready" {
    const profile = useOptionalProfile();
    const { hasCompletedOnboarding } = useUserPreferences();
    if (!profile) return "signedOut";
    return hasCompletedOnboarding ? "ready" : "onboarding";
}
