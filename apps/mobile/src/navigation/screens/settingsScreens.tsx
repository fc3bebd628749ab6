import { SettingsScreen } from "../../features/settings/screens/SettingsScreen";
import { defineScreen } from "../defineScreen";

export const settingsScreens = {
    Settings: defineScreen(SettingsScreen, "settings.title"),
};
