import { MINUTE_MS, SECOND_MS } from "@lapwing/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import { getRefusal } from "../api/ApiError";
import type { BaseServices } from "../createBaseServices";
import { runInBackground } from "../runInBackground";
import type { PersistedStore } from "../storage/StoreRegistry";

const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const RETRYABLE_STATUSES = [401, 429];

const outboxEntrySchema = z.object({
    activityId: z.string(),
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
        private readonly sendEntry: (entry: OutboxEntry) => Promise<void>,
    ) {
        this.store = base.stores.createUserStore({
            name: "outbox",
            schema: z.object({ entries: z.array(outboxEntrySchema) }),
            initialState: { entries: [] },
        });
        base.connection.addSyncTask("flushOutbox", () => this.flushEntries());
    }

    /** Replaces any earlier entry for the activity. */
    putEntry(activityId: string, operation: OutboxEntry["operation"]): Promise<void> {
        return this.store.update(({ entries }) => ({
            entries: [
                ...entries.filter((entry) => entry.activityId !== activityId),
                { activityId, operation, rejectionReason: null },
            ],
        }));
    }

    /** Sends the pending entries. A transient failure rejects, and schedules a retry with exponential backoff. */
    flushEntries(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            clearTimeout(this.retryTimer);
            try {
                for (let entry = this.getNextEntry(); entry; entry = this.getNextEntry()) await this.settleEntry(entry);
                this.retryDelayMs = MIN_RETRY_DELAY_MS;
            } catch (error) {
                this.retryTimer = setTimeout(
                    () => runInBackground("flushOutbox", this.flushEntries()),
                    this.retryDelayMs,
                );
                this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
                throw error;
            }
        });
    }

    private getNextEntry(): OutboxEntry | undefined {
        if (!this.base.connection.store.getState().isOnline) return undefined;
        return this.store.getState().entries.find((entry) => entry.rejectionReason === null);
    }

    private async settleEntry(sentEntry: OutboxEntry): Promise<void> {
        let replacements: OutboxEntry[] = [];
        try {
            await this.sendEntry(sentEntry);
        } catch (error) {
            const refusal = getRefusal(error);
            if (!refusal || RETRYABLE_STATUSES.includes(refusal.status)) throw error;
            // A refused deletion means that the server does not have the activity.
            if (sentEntry.operation === "upload") replacements = [{ ...sentEntry, rejectionReason: refusal.message }];
        }
        await this.store.update(({ entries }) => ({
            entries: entries.flatMap((entry) => (entry === sentEntry ? replacements : [entry])),
        }));
    }
}
