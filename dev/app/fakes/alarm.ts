import soundAsset from "@lapwing/mobile/assets/sounds/alarm.wav";
import type { AlarmAdapters } from "@lapwing/mobile/src/adapters/alarm";
import { FakeAlarmDevice } from "../../shared/FakeAlarmDevice";
import { phone } from "../phone";
import { FakeCameraPreview } from "./FakeCameraPreview";
import { FakeTimePicker } from "./FakeTimePicker";

export const alarmDevice = new FakeAlarmDevice();

// On the web, an imported asset is its URL.
const audio = Object.assign(new Audio(String(soundAsset)), { loop: true, volume: 0.2 });
alarmDevice.store.subscribe(({ isSounding }) => {
    // A browser refuses to play until the page has been clicked.
    if (isSounding) audio.play().catch(() => undefined);
    else audio.pause();
});

export const fakeAlarmAdapters: AlarmAdapters = {
    ...alarmDevice.createAdapters(() => phone.store.getState().hasNotificationPermission),
    CameraPreview: FakeCameraPreview,
    TimePicker: FakeTimePicker,
};
