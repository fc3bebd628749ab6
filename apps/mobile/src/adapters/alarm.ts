import type { AlarmTrigger } from "@lapwing/core";
import type { ComponentType, ReactNode, Ref } from "react";
import type { LocalNotification } from "./notifications";

export const SCENE_THUMBNAIL_SIZE = { width: 144, height: 192 };

export type AlarmNotification = LocalNotification & { trigger: AlarmTrigger };

/** `inexact`: Android may deliver the notifications late. */
export type AlarmPermission = "denied" | "inexact" | "granted";

export type CameraHandle = {
    /** Returns a JPEG of `SCENE_THUMBNAIL_SIZE` in base64, and leaves no file. */
    captureThumbnail(): Promise<string>;
};

export type CameraPreviewProps = { ref: Ref<CameraHandle>; onReady(): void; onError(): void };

export type TimePickerProps = {
    label: string;
    /** As `HH:mm`. */
    time: string;
    onChange(time: string): void;
    /** What the athlete taps where the picker is a dialog. */
    children: ReactNode;
};

export type AlarmAdapters = {
    alarmScheduler: {
        getPermission(): Promise<AlarmPermission>;
        /** Opens Android's page for exact alarms unless they are allowed, and resolves on return. */
        requestExactPermission(): Promise<void>;
        /** Makes `notifications` the only pending alarm notifications. One whose date has passed is left as it is. */
        replaceNotifications(notifications: AlarmNotification[]): Promise<void>;
        /** Removes the delivered alarm notifications. */
        dismissNotifications(): Promise<void>;
    };
    alarmSound: {
        /** Loops the sound and vibrates. A second call resumes a sound that the system interrupted. */
        start(): Promise<void>;
        stop(): void;
    };
    keepAwake: { activate(): Promise<void>; deactivate(): Promise<void> };
    camera: { hasPermission(): Promise<boolean>; requestPermission(): Promise<boolean> };
    /** Fills its parent. */
    CameraPreview: ComponentType<CameraPreviewProps>;
    TimePicker: ComponentType<TimePickerProps>;
};
