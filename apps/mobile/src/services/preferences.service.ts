import { activityTypeSchema } from "@lapwing/core";
import { z } from "zod";
import type { PersistedStore, StoreRegistry } from "./storage/StoreRegistry";

export const APPEARANCES = ["system", "light", "dark"] as const;

const devicePreferencesSchema = z.object({ appearance: z.enum(APPEARANCES) });
const userPreferencesSchema = z.object({
    hasCompletedOnboarding: z.boolean(),
    isAutoPauseEnabled: z.boolean(),
    lastActivityType: activityTypeSchema,
});

export type DevicePreferences = z.infer<typeof devicePreferencesSchema>;
export type UserPreferences = z.infer<typeof userPreferencesSchema>;
export type Preferences = { device: PersistedStore<DevicePreferences>; user: PersistedStore<UserPreferences> };

export function createPreferences(stores: StoreRegistry): Preferences {
    return {
        device: stores.createDeviceStore({
            name: "preferences",
            schema: devicePreferencesSchema,
            initialState: { appearance: "system" },
        }),
        user: stores.createUserStore({
            name: "preferences",
            schema: userPreferencesSchema,
            initialState: { hasCompletedOnboarding: false, isAutoPauseEnabled: true, lastActivityType: "run" },
        }),
    };
}
