import type { TimePickerProps } from "@lapwing/mobile/src/adapters/alarm";
import { Touchable } from "@lapwing/mobile/src/components/Touchable";
import type { ReactNode } from "react";
import { showSystemSheet } from "./systemSheet";

export function FakeTimePicker({ label, time, onChange, children }: TimePickerProps): ReactNode {
    const pickTime = (): Promise<string> =>
        showSystemSheet("Set time", (close) => (
            <form className="button-row" action={(formData) => close(String(formData.get("time")))}>
                <input name="time" type="time" aria-label="Time" defaultValue={time} required />
                <button>OK</button>
            </form>
        ));
    return (
        <Touchable aria-label={label} onPress={() => void pickTime().then(onChange)}>
            {children}
        </Touchable>
    );
}
