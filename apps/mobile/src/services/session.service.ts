import { MINUTE_MS, profileSchema, SECOND_MS, tokensSchema, type Profile, type Tokens } from "@lapwing/core";
import { jwtDecode } from "jwt-decode";
import { z } from "zod";
import type { PlatformAdapters } from "../adapters/PlatformAdapters";
import { getRefusal } from "./api/ApiError";
import type { SendRequest } from "./api/httpTransport";
import { runInBackground } from "./runInBackground";
import { openStoredValue, type StoredValue } from "./storage/storedValue";
import type { PersistedStore, StoreRegistry } from "./storage/StoreRegistry";

const REFRESH_MARGIN_MS = 2 * MINUTE_MS;

/** Holds who is signed in, and their tokens. */
export class SessionService {
    readonly store: PersistedStore<{ profile: Profile | null }>;
    private readonly storedTokens: StoredValue<Tokens>;
    private tokens: Tokens | null = null;
    private pendingRefresh: Promise<string> | null = null;

    constructor(
        private readonly adapters: Pick<PlatformAdapters, "secureStorage" | "locale" | "clock">,
        private readonly stores: StoreRegistry,
        private readonly sendRequest: SendRequest,
    ) {
        this.storedTokens = openStoredValue(adapters.secureStorage, "tokens", tokensSchema);
        this.store = stores.createDeviceStore({
            name: "session",
            schema: z.object({ profile: profileSchema.nullable() }),
            initialState: { profile: null },
        });
    }

    getUserId(): string | null {
        return this.store.getState().profile?.id ?? null;
    }

    requireUserId(): string {
        const userId = this.getUserId();
        if (!userId) throw new Error("no user is signed in");
        return userId;
    }

    /** Calls `listener` after each sign-in, with the user stores loaded, and after each sign-out. */
    onUserChange(listener: (userId: string | null) => void): void {
        this.store.subscribe(({ profile }, previous) => {
            if (profile?.id !== previous.profile?.id) listener(profile?.id ?? null);
        });
    }

    async signIn(email: string, code: string): Promise<void> {
        const { locale } = this.adapters;
        const body = { email, code, countryCode: locale.getRegionCode(), timeZone: locale.getTimeZone() };
        const { profile, ...tokens } = await this.sendRequest("signIn", { body });
        await this.storedTokens.write(tokens);
        this.tokens = tokens;
        await this.stores.loadUserStores(profile.id);
        await this.store.update({ profile });
    }

    /** Works offline too; the session then stays on the server until it expires, with no token left to use it. */
    async signOut(): Promise<void> {
        const tokens = this.tokens ?? (await this.storedTokens.read());
        await this.clearSession();
        if (tokens)
            runInBackground("signOut", this.sendRequest("signOut", { body: { refreshToken: tokens.refreshToken } }));
    }

    /** Stores a profile that the server returned, unless its user has signed out meanwhile. */
    setProfile(profile: Profile): Promise<void> {
        return this.store.update((state) => (state.profile?.id === profile.id ? { profile } : {}));
    }

    /** Returns an access token that is not about to expire. */
    async getAccessToken(): Promise<string> {
        const { accessToken } = await this.loadTokens();
        const expiryTimeMs = (jwtDecode(accessToken).exp ?? 0) * SECOND_MS;
        return expiryTimeMs - this.adapters.clock.now() > REFRESH_MARGIN_MS ? accessToken : this.refreshAccessToken();
    }

    /** Concurrent callers share one request. A 401 signs out; no other failure does. */
    refreshAccessToken(): Promise<string> {
        return (this.pendingRefresh ??= this.requestAccessToken().finally(() => (this.pendingRefresh = null)));
    }

    private async requestAccessToken(): Promise<string> {
        const tokens = await this.loadTokens();
        try {
            const { accessToken } = await this.sendRequest("refreshAccessToken", {
                body: { refreshToken: tokens.refreshToken },
            });
            if (this.tokens === tokens) {
                this.tokens = { ...tokens, accessToken };
                runInBackground("storeTokens", this.storedTokens.write(this.tokens));
            }
            return accessToken;
        } catch (error) {
            if (getRefusal(error)?.status === 401 && this.tokens === tokens) await this.clearSession();
            throw error;
        }
    }

    /** A failed read rejects and keeps the session. Absent tokens, as after a restore to another phone, end it. */
    private async loadTokens(): Promise<Tokens> {
        const storedTokens = this.tokens ?? (await this.storedTokens.read());
        this.tokens ??= storedTokens;
        if (this.tokens) return this.tokens;
        await this.clearSession();
        throw new Error("secure storage holds no tokens");
    }

    private async clearSession(): Promise<void> {
        await this.storedTokens.remove();
        this.tokens = null;
        this.pendingRefresh = null;
        await this.store.update({ profile: null });
        await this.stores.loadUserStores(null);
    }
}
