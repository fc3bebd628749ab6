import type { ComposerResult, SafetyAdapters, SmsDraft } from "@lapwing/mobile/src/adapters/safety";
import { createStore } from "zustand/vanilla";
import { showSystemSheet } from "./systemSheet";

export const telephonyStore = createStore(() => ({
    /** False stands for a tablet, which can neither call nor text. */
    hasTelephony: true,
    /** iOS reports what the athlete did in the composer, and Android does not. */
    hasComposerResult: true,
    dialedNumbers: [] as string[],
    sentDrafts: [] as SmsDraft[],
    clipboardText: "",
}));

declare global {
    interface Window {
        /** Lets browser tests read and set what the dev panel shows. */
        lapwingTelephony: typeof telephonyStore;
    }
}
window.lapwingTelephony = telephonyStore;

const { getState, setState } = telephonyStore;

function requireTelephony(): void {
    if (!getState().hasTelephony) throw new Error("fake phone has hasTelephony=false");
}

export const fakeSafetyAdapters: SafetyAdapters = {
    dialer: {
        async dialNumber(number) {
            requireTelephony();
            setState({ dialedNumbers: [...getState().dialedNumbers, number] });
            void showSystemSheet<null>("Phone", (close) => (
                <>
                    <p>A phone would now dial {number}. This page places no call.</p>
                    <button onClick={() => close(null)}>Hang up</button>
                </>
            ));
        },
    },
    smsComposer: {
        async composeSms(draft) {
            requireTelephony();
            const result = await showSystemSheet<ComposerResult>("New message", (close) => (
                <>
                    <p>To: {draft.phones.join(", ")}</p>
                    <p style={{ overflowWrap: "anywhere" }}>{draft.text}</p>
                    <div className="button-row">
                        <button onClick={() => close("queued")}>Send message</button>
                        <button onClick={() => close("cancelled")}>Cancel message</button>
                    </div>
                </>
            ));
            if (result === "queued") setState({ sentDrafts: [...getState().sentDrafts, draft] });
            return getState().hasComposerResult ? result : "unknown";
        },
    },
    clipboard: { copyText: async (clipboardText) => setState({ clipboardText }) },
};
