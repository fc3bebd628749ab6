import type { AlarmAdapters, AlarmNotification } from "@lapwing/mobile/src/adapters/alarm";
import { createStore } from "zustand/vanilla";

/** The parts of a phone that only the alarm uses. It needs no browser, so the dev page and the service tests share it. */
export class FakeAlarmDevice {
    readonly store = createStore(() => ({
        isSounding: false,
        isKeptAwake: false,
        hasExactPermission: true,
        hasCameraPermission: true,
        pendingNotifications: [] as AlarmNotification[],
    }));

    createAdapters(hasNotificationPermission: () => boolean): Omit<AlarmAdapters, "CameraPreview" | "TimePicker"> {
        const { getState, setState } = this.store;
        const hasCameraPermission = async (): Promise<boolean> => getState().hasCameraPermission;
        return {
            alarmScheduler: {
                async getPermission() {
                    if (!hasNotificationPermission()) return "denied";
                    return getState().hasExactPermission ? "granted" : "inexact";
                },
                requestExactPermission: async () => setState({ hasExactPermission: true }),
                replaceNotifications: async (pendingNotifications) => setState({ pendingNotifications }),
                dismissNotifications: async () => undefined,
            },
            alarmSound: {
                start: async () => setState({ isSounding: true }),
                stop: () => setState({ isSounding: false }),
            },
            keepAwake: {
                activate: async () => setState({ isKeptAwake: true }),
                deactivate: async () => setState({ isKeptAwake: false }),
            },
            camera: { hasPermission: hasCameraPermission, requestPermission: hasCameraPermission },
        };
    }
}
