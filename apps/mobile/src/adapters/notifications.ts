export type LocalNotification = { title: string; body: string };

export type NotificationsAdapter = {
    /** Prompts if the athlete has not answered yet, and returns whether notifications are allowed. */
    requestPermission(): Promise<boolean>;
    /** The system shows it only while the app is in the background. */
    showNotification(notification: LocalNotification): Promise<void>;
};
