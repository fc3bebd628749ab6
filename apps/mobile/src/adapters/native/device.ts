import { countryCodeSchema, guessTimeZone, isKnownTimeZone } from "@lapwing/core";
import NetInfo from "@react-native-community/netinfo";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { AppState, Linking } from "react-native";
import type { ConnectivityAdapter, LifecycleAdapter, LocaleAdapter, SystemAdapter } from "../device";

// By default NetInfo polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityAdapter = {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};

export const lifecycle: LifecycleAdapter = {
    isForeground: () => AppState.currentState === "active",
    subscribe(listener) {
        const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
        return () => subscription.remove();
    },
};

export const locale: LocaleAdapter = {
    // A region can be a numeric area code, such as 419 for Latin America.
    getRegionCode: () => countryCodeSchema.safeParse(getLocales()[0].regionCode).data ?? null,
    getLanguageTag: () => getLocales()[0].languageTag,
    getTimeZone() {
        // A phone can be in a zone that is newer than the bundled data.
        const { timeZone } = getCalendars()[0];
        return timeZone && isKnownTimeZone(timeZone) ? timeZone : guessTimeZone();
    },
};

export const system: SystemAdapter = {
    linkPrefixes: ["lapwing://"],
    createUuid: randomUUID,
    openAppSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
};
