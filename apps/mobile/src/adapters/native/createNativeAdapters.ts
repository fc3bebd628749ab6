import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";
import type { PlatformAdapters } from "../PlatformAdapters";
import { SchematicMapView } from "../SchematicMapView";
import { alarmAdapters } from "./alarm";
import { connectivity, lifecycle, locale, system } from "./device";
import { location } from "./location";
import { NativeMapView } from "./NativeMapView";
import { notifications } from "./notifications";
import { paymentAdapters } from "./payment";
import { pedometer } from "./pedometer";
import { photoAdapters } from "./photo";
import { racingAdapters } from "./racing";
import { safetyAdapters } from "./safety";
import { secureStorage } from "./secureStorage";
import { sharingAdapters } from "./sharing";

export function createNativeAdapters(): PlatformAdapters {
    // Google Maps crashes without an API key.
    const hasBaseMap = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
    return {
        clock: Date,
        storage: AsyncStorage,
        secureStorage,
        connectivity,
        lifecycle,
        locale,
        system,
        location,
        notifications,
        pedometer,
        MapView: hasBaseMap ? NativeMapView : SchematicMapView,
        ...safetyAdapters,
        ...paymentAdapters,
        ...sharingAdapters,
        ...photoAdapters,
        ...alarmAdapters,
        ...racingAdapters,
    };
}
