import { Camera } from "expo-camera";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { AlarmAdapters } from "../alarm";
import { alarmScheduler } from "./alarmScheduler";
import { alarmSound } from "./alarmSound";
import { NativeCameraPreview } from "./NativeCameraPreview";
import { NativeTimePicker } from "./NativeTimePicker";

const KEEP_AWAKE_TAG = "alarm";

export const alarmAdapters: AlarmAdapters = {
    alarmScheduler,
    alarmSound,
    keepAwake: {
        activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
        deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
    },
    camera: {
        hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
        requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    },
    CameraPreview: NativeCameraPreview,
    TimePicker: NativeTimePicker,
};
