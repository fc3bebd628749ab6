import { createPointEncoder, decodePoints, type TrackPoint } from "@lapwing/core";
import crc32 from "crc-32";
import type { KeyValueStorage } from "../../adapters/storage";
import { getUserKey } from "../storage/storedValue";

/** iOS rewrites one manifest file for every value under 1 kB, so many small chunks would cost quadratic I/O. */
const MAX_CHUNK_LENGTH = 16_000;
const FORMAT_VERSION = "1";
/** A track ends at this many missing chunks in a row, so that one lost chunk does not hide those after it. */
const END_CHUNK_COUNT = 2;

export type TrackAddress = { userId: string; activityId: string };

function getChunkKey({ userId, activityId }: TrackAddress, chunkIndex: number): string {
    return getUserKey(userId, `track/${activityId}/${chunkIndex}`);
}

/** Builds `version:checksum:points`. A damaged delta encoding usually still decodes, so it needs the checksum. */
class ChunkBuilder {
    readonly points: TrackPoint[] = [];
    private readonly encodePoint = createPointEncoder();
    private text = "";
    private checksum = 0;

    addPoint(point: TrackPoint): void {
        const pointText = this.encodePoint(point);
        this.points.push(point);
        this.text += pointText;
        this.checksum = crc32.bstr(pointText, this.checksum);
    }

    isFull(): boolean {
        return this.text.length >= MAX_CHUNK_LENGTH;
    }

    formatChunk(): string {
        return `${FORMAT_VERSION}:${this.checksum}:${this.text}`;
    }
}

function parseChunk(key: string, chunk: string | null): TrackPoint[] {
    const [version, checksum, text = ""] = chunk?.split(":") ?? [];
    if (version === FORMAT_VERSION && checksum === String(crc32.str(text))) return decodePoints(text);
    console.warn(`chunk is corrupt or missing: key=${key}`);
    return [];
}

/** Appends points to an open chunk. Each chunk decodes by itself. */
export class TrackWriter {
    private openChunk = new ChunkBuilder();
    private readonly unwrittenChunks = new Map<number, ChunkBuilder>();

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly address: TrackAddress,
        private chunkIndex = 0,
    ) {}

    appendPoints(points: readonly TrackPoint[]): void {
        for (const point of points) {
            if (this.openChunk.isFull()) {
                this.chunkIndex++;
                this.openChunk = new ChunkBuilder();
            }
            this.openChunk.addPoint(point);
            this.unwrittenChunks.set(this.chunkIndex, this.openChunk);
        }
    }

    /** Changes the step reading of an appended point, unless its chunk is closed. */
    amendSteps(point: TrackPoint, steps: number | null): void {
        const { points } = this.openChunk;
        if (point.steps === steps || !points.includes(point)) return;
        point.steps = steps;
        this.openChunk = new ChunkBuilder();
        this.appendPoints(points);
    }

    /** Writes the changed chunks in order. After a failure, the next call retries them. Calls must not overlap. */
    async flushChunks(): Promise<void> {
        for (const [chunkIndex, chunk] of this.unwrittenChunks) {
            await this.storage.setItem(getChunkKey(this.address, chunkIndex), chunk.formatChunk());
            this.unwrittenChunks.delete(chunkIndex);
        }
    }
}

async function readChunks(storage: KeyValueStorage, address: TrackAddress): Promise<(string | null)[]> {
    const chunks: (string | null)[] = [];
    for (let missingCount = 0; missingCount < END_CHUNK_COUNT;) {
        const chunk = await storage.getItem(getChunkKey(address, chunks.length));
        chunks.push(chunk);
        missingCount = chunk === null ? missingCount + 1 : 0;
    }
    return chunks.slice(0, -END_CHUNK_COUNT);
}

/** Reads the points of every intact chunk, in time order. */
export async function readTrackChunks(
    storage: KeyValueStorage,
    address: TrackAddress,
): Promise<{ points: TrackPoint[]; chunkCount: number }> {
    const chunks = await readChunks(storage, address);
    const points = chunks.flatMap((chunk, chunkIndex) => parseChunk(getChunkKey(address, chunkIndex), chunk));
    return { points: points.sort((left, right) => left.t - right.t), chunkCount: chunks.length };
}

/** Removes the last chunk first, so that an interrupted removal can be repeated. */
export async function removeTrackChunks(storage: KeyValueStorage, address: TrackAddress): Promise<void> {
    for (let chunkIndex = (await readChunks(storage, address)).length - 1; chunkIndex >= 0; chunkIndex--) {
        await storage.removeItem(getChunkKey(address, chunkIndex));
    }
}
