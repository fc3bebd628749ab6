import { randomBytes } from "node:crypto";
import { LIVE_SHARE_DURATION_MS, SECOND_MS, type LivePosition, type SosFix, type Units } from "@lapwing/core";
import type { Database } from "../../database/connection";

/** Hexadecimal survives every SMS alphabet and link detector. */
const TOKEN_BYTE_COUNT = 16;
/** A share keeps one position per slot, which bounds its rows however often a client reports. */
const POSITION_SLOT_MS = 10 * SECOND_MS;

export type LiveShare = {
    id: string;
    userId: string;
    token: string;
    startedAt: Date;
    expiresAt: Date;
    displayName: string;
    units: Units;
};

/** Tolerates the punctuation and letter case that a forwarded link picks up. */
export function extractToken(text: string): string | undefined {
    return new RegExp(`[0-9a-f]{${2 * TOKEN_BYTE_COUNT}}`).exec(text.toLowerCase())?.[0];
}

/** Does nothing when the share exists. */
export async function insertShare(
    database: Database,
    share: { id: string; userId: string; stopKey: string },
    nowMs: number,
): Promise<void> {
    await database
        .insertInto("liveShares")
        .values({
            ...share,
            token: randomBytes(TOKEN_BYTE_COUNT).toString("hex"),
            startedAt: new Date(nowMs),
            expiresAt: new Date(nowMs + LIVE_SHARE_DURATION_MS),
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

export function findActiveShare(
    database: Database,
    key: { token: string } | { "liveShares.id": string; userId: string },
    nowMs: number,
): Promise<LiveShare | undefined> {
    return database
        .selectFrom("liveShares")
        .innerJoin("users", "users.id", "userId")
        .select(["liveShares.id", "userId", "token", "startedAt", "expiresAt", "displayName", "units"])
        .where((builder) => builder.and(key))
        .where("expiresAt", ">", new Date(nowMs))
        .where("deletedAt", "is", null)
        .executeTakeFirst();
}

/** Does nothing when the share has ended meanwhile. */
export async function savePosition(
    database: Database,
    share: LiveShare,
    { ageMs, ...position }: LivePosition,
    nowMs: number,
): Promise<void> {
    const recordedAt = new Date(nowMs - ageMs);
    const slotIndex = Math.max(-1, Math.floor((recordedAt.getTime() - share.startedAt.getTime()) / POSITION_SLOT_MS));
    const values = { ...position, recordedAt, slotIndex };
    const columns = ["slotIndex", "recordedAt", "lat", "lng", "accuracyM"] as const;
    await database
        .insertInto("liveSharePositions")
        .columns(["shareId", ...columns])
        .expression(
            database
                .selectFrom("liveShares")
                .select((builder) => ["id", ...columns.map((column) => builder.val(values[column]).as(column))])
                .where("id", "=", share.id)
                .forKeyShare(),
        )
        .onConflict((conflict) =>
            conflict
                .columns(["shareId", "slotIndex"])
                .doUpdateSet(values)
                .where("liveSharePositions.recordedAt", "<=", recordedAt),
        )
        .execute();
}

/** Returns the oldest first. */
export async function listPositions(database: Database, shareId: string): Promise<SosFix[]> {
    const rows = await database
        .selectFrom("liveSharePositions")
        .select(["recordedAt", "lat", "lng", "accuracyM"])
        .where("shareId", "=", shareId)
        .orderBy("slotIndex")
        .execute();
    return rows.map(({ recordedAt, ...position }) => ({ ...position, t: recordedAt.getTime() }));
}
