import type { Profile } from "@lapwing/core";
import type { BaseServices } from "@lapwing/mobile/src/services/createBaseServices";

const PROFILE: Profile = {
    id: "0b0e7f0c-52a4-4a52-9d3e-6f1f1d6f7a10",
    email: "ana@example.com",
    displayName: "Ana",
    avatarKey: null,
    units: "km",
    countryCode: "DE",
    currency: "EUR",
    timeZone: "UTC",
    privacySeed: "seed",
};

/** Stores a session without tokens, for a phone that stays offline. */
export async function signInWithoutServer({ stores, session }: BaseServices): Promise<void> {
    await stores.loadUserStores(PROFILE.id);
    await session.store.update({ profile: PROFILE });
}
