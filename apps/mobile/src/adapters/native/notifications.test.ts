import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
    AndroidImportance: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
}));
const library = jest.mocked(Notifications);

test("on Android a notification goes at once to a channel that exists", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    await notifications.showNotification({ title: "Title", body: "Body" });
    const [channelId] = library.setNotificationChannelAsync.mock.lastCall!;
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
        content: { title: "Title", body: "Body", sound: true },
        trigger: { channelId },
    });
});

test("no banner covers the app while it is open", async () => {
    const [handler] = library.setNotificationHandler.mock.lastCall!;
    expect(await handler!.handleNotification({} as Notifications.Notification)).toMatchObject({
        shouldShowBanner: false,
    });
});
