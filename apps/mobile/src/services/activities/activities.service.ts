import { encodePoints, MINUTE_MS, type ActivityHeader, type TrackPoint } from "@lapwing/core";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { BaseServices } from "../createBaseServices";
import { runInBackground } from "../runInBackground";
import { ActivityRepository } from "./ActivityRepository";
import { Outbox, type OutboxEntry } from "./Outbox";

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Offline behaviour: every change is made on the phone first, and reaches the server through the outbox. */
export class ActivitiesService {
    readonly outbox: Outbox;
    /** `revision` increases whenever the activities change on the phone or on the server. */
    readonly store = createStore(() => ({ revision: 0 }));
    private readonly writeMutex = new Mutex();

    constructor(private readonly base: BaseServices) {
        this.outbox = new Outbox(base, (entry) => this.sendEntry(entry));
    }

    /** Returns the signed-in user's activities, for reading. */
    getRepository(): ActivityRepository {
        return new ActivityRepository(this.base.adapters.storage, this.base.session.requireUserId());
    }

    /** Saves an activity whose chunks already hold `points`. Idempotent. */
    saveActivity(header: ActivityHeader, points: TrackPoint[]): Promise<void> {
        return this.applyChange(async (repository) => {
            await repository.putActivity(header, points);
            await this.outbox.putEntry(header.id, "upload");
        });
    }

    deleteActivity(activityId: string): Promise<void> {
        return this.applyChange(async (repository) => {
            await this.outbox.putEntry(activityId, "delete");
            await repository.removeActivity(activityId);
        });
    }

    private async applyChange(writeChange: (repository: ActivityRepository) => Promise<void>): Promise<void> {
        const repository = this.getRepository();
        await this.writeMutex.runExclusive(() => writeChange(repository));
        this.incrementRevision();
        runInBackground("flushOutbox", this.outbox.flushEntries());
    }

    private async sendEntry({ activityId, operation }: OutboxEntry): Promise<void> {
        const { api, session } = this.base;
        if (operation === "delete") {
            await api.call("deleteActivity", { params: { id: activityId } });
        } else {
            const userId = session.getUserId();
            const activity = await this.getRepository().readActivity(activityId);
            if (!activity || session.getUserId() !== userId) return;
            const { points, stats, thumbnailPolylines, ...header } = activity;
            await api.call(
                "createActivity",
                { body: { ...header, encodedPoints: encodePoints(points) } },
                { timeoutMs: UPLOAD_TIMEOUT_MS },
            );
        }
        this.incrementRevision();
    }

    private incrementRevision(): void {
        this.store.setState(({ revision }) => ({ revision: revision + 1 }));
    }
}
