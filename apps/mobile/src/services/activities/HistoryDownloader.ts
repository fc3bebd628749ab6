import { Mutex } from "async-mutex";
import { getRefusal } from "../api/ApiError";
import type { BaseServices } from "../createBaseServices";
import type { ActivityRepository } from "./ActivityRepository";
import { TRACK_REQUEST_OPTIONS, type Outbox } from "./Outbox";

/** Keeps a new phone's download far below the request rate limit, which the rest of the app shares. */
const MAX_TRACKS_PER_SYNC = 100;

/** Brings what the athlete recorded or deleted on other phones to this one. */
export class HistoryDownloader {
    private readonly changeMutex = new Mutex();
    private readonly trackMutex = new Mutex();

    constructor(
        private readonly base: BaseServices,
        private readonly outbox: Outbox,
        private readonly onHistoryChange: () => void,
    ) {}

    /** Applies the changes after the last one applied, so its cost does not depend on the size of the history. */
    downloadChanges(repository: ActivityRepository): Promise<void> {
        return this.changeMutex.runExclusive(async () => {
            let hasMore = true;
            while (hasMore && this.isSignedIn(repository)) hasMore = await this.downloadPage(repository);
        });
    }

    /** Downloads the newest tracks that the phone lacks, so that they open offline. */
    async downloadPendingTracks(repository: ActivityRepository): Promise<void> {
        if (this.trackMutex.isLocked()) return;
        await this.trackMutex.runExclusive(async () => {
            const activityIds = (await repository.readDownloadState()).pendingTrackIds.slice(-MAX_TRACKS_PER_SYNC);
            for (const activityId of activityIds.reverse()) await this.downloadTrack(repository, activityId);
            if (activityIds.length === 0 || !this.isSignedIn(repository)) return;
            await repository.updateDownloadState(({ pendingTrackIds }) => ({
                pendingTrackIds: pendingTrackIds.filter((activityId) => !activityIds.includes(activityId)),
            }));
        });
    }

    /** Does nothing when the phone has the track or the activity was deleted. */
    async downloadTrack(repository: ActivityRepository, id: string): Promise<void> {
        if (this.outbox.hasDeletion(id) || !(await repository.needsTrack(id)) || !this.isSignedIn(repository)) return;
        try {
            const activity = await this.base.api.call("getActivityTrack", { params: { id } }, TRACK_REQUEST_OPTIONS);
            if (this.isSignedIn(repository)) await repository.putTrack(activity);
        } catch (error) {
            if (getRefusal(error)?.status !== 404) throw error;
        }
    }

    /** Returns whether another page follows. The change number is stored last, so an interrupted page repeats. */
    private async downloadPage(repository: ActivityRepository): Promise<boolean> {
        const query = { afterChangeNumber: (await repository.readDownloadState()).lastChangeNumber };
        const { activities, deletions, lastChangeNumber, hasMore } = await this.base.api.call("listActivityChanges", {
            query,
        });
        if (lastChangeNumber === query.afterChangeNumber || !this.isSignedIn(repository)) return false;

        const summaries = activities.filter(({ id }) => !this.outbox.hasDeletion(id));
        const results = await Promise.all([
            repository.putSummaries(summaries),
            ...deletions.map((deletion) => repository.removeActivity(deletion)),
        ]);
        if (results.includes(true)) this.onHistoryChange();
        await repository.updateDownloadState(({ pendingTrackIds }) => ({
            lastChangeNumber,
            pendingTrackIds: [...pendingTrackIds, ...summaries.map(({ id }) => id)],
        }));
        return hasMore;
    }

    /** A response can outlive its session, and must not refill the storage of a deleted account. */
    private isSignedIn({ userId }: ActivityRepository): boolean {
        return this.base.session.getUserId() === userId;
    }
}
