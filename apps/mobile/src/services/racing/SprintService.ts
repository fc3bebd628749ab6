import {
    addSprintResult,
    isInSprintCategory,
    RACE_COUNTDOWN_MS,
    SPRINT_DISTANCES_M,
    sprintResultSchema,
    type ActivityType,
    type SprintResult,
} from "@lapwing/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import type { ActivityRepository } from "../activities/ActivityRepository";
import type { BaseServices } from "../createBaseServices";
import type { RecorderService } from "../recording/recorder.service";
import { runInBackground } from "../runInBackground";
import type { PersistedStore } from "../storage/StoreRegistry";
import type { RaceTracker } from "./RaceTracker";

/** Offline behaviour: a sprint is timed on the phone, and its results stay there. */
export class SprintService {
    private readonly store: PersistedStore<{ results: SprintResult[] }>;
    private readonly mutex = new Mutex();

    constructor(
        private readonly base: BaseServices,
        private readonly recorder: RecorderService,
        private readonly tracker: RaceTracker,
    ) {
        this.store = base.stores.createUserStore({
            name: "sprintResults",
            schema: z.object({ results: z.array(sprintResultSchema) }),
            initialState: { results: [] },
        });
        const saveSprint = (): void =>
            runInBackground(
                "saveFinishedSprint",
                this.mutex.runExclusive(() => this.saveFinishedSprint()),
            );
        tracker.store.subscribe(saveSprint);
        // Retries after a storage failure or a relaunch.
        base.location.addFixHandler(async () => saveSprint());
    }

    startSprint(type: ActivityType, distanceM: number): Promise<void> {
        const startTimeMs = this.base.adapters.clock.now() + RACE_COUNTDOWN_MS;
        return this.tracker.startRace({ kind: "sprint", sourceId: null, type, distanceM, startTimeMs });
    }

    /** Returns, for each distance that has one, the fastest result whose activity is still in `repository`. */
    async listPersonalBests(type: ActivityType, repository: ActivityRepository): Promise<SprintResult[]> {
        const personalBests: SprintResult[] = [];
        for (const distanceM of SPRINT_DISTANCES_M) {
            for (const result of this.store.getState().results) {
                if (
                    isInSprintCategory(result, { type, distanceM }) &&
                    (await repository.readTrack(result.activityId))
                ) {
                    personalBests.push(result);
                    break;
                }
            }
        }
        return personalBests;
    }

    private async saveFinishedSprint(): Promise<void> {
        const { race } = this.tracker.store.getState();
        if (race?.kind !== "sprint" || race.durationMs === null || !this.tracker.progressStore.getState().progress)
            return;
        await this.store.update(({ results }) => ({
            results: addSprintResult(results, sprintResultSchema.parse(race)),
        }));
        await this.recorder.finishRecording();
    }
}
