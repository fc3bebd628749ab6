import { findNextRing } from "@lapwing/core";
import { useServices } from "@lapwing/mobile/src/providers/servicesContext";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { advanceClockTo } from "../control";
import { alarmDevice } from "../fakes/alarm";
import { CAMERA_VIEWS, cameraViewStore } from "../fakes/FakeCameraPreview";
import { clock } from "../phone";
import { PanelSection } from "./PanelSection";

const PERMISSION_TOGGLES = [
    { name: "hasExactPermission", label: "Exact alarms" },
    { name: "hasCameraPermission", label: "Camera permission" },
] as const;

export function AlarmPanel(): ReactNode {
    const { alarm, adapters } = useServices();
    const { alarms } = useStore(alarm.store);
    const device = useStore(alarmDevice.store);
    const { viewIndex } = useStore(cameraViewStore);
    const nextRing = findNextRing(alarms, clock.now(), adapters.locale.getTimeZone());
    return (
        <PanelSection title="Alarm">
            <p>
                Sound {device.isSounding ? "on" : "off"}, keep-awake {device.isKeptAwake ? "on" : "off"},{" "}
                {device.pendingNotifications.length} notifications pending
            </p>
            {PERMISSION_TOGGLES.map(({ name, label }) => (
                <label key={name}>
                    {label}
                    <input
                        type="checkbox"
                        checked={device[name]}
                        onChange={() => alarmDevice.store.setState({ [name]: !device[name] })}
                    />
                </label>
            ))}
            <label>
                Camera view
                <select
                    value={viewIndex}
                    onChange={({ target }) => cameraViewStore.setState({ viewIndex: target.selectedIndex })}
                >
                    {CAMERA_VIEWS.map(({ label }, index) => (
                        <option key={label} value={index}>
                            {label}
                        </option>
                    ))}
                </select>
            </label>
            <button disabled={!nextRing} onClick={() => void advanceClockTo(nextRing?.dueAtMs ?? 0)}>
                Skip to the next alarm
            </button>
        </PanelSection>
    );
}
