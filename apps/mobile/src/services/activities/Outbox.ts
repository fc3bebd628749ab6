import { encodePoints, MINUTE_MS, SECOND_MS } from "@lapwing/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import { getRefusal } from "../api/ApiError";
import type { BaseServices } from "../createBaseServices";
import { runInBackground } from "../runInBackground";
import type { PersistedStore } from "../storage/StoreRegistry";
import type { ActivityRepository } from "./ActivityRepository";

export const TRACK_REQUEST_OPTIONS = { timeoutMs: 2 * MINUTE_MS };
const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const RETRYABLE_STATUSES = [401, 429];

const outboxEntrySchema = z.object({
    activityId: z.string(),
    month: z.string(),
    operation: z.enum(["upload", "delete"]),
    /** The server's message when it refused the entry. Such an entry is not sent again by itself. */
    rejectionReason: z.string().nullable(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** The uploads and deletions that the server has not confirmed, oldest first. */
export class Outbox {
    readonly store: PersistedStore<{ entries: OutboxEntry[] }>;
    private readonly mutex = new Mutex();
    private retryDelayMs = MIN_RETRY_DELAY_MS;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;

    constructor(
        private readonly base: BaseServices,
        private readonly getRepository: () => ActivityRepository,
        private readonly onEntrySent: () => void,
    ) {
        this.store = base.stores.createUserStore({
            name: "outbox",
            schema: z.object({ entries: z.array(outboxEntrySchema) }),
            initialState: { entries: [] },
        });
    }

    /** Replaces any earlier entry for the activity. */
    putEntry(entry: Omit<OutboxEntry, "rejectionReason">): Promise<void> {
        return this.store.update(({ entries }) => ({
            entries: [
                ...entries.filter(({ activityId }) => activityId !== entry.activityId),
                { ...entry, rejectionReason: null },
            ],
        }));
    }

    hasDeletion(activityId: string): boolean {
        return this.store
            .getState()
            .entries.some((entry) => entry.activityId === activityId && entry.operation === "delete");
    }

    /** Tries every pending entry. After a transient failure it rejects, and retries with exponential backoff. */
    flushEntries(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            clearTimeout(this.retryTimer);
            const errors: unknown[] = [];
            for (const entry of this.store.getState().entries) {
                if (this.isSendable(entry)) await this.settleEntry(entry).catch((error: unknown) => errors.push(error));
            }
            if (errors.length === 0) {
                this.retryDelayMs = MIN_RETRY_DELAY_MS;
                return;
            }
            this.retryTimer = setTimeout(() => runInBackground("flushOutbox", this.flushEntries()), this.retryDelayMs);
            this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
            throw errors[0];
        });
    }

    /** The store no longer holds an entry that was replaced, or whose user signed out. */
    private isSendable(entry: OutboxEntry): boolean {
        const { isOnline } = this.base.connection.store.getState();
        return isOnline && entry.rejectionReason === null && this.store.getState().entries.includes(entry);
    }

    private async settleEntry(sentEntry: OutboxEntry): Promise<void> {
        const repository = this.getRepository();
        // The server keeps the first upload of an id, so it must not get a recording that can still grow.
        if (await repository.isRecording(sentEntry.activityId)) return;
        let replacements: OutboxEntry[] = [];
        try {
            await this.sendEntry(repository, sentEntry);
        } catch (error) {
            const refusal = getRefusal(error);
            if (!refusal || RETRYABLE_STATUSES.includes(refusal.status)) throw error;
            const isDeleted = sentEntry.operation === "delete" || refusal.code === "activity_deleted";
            if (!isDeleted) replacements = [{ ...sentEntry, rejectionReason: refusal.message }];
        }
        await this.store.update(({ entries }) => ({
            entries: entries.flatMap((entry) => (entry === sentEntry ? replacements : [entry])),
        }));
        this.onEntrySent();
    }

    private async sendEntry(repository: ActivityRepository, entry: OutboxEntry): Promise<void> {
        const { activityId: id, month } = entry;
        if (entry.operation === "delete") {
            // A kill may have interrupted the removal from the phone.
            await repository.removeActivity({ id, month });
            await this.base.api.call("deleteActivity", { params: { id } });
            return;
        }
        const track = await repository.readTrack(id);
        if (!track || !this.store.getState().entries.includes(entry)) return;
        const { points, ...header } = track;
        const body = { ...header, encodedPoints: encodePoints(points) };
        await this.base.api.call("createActivity", { body }, TRACK_REQUEST_OPTIONS);
    }
}
