import {
    activityHeaderSchema,
    activitySummarySchema,
    analyzeTrack,
    encodeThumbnailPolylines,
    type ActivityHeader,
    type TrackPoint,
} from "@lapwing/core";
import type { z } from "zod";
import type { KeyValueStorage } from "../../adapters/storage";
import { getUserKey, openStoredValue, type StoredValue } from "../storage/storedValue";
import { HistoryIndex } from "./HistoryIndex";
import { readTrackChunks, removeTrackChunks } from "./trackChunks";

const activityRecordSchema = activitySummarySchema.extend(activityHeaderSchema.shape);
type ActivityRecord = z.infer<typeof activityRecordSchema>;

export type StoredActivity = ActivityRecord & { points: TrackPoint[] };

/** One user's finished activities on this phone. Every write can be repeated after an interruption. */
export class ActivityRepository {
    readonly history: HistoryIndex;

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly userId: string,
    ) {
        this.history = new HistoryIndex(storage, userId);
    }

    /** Stores the record and the summary of an activity whose chunks already hold `points`. */
    async putActivity(header: ActivityHeader, points: TrackPoint[]): Promise<void> {
        const analysis = analyzeTrack({ ...header, points });
        const record = activityRecordSchema.parse({
            ...header,
            stats: analysis.stats,
            thumbnailPolylines: encodeThumbnailPolylines(analysis),
        });
        await this.openRecord(header.id).write(record);
        await this.history.putSummary(activitySummarySchema.parse(record));
    }

    async readActivity(activityId: string): Promise<StoredActivity | null> {
        const record = await this.openRecord(activityId).read();
        if (!record) return null;
        const { points } = await readTrackChunks(this.storage, { userId: this.userId, activityId });
        return { ...record, points };
    }

    async removeActivity(activityId: string): Promise<void> {
        const record = await this.openRecord(activityId).read();
        if (record) await this.history.removeSummary(record);
        await removeTrackChunks(this.storage, { userId: this.userId, activityId });
        await this.openRecord(activityId).remove();
    }

    private openRecord(activityId: string): StoredValue<ActivityRecord> {
        return openStoredValue(this.storage, getUserKey(this.userId, `activity/${activityId}`), activityRecordSchema);
    }
}
