import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../../i18n/i18n";
import type { NotificationsAdapter } from "../notifications";

const CHANNEL_ID = "alerts";

// In the foreground the app shows its own dialogs, and a banner would cover SOS.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
    }),
});

async function ensureChannel(): Promise<void> {
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t("common.alertsChannel"),
        importance: Notifications.AndroidImportance.HIGH,
    });
}

export const notifications: NotificationsAdapter = {
    async requestPermission() {
        // Android 13 shows the prompt only once a channel exists.
        await ensureChannel();
        return (await Notifications.requestPermissionsAsync()).granted;
    },
    async showNotification(content) {
        await ensureChannel();
        await Notifications.scheduleNotificationAsync({
            content: { ...content, sound: true },
            trigger: { channelId: CHANNEL_ID },
        });
    },
};
