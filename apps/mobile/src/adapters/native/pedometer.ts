import { Pedometer } from "expo-sensors";
import { Platform } from "react-native";
import type { PedometerAdapter } from "../pedometer";

export const pedometer: PedometerAdapter = {
    isUsable: async () => (await Pedometer.isAvailableAsync()) && (await Pedometer.getPermissionsAsync()).granted,
    requestPermission: async () =>
        (await Pedometer.isAvailableAsync()) && (await Pedometer.requestPermissionsAsync()).granted,
    watchStepCount(listener) {
        const subscription = Pedometer.watchStepCount(({ steps }) => listener(steps));
        return () => subscription.remove();
    },
    async getStepCount(startTimeMs, endTimeMs) {
        if (Platform.OS !== "ios") return null;
        return (await Pedometer.getStepCountAsync(new Date(startTimeMs), new Date(endTimeMs))).steps;
    },
};
