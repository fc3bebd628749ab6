import type { ReactNode } from "react";
import { useStore } from "zustand";
import { telephonyStore } from "../fakes/safety";
import { PanelSection } from "./PanelSection";

const TOGGLES = [
    { name: "hasTelephony", label: "Can call and text" },
    { name: "hasComposerResult", label: "Composer reports its result (iOS)" },
] as const;

export function SafetyPanel(): ReactNode {
    const state = useStore(telephonyStore);
    return (
        <PanelSection title="Calls and composer">
            {TOGGLES.map(({ name, label }) => (
                <label key={name}>
                    {label}
                    <input
                        type="checkbox"
                        checked={state[name]}
                        onChange={() => telephonyStore.setState({ [name]: !state[name] })}
                    />
                </label>
            ))}
            <p>Dialled numbers: {state.dialedNumbers.join(", ") || "none"}</p>
            <p>Clipboard: {state.clipboardText || "empty"}</p>
            <div className="message-list">
                {state.sentDrafts.map(({ phones, text }, index) => (
                    <p key={index}>
                        <b>{phones.join(", ")}</b> {text}
                    </p>
                ))}
            </div>
        </PanelSection>
    );
}
