import { createPointEncoder, decodePoints, type TrackPoint } from "@lapwing/core";
import type { KeyValueStorage } from "../../adapters/storage";
import { getUserKey } from "../storage/storedValue";

/** iOS rewrites one manifest file for every value under 1 kB, so many small chunks would cost quadratic I/O. */
const MAX_CHUNK_LENGTH = 16_000;
const FORMAT_PREFIX = "1:";

type TrackAddress = { userId: string; activityId: string };

function getChunkKey({ userId, activityId }: TrackAddress, chunkIndex: number): string {
    return getUserKey(userId, `track/${activityId}/${chunkIndex}`);
}

/** Appends points to an open chunk. Each chunk decodes by itself. */
export class TrackWriter {
    private encodePoint = createPointEncoder();
    private openChunk = FORMAT_PREFIX;
    private readonly unwrittenChunks = new Map<number, string>();

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly address: TrackAddress,
        private chunkIndex = 0,
    ) {}

    appendPoints(points: readonly TrackPoint[]): void {
        for (const point of points) {
            if (this.openChunk.length >= MAX_CHUNK_LENGTH) {
                this.chunkIndex++;
                this.openChunk = FORMAT_PREFIX;
                this.encodePoint = createPointEncoder();
            }
            this.openChunk += this.encodePoint(point);
            this.unwrittenChunks.set(this.chunkIndex, this.openChunk);
        }
    }

    /** Writes the changed chunks in order. After a failure, the next call retries them. Calls must not overlap. */
    async flushChunks(): Promise<void> {
        for (const [chunkIndex, chunk] of this.unwrittenChunks) {
            await this.storage.setItem(getChunkKey(this.address, chunkIndex), chunk);
            this.unwrittenChunks.delete(chunkIndex);
        }
    }
}

/** Reads the points of every intact chunk. */
export async function readTrackChunks(
    storage: KeyValueStorage,
    address: TrackAddress,
): Promise<{ points: TrackPoint[]; chunkCount: number }> {
    const chunks: TrackPoint[][] = [];
    for (;;) {
        const key = getChunkKey(address, chunks.length);
        const chunk = await storage.getItem(key);
        if (chunk === null) return { points: chunks.flat(), chunkCount: chunks.length };
        try {
            if (!chunk.startsWith(FORMAT_PREFIX)) throw new Error("unknown format prefix");
            chunks.push(decodePoints(chunk.slice(FORMAT_PREFIX.length)));
        } catch (error) {
            console.warn(`chunk is corrupt: key=${key}: ${String(error)}`);
            chunks.push([]);
        }
    }
}

/** Removes the last chunk first, so that an interrupted removal can be repeated. */
export async function removeTrackChunks(storage: KeyValueStorage, address: TrackAddress): Promise<void> {
    const { chunkCount } = await readTrackChunks(storage, address);
    for (let chunkIndex = chunkCount - 1; chunkIndex >= 0; chunkIndex--) {
        await storage.removeItem(getChunkKey(address, chunkIndex));
    }
}
