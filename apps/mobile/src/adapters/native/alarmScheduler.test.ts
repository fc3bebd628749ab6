import type { AlarmTrigger } from "@lapwing/core";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { alarmScheduler } from "./alarmScheduler";

jest.mock("expo-notifications");
const library = jest.mocked(Notifications);

const buildRequest = (identifier: string) => ({ identifier }) as Notifications.NotificationRequest;
const buildPermission = (granted: boolean) => ({ granted }) as Notifications.NotificationPermissionsStatus;
const replaceTriggers = (...triggers: AlarmTrigger[]) =>
    alarmScheduler.replaceNotifications(triggers.map((trigger) => ({ title: "Title", body: "Body", trigger })));

beforeEach(() => {
    jest.resetAllMocks();
    jest.replaceProperty(Platform, "OS", "android");
    library.getAllScheduledNotificationsAsync.mockResolvedValue([]);
});

test("triggers use alarm clock delivery on a channel with alarm audio, and weekday 1 is Sunday", async () => {
    const timeMs = Date.now() + 3_600_000;
    await replaceTriggers(
        { type: "weekly", day: 0, hour: 6, minute: 30 },
        { type: "daily", hour: 7, minute: 0 },
        { type: "date", timeMs },
    );
    const content = { sound: "alarm.wav", interruptionLevel: "timeSensitive" };
    const options = { channelId: "alarm", delivery: "alarmClock" };
    expect(library.scheduleNotificationAsync.mock.calls.flat()).toMatchObject([
        { content, trigger: { ...options, type: "weekly", weekday: 1, hour: 6, minute: 30 } },
        { content, trigger: { ...options, type: "daily", hour: 7, minute: 0 } },
        { content, trigger: { ...options, type: "date", date: timeMs } },
    ]);
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
        "alarm",
        expect.objectContaining({
            sound: "alarm.wav",
            audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        }),
    );
});

test("only outdated alarm notifications are canceled, and one that has just fallen due is left as it is", async () => {
    const timeMs = Date.now();
    library.getAllScheduledNotificationsAsync.mockResolvedValue(
        ["alarm-daily-6-0", "alarm-daily-7-0", `alarm-date-${timeMs}`, "duel"].map(buildRequest),
    );
    await replaceTriggers({ type: "daily", hour: 7, minute: 0 }, { type: "date", timeMs });
    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([["alarm-daily-6-0"]]);
    expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([[{ identifier: "alarm-daily-7-0" }]]);
});

test("only alarm notifications are dismissed", async () => {
    library.getPresentedNotificationsAsync.mockResolvedValue(
        ["alarm-daily-6-0", "duel"].map((identifier) => ({ date: 0, request: buildRequest(identifier) })),
    );
    await alarmScheduler.dismissNotifications();
    expect(library.dismissNotificationAsync.mock.calls).toEqual([["alarm-daily-6-0"]]);
});

test.each([
    ["denied", false, "MAX", true],
    ["denied", true, "NONE", true],
    ["inexact", true, "MAX", false],
    ["granted", true, "MAX", true],
] as const)(
    "the permission is %s for isAllowed=%s importance=%s isExact=%s",
    async (expected, isAllowed, importance, isExact) => {
        const channel = {
            importance: Notifications.AndroidImportance[importance],
        } as Notifications.NotificationChannel;
        library.setNotificationChannelAsync.mockResolvedValue(channel);
        library.getPermissionsAsync.mockResolvedValue(buildPermission(isAllowed));
        library.getExactAlarmPermissionsAsync.mockResolvedValue(buildPermission(isExact));
        expect(await alarmScheduler.getPermission()).toBe(expected);
    },
);
