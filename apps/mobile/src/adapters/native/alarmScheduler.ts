import { SECOND_MS, type AlarmTrigger } from "@lapwing/core";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../../i18n/i18n";
import type { AlarmAdapters, AlarmNotification } from "../alarm";

const CHANNEL_ID = "alarm";
const IDENTIFIER_PREFIX = "alarm-";
/** The config plugin of expo-notifications bundles it under this name. */
const SOUND_FILE_NAME = "alarm.wav";

/** Returns the channel as the athlete has configured it, or null on iOS. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
    if (Platform.OS !== "android") return null;
    return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t("alarm.title"),
        importance: Notifications.AndroidImportance.MAX,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
        sound: SOUND_FILE_NAME,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        enableVibrate: true,
    });
}

/** Scheduling under an existing identifier replaces that notification, so none is ever absent in between. */
function getIdentifier({ trigger }: AlarmNotification): string {
    return IDENTIFIER_PREFIX + Object.values(trigger).join("-");
}

function getAlarmIdentifiers(requests: Notifications.NotificationRequest[]): string[] {
    return requests
        .map(({ identifier }) => identifier)
        .filter((identifier) => identifier.startsWith(IDENTIFIER_PREFIX));
}

function convertTrigger(trigger: AlarmTrigger): Notifications.SchedulableNotificationTriggerInput {
    const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
    const options = { channelId: CHANNEL_ID, delivery: "alarmClock" } as const;
    if (trigger.type === "date") return { ...options, type: DATE, date: trigger.timeMs };
    const { hour, minute } = trigger;
    return trigger.type === "daily"
        ? { ...options, type: DAILY, hour, minute }
        : { ...options, type: WEEKLY, hour, minute, weekday: trigger.day + 1 };
}

async function scheduleNotification(notification: AlarmNotification): Promise<void> {
    const { title, body, trigger } = notification;
    // iOS truncates a date to seconds, and throws unless the result is in the future.
    if (trigger.type === "date" && trigger.timeMs < Date.now() + SECOND_MS) return;
    await Notifications.scheduleNotificationAsync({
        identifier: getIdentifier(notification),
        content: { title, body, sound: SOUND_FILE_NAME, interruptionLevel: "timeSensitive" },
        trigger: convertTrigger(trigger),
    });
}

export const alarmScheduler: AlarmAdapters["alarmScheduler"] = {
    async getPermission() {
        const isChannelBlocked = (await ensureChannel())?.importance === Notifications.AndroidImportance.NONE;
        if (isChannelBlocked || !(await Notifications.getPermissionsAsync()).granted) return "denied";
        return (await Notifications.getExactAlarmPermissionsAsync()).granted ? "granted" : "inexact";
    },
    async requestExactPermission() {
        await Notifications.requestExactAlarmPermissionsAsync();
    },
    async replaceNotifications(notifications) {
        const identifiers = new Set(notifications.map(getIdentifier));
        await Promise.all(
            getAlarmIdentifiers(await Notifications.getAllScheduledNotificationsAsync())
                .filter((identifier) => !identifiers.has(identifier))
                .map((identifier) => Notifications.cancelScheduledNotificationAsync(identifier)),
        );
        await ensureChannel();
        // The listed ones are scheduled again too: after a force stop, Android lists them and no longer fires them.
        await Promise.all(notifications.map(scheduleNotification));
    },
    async dismissNotifications() {
        const requests = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
        await Promise.all(
            getAlarmIdentifiers(requests).map((identifier) => Notifications.dismissNotificationAsync(identifier)),
        );
    },
};
