import { BlockedAthletesScreen } from "../../features/settings/screens/BlockedAthletesScreen";
import { CreditsScreen } from "../../features/settings/screens/CreditsScreen";
import { DeleteAccountScreen } from "../../features/settings/screens/DeleteAccountScreen";
import { SettingsScreen } from "../../features/settings/screens/SettingsScreen";
import { defineScreen } from "../defineScreen";

export const settingsScreens = {
    Settings: defineScreen(SettingsScreen, "settings.title"),
    BlockedAthletes: defineScreen(BlockedAthletesScreen, "settings.blocked.title"),
    Credits: defineScreen(CreditsScreen, "settings.credits.title"),
    DeleteAccount: defineScreen(DeleteAccountScreen, "settings.deletion.title"),
};
