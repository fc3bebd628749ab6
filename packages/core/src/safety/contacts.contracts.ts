import { z } from "zod";
import { nameSchema } from "../account/profile.contracts";
import { defineContracts } from "../api/contract";
import { idSchema } from "../api/schemas";
import { normalizePhoneNumber } from "./phoneNumbers";

export const MAX_CONTACT_COUNT = 5;

const e164Schema = z.string().regex(/^\+[1-9]\d{6,14}$/, "Invalid phone number");

export const contactSchema = z.object({ id: idSchema, name: nameSchema, phone: e164Schema });
export type EmergencyContact = z.infer<typeof contactSchema>;
export type ContactFields = Omit<EmergencyContact, "id">;

/** The contact form's rules. A number without a country prefix is read as one of `countryCode`. */
export function createContactFieldsSchema(countryCode: string | null): z.ZodType<ContactFields, ContactFields> {
    return z.object({
        name: nameSchema,
        phone: z
            .string()
            .transform((text) => normalizePhoneNumber(text, countryCode) ?? "")
            .pipe(e164Schema),
    });
}

const contactListSchema = z.object({ contacts: z.array(contactSchema).max(MAX_CONTACT_COUNT) });

export const contactsContracts = defineContracts({
    listContacts: {
        method: "get",
        path: "/me/contacts",
        summary: "List the emergency contacts",
        response: contactListSchema,
    },
    replaceContacts: {
        method: "put",
        path: "/me/contacts",
        summary: "Replace the emergency contacts",
        body: contactListSchema,
        response: contactListSchema,
    },
});
