export type SmsDraft = { phones: string[]; text: string };

/** `queued` means that the athlete pressed Send, which does not prove that the message left the phone. */
export type ComposerResult = "queued" | "cancelled" | "unknown";

export type SafetyAdapters = {
    dialer: {
        /** Opens the phone's dialer, or rejects. It cannot tell whether a call was placed. */
        dialNumber(number: string): Promise<void>;
    };
    smsComposer: {
        /** Resolves when the composer closes, always with `unknown` on Android. Rejects where SMS is unavailable. */
        composeSms(draft: SmsDraft): Promise<ComposerResult>;
    };
    clipboard: { copyText(text: string): Promise<void> };
};
