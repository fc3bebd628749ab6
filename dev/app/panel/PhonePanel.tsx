import { countryCodeSchema, MINUTE_MS } from "@lapwing/core";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { PhoneState } from "../../shared/FakePhone";
import { advanceClockTo } from "../control";
import { clock, phone } from "../phone";
import { PanelSection } from "./PanelSection";

const LOCATION_LEVELS: PhoneState["locationLevel"][] = ["undetermined", "denied", "foreground", "always"];

type ToggleProps = {
    label: string;
    name:
        | "isOnline"
        | "isScreenLocked"
        | "isLocationPrecise"
        | "hasPedometer"
        | "hasNotificationPermission"
        | "isStorageFull";
};

function PhoneToggle({ label, name }: ToggleProps): ReactNode {
    const isChecked = useStore(phone.store, (state) => state[name]);
    return (
        <label>
            {label}
            <input type="checkbox" checked={isChecked} onChange={() => phone.store.setState({ [name]: !isChecked })} />
        </label>
    );
}

export function PermissionControls(): ReactNode {
    const locationLevel = useStore(phone.store, (state) => state.locationLevel);
    return (
        <>
            <label>
                Location permission
                <select
                    value={locationLevel}
                    onChange={({ target }) =>
                        phone.store.setState({ locationLevel: LOCATION_LEVELS[target.selectedIndex] })
                    }
                >
                    {LOCATION_LEVELS.map((level) => (
                        <option key={level}>{level}</option>
                    ))}
                </select>
            </label>
            <PhoneToggle label="Precise location" name="isLocationPrecise" />
            <PhoneToggle label="Notifications" name="hasNotificationPermission" />
            <PhoneToggle label="Step sensor" name="hasPedometer" />
        </>
    );
}

export function PhonePanel(): ReactNode {
    const { getState, setState } = phone.store;
    return (
        <PanelSection title="Phone">
            <PhoneToggle label="Screen locked" name="isScreenLocked" />
            <PhoneToggle label="Online" name="isOnline" />
            <PhoneToggle label="Storage full" name="isStorageFull" />
            <PermissionControls />
            <label>
                Region
                <input
                    defaultValue={getState().regionCode ?? ""}
                    maxLength={2}
                    onChange={({ target }) =>
                        setState({ regionCode: countryCodeSchema.safeParse(target.value).data ?? null })
                    }
                />
            </label>
            <div className="button-row">
                <button onClick={() => window.location.reload()}>Force close</button>
                <button onClick={() => setState({ stepCount: getState().stepCount + 50 })}>Walk 50 steps</button>
                <button onClick={() => void advanceClockTo(clock.now() + MINUTE_MS)}>Skip 1 min</button>
            </div>
        </PanelSection>
    );
}
