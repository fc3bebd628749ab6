import { activityTypeSchema, getGhostRaceSeconds, RaceMeter, SECOND_MS, type RaceProgress } from "@lapwing/core";
import { Mutex } from "async-mutex";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { BaseServices } from "../createBaseServices";
import type { RecorderService } from "../recording/recorder.service";
import { runInBackground } from "../runInBackground";
import type { PersistedStore } from "../storage/StoreRegistry";

const raceSchema = z.object({
    kind: z.enum(["duel", "sprint", "ghost"]),
    /** The id of the duel, or of the ghost's activity. Null for a sprint. */
    sourceId: z.string().nullable(),
    type: activityTypeSchema,
    distanceM: z.number(),
    /** The end of the countdown, on the phone's clock. */
    startTimeMs: z.number(),
    /** The recording that measures the race. */
    activityId: z.string(),
    /** Null until the athlete has covered the distance. */
    durationMs: z.number().nullable(),
});
export type Race = z.infer<typeof raceSchema>;

/** Outlasts the recording, which an athlete without a connection may save before the server knows of the finish. */
export function getFinishProgress({ distanceM, startTimeMs, durationMs }: Race): RaceProgress | null {
    return durationMs === null ? null : { distanceM, timeMs: startTimeMs + durationMs };
}

/** Measures the latest race on the recorder's track. Offline behaviour: it needs no connection. */
export class RaceTracker {
    readonly store: PersistedStore<{ race: Race | null }>;
    /** `progress` is null unless the race's recording is running. */
    readonly progressStore = createStore<{ progress: RaceProgress | null }>(() => ({ progress: null }));
    private readonly mutex = new Mutex();
    private meter: RaceMeter | null = null;

    constructor(
        base: BaseServices,
        private readonly recorder: RecorderService,
    ) {
        this.store = base.stores.createUserStore({
            name: "race",
            schema: z.object({ race: raceSchema.nullable() }),
            initialState: { race: null },
        });
        recorder.store.subscribe(() => this.measureProgress());
        this.store.subscribe(({ race }, previous) => {
            if (race?.startTimeMs !== previous.race?.startTimeMs) this.meter = null;
            this.measureProgress();
        });
    }

    /** Starts a recording, unless one is running, as when an inviter warms up while waiting. */
    async startRace(setup: Omit<Race, "activityId" | "durationMs">, guidePolyline?: string): Promise<void> {
        const activityId =
            this.recorder.store.getState().recording?.header.id ??
            (await this.recorder.startRecording(setup.type, guidePolyline));
        await this.store.update({ race: { ...setup, activityId, durationMs: null } });
    }

    private measureProgress(): void {
        const { race } = this.store.getState();
        const track = this.recorder.getTrack();
        if (!race || !track || this.recorder.store.getState().recording?.header.id !== race.activityId)
            return this.publishProgress(null);

        const progress = (this.meter ??= new RaceMeter(race)).measureTrack(track);
        this.publishProgress(progress);
        if (progress.distanceM < race.distanceM || race.durationMs !== null || this.mutex.isLocked()) return;
        const durationMs =
            race.kind === "ghost"
                ? getGhostRaceSeconds(race.startTimeMs, track.pauses, progress.timeMs) * SECOND_MS
                : progress.timeMs - race.startTimeMs;
        runInBackground(
            "storeFinishTime",
            this.mutex.runExclusive(() => this.store.update({ race: { ...race, durationMs } })),
        );
    }

    private publishProgress(progress: RaceProgress | null): void {
        if (progress !== this.progressStore.getState().progress) this.progressStore.setState({ progress });
    }
}
