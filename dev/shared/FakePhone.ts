import type { Clock, LatLng, TrackPoint } from "@lapwing/core";
import type { FixHandler, LocationAdapter, LocationPermission } from "@lapwing/mobile/src/adapters/location";
import type { LocalNotification } from "@lapwing/mobile/src/adapters/notifications";
import type { PedometerAdapter } from "@lapwing/mobile/src/adapters/pedometer";
import type { BaseAdapters } from "@lapwing/mobile/src/adapters/PlatformAdapters";
import type { Unsubscribe } from "@lapwing/mobile/src/adapters/subscription";
import { createStore, type StoreApi } from "zustand/vanilla";
import { getTerrainAltitudeM, TOWN_CENTER } from "./demoTown";

export type PhoneState = {
    isOnline: boolean;
    isScreenLocked: boolean;
    regionCode: string | null;
    locationLevel: LocationPermission["level"];
    isLocationPrecise: boolean;
    /** Null while the phone has no GPS signal. */
    position: LatLng | null;
    isLocationTaskRunning: boolean;
    hasPedometer: boolean;
    stepCount: number;
    hasNotificationPermission: boolean;
    notifications: LocalNotification[];
    isStorageFull: boolean;
    isShowingSettings: boolean;
};

const INITIAL_STATE: PhoneState = {
    isOnline: true,
    isScreenLocked: false,
    regionCode: "DE",
    locationLevel: "undetermined",
    isLocationPrecise: true,
    position: TOWN_CENTER,
    isLocationTaskRunning: false,
    hasPedometer: true,
    stepCount: 0,
    hasNotificationPermission: true,
    notifications: [],
    isStorageFull: false,
    isShowingSettings: false,
};

function isForeground({ isScreenLocked, isShowingSettings }: PhoneState): boolean {
    return !isScreenLocked && !isShowingSettings;
}

type HostAdapters = Pick<BaseAdapters, "storage" | "secureStorage" | "MapView">;

/** A phone's sensors and settings. It needs no browser, so the dev page and the service tests share it. */
export class FakePhone {
    readonly store: StoreApi<PhoneState>;
    /** Stands for the location task that the entry point defines. */
    handleFixes: FixHandler | undefined;

    constructor(
        private readonly clock: Clock,
        initialState?: Partial<PhoneState>,
    ) {
        this.store = createStore(() => ({ ...INITIAL_STATE, ...initialState }));
    }

    /** Moves the phone, and delivers the fixes if a real one would. */
    async emitFixes(fixes: TrackPoint[]): Promise<void> {
        const lastFix = fixes.at(-1);
        if (!lastFix) return;
        this.store.setState({ position: { lat: lastFix.lat, lng: lastFix.lng } });
        const { isLocationTaskRunning, locationLevel, isScreenLocked } = this.store.getState();
        const isAllowed = locationLevel === "always" || (locationLevel === "foreground" && !isScreenLocked);
        if (isLocationTaskRunning && isAllowed) await this.handleFixes?.(fixes);
    }

    getStationaryFix(): TrackPoint | null {
        const { position } = this.store.getState();
        return (
            position && {
                ...position,
                t: this.clock.now(),
                altM: getTerrainAltitudeM(position),
                accuracyM: 5,
                speedMps: 0,
            }
        );
    }

    watchState<Name extends keyof PhoneState>(name: Name, listener: (value: PhoneState[Name]) => void): Unsubscribe {
        return this.store.subscribe((state, previous) => state[name] !== previous[name] && listener(state[name]));
    }

    createAdapters(host: HostAdapters): BaseAdapters {
        const { getState, setState } = this.store;
        return {
            ...host,
            clock: this.clock,
            storage: {
                ...host.storage,
                setItem: (key, value) =>
                    getState().isStorageFull
                        ? Promise.reject(new Error("storage is full"))
                        : host.storage.setItem(key, value),
            },
            connectivity: {
                subscribe: (listener) => {
                    listener(getState().isOnline);
                    return this.watchState("isOnline", listener);
                },
            },
            lifecycle: {
                isForeground: () => isForeground(getState()),
                subscribe: (listener) =>
                    this.store.subscribe(
                        (state, previous) =>
                            isForeground(state) !== isForeground(previous) && listener(isForeground(state)),
                    ),
            },
            locale: {
                getRegionCode: () => getState().regionCode,
                getLanguageTag: () => (getState().regionCode === "US" ? "en-US" : "en-GB"),
                getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
            },
            system: {
                linkPrefixes: [],
                createUuid: () => crypto.randomUUID(),
                openAppSettings: async () => setState({ isShowingSettings: true }),
                hideSplashScreen: () => undefined,
            },
            notifications: {
                requestPermission: async () => getState().hasNotificationPermission,
                showNotification: async (notification) =>
                    setState({ notifications: [...getState().notifications, notification] }),
            },
            location: this.createLocationAdapter(),
            pedometer: this.createPedometerAdapter(),
        };
    }

    private createLocationAdapter(): LocationAdapter {
        const { getState, setState } = this.store;
        const getPermission = async (): Promise<LocationPermission> => ({
            level: getState().locationLevel,
            isPrecise: getState().isLocationPrecise,
            isServiceEnabled: true,
        });
        const grantPermission = (
            fromLevel: LocationPermission["level"],
            locationLevel: LocationPermission["level"],
        ): Promise<LocationPermission> => {
            if (getState().locationLevel === fromLevel) setState({ locationLevel });
            return getPermission();
        };
        const getLastKnownFix = async (): Promise<TrackPoint | null> => {
            if (["undetermined", "denied"].includes(getState().locationLevel))
                throw new Error("location permission is missing");
            return this.getStationaryFix();
        };
        const getCurrentFix = async (): Promise<TrackPoint> => {
            const fix = await getLastKnownFix();
            if (fix) return fix;
            const unsubscribe = await new Promise<Unsubscribe>((resolve) => {
                const subscription = this.watchState("position", () => resolve(subscription));
            });
            unsubscribe();
            return getCurrentFix();
        };
        return {
            getPermission,
            getLastKnownFix,
            getCurrentFix,
            requestForegroundPermission: () => grantPermission("undetermined", "foreground"),
            requestBackgroundPermission: () => grantPermission("foreground", "always"),
            startUpdates: async () => setState({ isLocationTaskRunning: true }),
            stopUpdates: async () => setState({ isLocationTaskRunning: false }),
        };
    }

    private createPedometerAdapter(): PedometerAdapter {
        const { getState } = this.store;
        const isUsable = async (): Promise<boolean> => getState().hasPedometer;
        return {
            isUsable,
            requestPermission: isUsable,
            getStepCount: async () => null,
            watchStepCount: (listener) => {
                const initialCount = getState().stepCount;
                return this.watchState("stepCount", (stepCount) => listener(Math.round(stepCount - initialCount)));
            },
        };
    }
}
