import {
    activityHeaderSchema,
    activitySummarySchema,
    analyzeTrack,
    decodePoints,
    encodeThumbnailPolylines,
    type ActivityDeletion,
    type ActivityHeader,
    type ActivitySummary,
    type RecordedActivity,
    type TrackAnalysis,
    type TrackPoint,
} from "@lapwing/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import type { KeyValueStorage } from "../../adapters/storage";
import { openRecordingHeader } from "../recording/recordingHeader";
import { openMirroredValue } from "../storage/mirroredValue";
import { getUserKey, type StoredValue } from "../storage/storedValue";
import { HistoryIndex } from "./HistoryIndex";
import { readTrackChunks, removeTrackChunks, TrackWriter, type TrackAddress } from "./trackChunks";

const downloadStateSchema = z.object({
    lastChangeNumber: z.number(),
    /** The listed activities whose tracks the phone may lack, in upload order. */
    pendingTrackIds: z.array(z.string()),
});
type DownloadState = z.infer<typeof downloadStateSchema>;

type StoredTrack = ActivityHeader & { points: TrackPoint[] };
export type StoredActivity = StoredTrack & ActivitySummary & TrackAnalysis;

function analyzeActivity(track: StoredTrack): StoredActivity {
    const analysis = analyzeTrack(track);
    return { ...track, ...analysis, thumbnailPolylines: encodeThumbnailPolylines(analysis) };
}

/** One user's finished activities on this phone. Every write can be repeated after an interruption. */
export class ActivityRepository {
    readonly history: HistoryIndex;
    private readonly downloadState: StoredValue<DownloadState>;
    private readonly writeMutex = new Mutex();
    /** Keeps a response that was in transit during a deletion from bringing the activity back. */
    private readonly removedIds = new Set<string>();

    constructor(
        private readonly storage: KeyValueStorage,
        readonly userId: string,
    ) {
        this.history = new HistoryIndex(storage, userId);
        this.downloadState = openMirroredValue(storage, getUserKey(userId, "download"), downloadStateSchema);
    }

    async readTrack(activityId: string): Promise<StoredTrack | null> {
        const header = await this.openHeader(activityId).read();
        if (!header) return null;
        const { points } = await readTrackChunks(this.storage, this.getAddress(activityId));
        return { ...header, points };
    }

    async readActivity(activityId: string): Promise<StoredActivity | null> {
        const track = await this.readTrack(activityId);
        return track && analyzeActivity(track);
    }

    async needsTrack(activityId: string): Promise<boolean> {
        return !this.removedIds.has(activityId) && !(await this.openHeader(activityId).read());
    }

    /** An interrupted save leaves its activity a recording, which can still be continued. */
    async isRecording(activityId: string): Promise<boolean> {
        return (await openRecordingHeader(this.storage, this.userId).read())?.id === activityId;
    }

    /** Stores the header and the summary of an activity whose chunks already hold `points`. */
    putActivity(header: ActivityHeader, points: TrackPoint[]): Promise<void> {
        const summary = activitySummarySchema.parse(analyzeActivity({ ...header, points }));
        return this.writeMutex.runExclusive(async () => {
            await this.openHeader(header.id).write(header);
            await this.history.putSummaries([summary]);
        });
    }

    /** Returns whether the history gained an activity. */
    putSummaries(summaries: ActivitySummary[]): Promise<boolean> {
        return this.writeMutex.runExclusive(() =>
            this.history.putSummaries(summaries.filter(({ id }) => !this.removedIds.has(id))),
        );
    }

    /** The header goes last, because it marks the track as complete. */
    putTrack({ encodedPoints, ...header }: RecordedActivity): Promise<void> {
        return this.writeMutex.runExclusive(async () => {
            if (!(await this.needsTrack(header.id))) return;
            const writer = new TrackWriter(this.storage, this.getAddress(header.id));
            writer.appendPoints(decodePoints(encodedPoints));
            await writer.flushChunks();
            await this.openHeader(header.id).write(header);
        });
    }

    /** Returns whether the history had the activity. */
    removeActivity(deletion: ActivityDeletion): Promise<boolean> {
        return this.writeMutex.runExclusive(async () => {
            this.removedIds.add(deletion.id);
            const isRemoved = await this.history.removeSummary(deletion);
            await this.openHeader(deletion.id).remove();
            await removeTrackChunks(this.storage, this.getAddress(deletion.id));
            return isRemoved;
        });
    }

    async readDownloadState(): Promise<DownloadState> {
        return (await this.downloadState.read()) ?? { lastChangeNumber: 0, pendingTrackIds: [] };
    }

    updateDownloadState(getChanges: (state: DownloadState) => Partial<DownloadState>): Promise<void> {
        return this.writeMutex.runExclusive(async () => {
            const state = await this.readDownloadState();
            await this.downloadState.write({ ...state, ...getChanges(state) });
        });
    }

    private getAddress(activityId: string): TrackAddress {
        return { userId: this.userId, activityId };
    }

    private openHeader(activityId: string): StoredValue<ActivityHeader> {
        return openMirroredValue(this.storage, getUserKey(this.userId, `activity/${activityId}`), activityHeaderSchema);
    }
}
