import { z } from "zod";

/**
 * What is known about the message to one contact, weakest first. `Opened`: the composer reported no result. `Queued`:
 * the athlete pressed Send in it. `Sent`: the message center accepted the server's message.
 */
const TEXT_STATUSES = [
    "notSent",
    "coordinatesOpened",
    "coordinatesQueued",
    "linkOpened",
    "linkQueued",
    "linkSent",
] as const;
export type TextStatus = (typeof TEXT_STATUSES)[number];

const shareSchema = z.object({
    id: z.string(),
    stopKey: z.string(),
    userId: z.string(),
    /** Null until the server has been reached. */
    url: z.string().nullable(),
    expiresAtMs: z.number(),
    /** The time of the newest fix that the server has. */
    uploadedFixTimeMs: z.number().nullable(),
    textStatusByPhone: z.record(z.string(), z.enum(TEXT_STATUSES)),
});
export type LiveShare = z.infer<typeof shareSchema>;

export const liveShareStateSchema = z.object({
    share: shareSchema.nullable(),
    /** Shares that were stopped on the phone, and that the server may still show. */
    pendingStops: z.array(shareSchema.pick({ stopKey: true, url: true, expiresAtMs: true })),
});
export type LiveShareState = z.infer<typeof liveShareStateSchema>;

export function getTextStatus(share: LiveShare | null, phone: string): TextStatus {
    return share?.textStatusByPhone[phone] ?? "notSent";
}

export function hasReachedStatus(share: LiveShare | null, phone: string, status: TextStatus): boolean {
    return TEXT_STATUSES.indexOf(getTextStatus(share, phone)) >= TEXT_STATUSES.indexOf(status);
}
