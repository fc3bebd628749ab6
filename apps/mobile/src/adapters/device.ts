import type { Unsubscribe } from "./subscription";

export type ConnectivityAdapter = {
    /** Reports the current state, then each change. */
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type LifecycleAdapter = {
    isForeground(): boolean;
    subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type LocaleAdapter = {
    /** The region in the phone's settings, as ISO 3166-1 alpha-2. It does not follow travel. */
    getRegionCode(): string | null;
    /** The BCP 47 tag that numbers and dates are formatted in. */
    getLanguageTag(): string;
    getTimeZone(): string;
};

export type SystemAdapter = {
    /** The URL prefixes that open the app. */
    linkPrefixes: string[];
    createUuid(): string;
    openAppSettings(): Promise<void>;
    hideSplashScreen(): void;
};
