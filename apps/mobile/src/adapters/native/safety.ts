import { setStringAsync } from "expo-clipboard";
import { sendSMSAsync } from "expo-sms";
import { Linking } from "react-native";
import type { SafetyAdapters } from "../safety";

export const safetyAdapters: SafetyAdapters = {
    dialer: {
        // `canOpenURL` gives false negatives for `tel:`, so nothing gates the attempt.
        async dialNumber(number) {
            await Linking.openURL(`tel:${number}`);
        },
    },
    smsComposer: {
        async composeSms({ phones, text }) {
            const { result } = await sendSMSAsync(phones, text);
            return result === "sent" ? "queued" : result;
        },
    },
    clipboard: {
        async copyText(text) {
            await setStringAsync(text);
        },
    },
};
