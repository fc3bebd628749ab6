import type { Clock } from "@lapwing/core";
import type { ComponentType } from "react";
import type { AlarmAdapters } from "./alarm";
import type { ConnectivityAdapter, LifecycleAdapter, LocaleAdapter, SystemAdapter } from "./device";
import type { LocationAdapter } from "./location";
import type { MapViewProps } from "./map";
import type { NotificationsAdapter } from "./notifications";
import type { PaymentAdapters } from "./payment";
import type { PedometerAdapter } from "./pedometer";
import type { PhotoAdapters } from "./photo";
import type { RacingAdapters } from "./racing";
import type { SafetyAdapters } from "./safety";
import type { SharingAdapters } from "./sharing";
import type { KeyValueStorage, SecureStorage } from "./storage";

export type BaseAdapters = {
    clock: Clock;
    storage: KeyValueStorage;
    secureStorage: SecureStorage;
    connectivity: ConnectivityAdapter;
    lifecycle: LifecycleAdapter;
    locale: LocaleAdapter;
    system: SystemAdapter;
    location: LocationAdapter;
    notifications: NotificationsAdapter;
    pedometer: PedometerAdapter;
    MapView: ComponentType<MapViewProps>;
};

/** Everything that only a phone can do. An entry point builds these and passes them to `createServices`. */
export type PlatformAdapters = BaseAdapters &
    SafetyAdapters &
    PaymentAdapters &
    SharingAdapters &
    PhotoAdapters &
    AlarmAdapters &
    RacingAdapters;
