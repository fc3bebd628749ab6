import { getActivityMonth, type ActivityHeader, type ActivitySummary, type TrackPoint } from "@lapwing/core";
import { createStore } from "zustand/vanilla";
import type { BaseServices } from "../createBaseServices";
import { openRecordingHeader, type RecordingHeader } from "../recording/recordingHeader";
import { runInBackground } from "../runInBackground";
import { ActivityRepository, type StoredActivity } from "./ActivityRepository";
import { HistoryDownloader } from "./HistoryDownloader";
import { Outbox, type OutboxEntry } from "./Outbox";

/** Offline behaviour: every change is made on the phone first, and reaches the server through the outbox. */
export class ActivitiesService {
    readonly outbox: Outbox;
    /** `revision` increases whenever the activities change on the phone or on the server. */
    readonly store = createStore(() => ({ revision: 0 }));
    private readonly downloader: HistoryDownloader;
    private readonly repositories = new Map<string, ActivityRepository>();

    constructor(private readonly base: BaseServices) {
        const incrementRevision = (): void => this.incrementRevision();
        this.outbox = new Outbox(base, () => this.getRepository(), incrementRevision);
        this.downloader = new HistoryDownloader(base, this.outbox, incrementRevision);
        base.connection.addSyncTask("flushOutbox", () => this.outbox.flushEntries());
        base.connection.addSyncTask("downloadChanges", () => this.downloadChanges());
    }

    getRepository(userId = this.base.session.requireUserId()): ActivityRepository {
        const repository = this.repositories.get(userId) ?? new ActivityRepository(this.base.adapters.storage, userId);
        this.repositories.set(userId, repository);
        return repository;
    }

    /** Downloads the track first if the phone lacks it. Returns null for a deleted activity. */
    async loadActivity(activityId: string): Promise<StoredActivity | null> {
        const repository = this.getRepository();
        await this.downloader.downloadTrack(repository, activityId);
        return repository.readActivity(activityId);
    }

    /** Resolves once History is current. The tracks follow in the background. */
    async downloadChanges(): Promise<void> {
        const repository = this.getRepository();
        await this.downloader.downloadChanges(repository);
        runInBackground("downloadTracks", this.downloader.downloadPendingTracks(repository));
    }

    /** Turns the recording, whose chunks already hold `points`, into an activity. The last step commits it. */
    async saveRecording(header: ActivityHeader, points: TrackPoint[]): Promise<void> {
        const repository = this.getRepository();
        await repository.putActivity(header, points);
        await this.outbox.putEntry({ activityId: header.id, month: getActivityMonth(header), operation: "upload" });
        await openRecordingHeader(this.base.adapters.storage, repository.userId).remove();
        this.publishChange();
    }

    /** Also removes what an interrupted save left. Otherwise it only removes keys, so it works on a full phone. */
    async discardRecording(header: RecordingHeader): Promise<void> {
        await this.getRepository(header.userId).removeActivity({ id: header.id, month: getActivityMonth(header) });
        await openRecordingHeader(this.base.adapters.storage, header.userId).remove();
        this.publishChange();
    }

    async deleteActivity(activity: ActivitySummary): Promise<void> {
        const repository = this.getRepository();
        const { id } = activity;
        if (await repository.isRecording(id)) throw new Error(`activityId=${id} is still recording`);
        const month = getActivityMonth(activity);
        await this.outbox.putEntry({ activityId: id, month, operation: "delete" });
        await repository.removeActivity({ id, month });
        this.publishChange();
    }

    /** Sends an entry that the server refused once more. */
    async retryEntry(entry: OutboxEntry): Promise<void> {
        await this.outbox.putEntry(entry);
        await this.outbox.flushEntries();
    }

    private publishChange(): void {
        this.incrementRevision();
        runInBackground("flushOutbox", this.outbox.flushEntries());
    }

    private incrementRevision(): void {
        this.store.setState(({ revision }) => ({ revision: revision + 1 }));
    }
}
