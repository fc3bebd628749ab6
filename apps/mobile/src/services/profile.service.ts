import { profileSchema, type Profile, type ProfileChanges, type Units } from "@lapwing/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import type { LocalPhoto } from "../adapters/photo";
import { uploadPhoto } from "./community/uploadPhoto";
import type { BaseServices } from "./createBaseServices";
import { runInBackground } from "./runInBackground";
import type { PersistedStore } from "./storage/StoreRegistry";

/** Offline behaviour: a change of units applies at once and is sent later. Every other change needs the server. */
export class ProfileService {
    private readonly unsentChanges: PersistedStore<{ units: Units | null }>;
    private readonly requestMutex = new Mutex();

    constructor(private readonly base: BaseServices) {
        this.unsentChanges = base.stores.createUserStore({
            name: "unsentProfileChanges",
            schema: z.object({ units: profileSchema.shape.units.nullable() }),
            initialState: { units: null },
        });
        base.connection.addSyncTask("syncProfile", () => this.syncProfile());
    }

    async changeUnits(units: Units): Promise<void> {
        await this.unsentChanges.update({ units });
        await this.base.session.store.update(({ profile }) => ({ profile: profile && { ...profile, units } }));
        runInBackground("syncProfile", this.syncProfile());
    }

    updateProfile(changes: ProfileChanges): Promise<void> {
        return this.storeServerProfile(async () => {
            const sentState = this.unsentChanges.getState();
            const body = { units: sentState.units ?? undefined, ...changes };
            const profile = await this.base.api.call("updateProfile", { body });
            await this.unsentChanges.update((state) => (state === sentState ? { units: null } : {}));
            return profile;
        });
    }

    /** Removes the avatar when `photo` is null. */
    async changeAvatar(photo: LocalPhoto | null): Promise<void> {
        const photoKey = photo && (await uploadPhoto(this.base, photo));
        await this.storeServerProfile(() => this.base.api.call("setAvatar", { body: { photoKey } }));
    }

    /** Periods follow the athlete's time zone, and the response brings changes made on another phone. */
    private syncProfile(): Promise<void> {
        return this.updateProfile({ timeZone: this.base.adapters.locale.getTimeZone() });
    }

    /** Units that were chosen during the request take precedence over its response. */
    private storeServerProfile(requestProfile: () => Promise<Profile>): Promise<void> {
        return this.requestMutex.runExclusive(async () => {
            const profile = await requestProfile();
            await this.base.session.setProfile({
                ...profile,
                units: this.unsentChanges.getState().units ?? profile.units,
            });
        });
    }
}
