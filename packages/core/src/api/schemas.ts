import { z } from "zod";
import { isKnownTimeZone } from "../time/localTime";

export const PAGE_SIZE = 20;
export const MAX_TIME_MS = Date.UTC(2200, 0, 1);

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const emptySchema = z.object({});
export const timeMsSchema = z.int().min(0).max(MAX_TIME_MS);
export const latLngSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export const countryCodeSchema = z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/);
export const currencySchema = z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/);

/** An IANA time zone name. */
export const timeZoneSchema = z.string().refine(isKnownTimeZone, "Unknown time zone");

/** Matches what PostgreSQL cannot store: NUL and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Text that a person typed: trimmed, in NFC, and limited in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .normalize()
        .min(minLength)
        .refine((text) => [...text].length <= maxLength, `Too long: expected at most ${maxLength} characters`)
        .refine((text) => !UNSTORABLE_CHARACTER.test(text), "Invalid character");
}

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const pageQuerySchema = z.object({ cursor: z.string().max(500).optional() });

/** The body of every 4xx and 5xx response. `message` is written for the athlete. */
export const errorResponseSchema = z.object({
    error: z.object({
        code: z.string(),
        message: z.string(),
        fields: z.record(z.string(), z.string()).optional(),
    }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
