import { z } from "zod";
import { defineContracts } from "../api/contract";
import { countryCodeSchema, createTextSchema, currencySchema, idSchema, timeZoneSchema } from "../api/schemas";
import { UNIT_SYSTEMS } from "./regionDefaults";

export const MAX_NAME_LENGTH = 40;
export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);

/** What other athletes may see of a user. */
export const athleteSchema = z.object({ id: idSchema, displayName: z.string(), avatarKey: z.string().nullable() });
export type Athlete = z.infer<typeof athleteSchema>;

/** `displayName` is empty until onboarding sets it. */
export const profileSchema = athleteSchema.extend({
    email: z.string(),
    units: z.enum(UNIT_SYSTEMS),
    countryCode: countryCodeSchema.nullable(),
    currency: currencySchema,
    timeZone: timeZoneSchema,
    /** The secret that places the circles which hide where the athlete's shared routes start and end. */
    privacySeed: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

const profileChangesSchema = profileSchema
    .pick({ units: true, currency: true, timeZone: true })
    .extend({ displayName: nameSchema })
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, "Expected at least one field");
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const profileContracts = defineContracts({
    getProfile: { method: "get", path: "/me", summary: "Read the own profile", response: profileSchema },
    updateProfile: {
        method: "patch",
        path: "/me",
        summary: "Change the own profile",
        body: profileChangesSchema,
        response: profileSchema,
    },
});
