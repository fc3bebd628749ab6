import { encodePolyline, RACE_COUNTDOWN_MS, simplifyPath, type ActivitySummary, type LatLng } from "@lapwing/core";
import type { BaseServices } from "../createBaseServices";
import type { RecorderService } from "../recording/recorder.service";
import { DuelService } from "./DuelService";
import { createSocketPushGateway } from "./pushGateway";
import { PushInbox } from "./PushInbox";
import { startRaceSignals } from "./raceSignals";
import { RaceTracker } from "./RaceTracker";
import { RealtimeSocket } from "./RealtimeSocket";
import { Reconnector } from "./Reconnector";
import { SprintService } from "./SprintService";

const MAX_GUIDE_POINT_COUNT = 500;

/** Duels, drag sprints and ghost races, all on the one recorder, and the push messages that share the duels' socket. */
export class RacingService {
    readonly socket: RealtimeSocket;
    readonly tracker: RaceTracker;
    readonly duels: DuelService;
    readonly sprints: SprintService;
    readonly inbox: PushInbox;
    private readonly reconnector: Reconnector;

    constructor(
        private readonly base: BaseServices,
        recorder: RecorderService,
    ) {
        this.socket = new RealtimeSocket(base.api.baseUrl);
        const pushGateway = createSocketPushGateway(this.socket, base.api);
        this.tracker = new RaceTracker(base, recorder);
        this.duels = new DuelService(base, this.socket, pushGateway, this.tracker);
        this.sprints = new SprintService(base, recorder, this.tracker);
        this.inbox = new PushInbox(base, pushGateway);
        this.reconnector = new Reconnector(base, this.socket, pushGateway, () => this.duels.runTick());
    }

    async start(): Promise<void> {
        startRaceSignals(this.base, this.tracker);
        this.reconnector.start();
    }

    /** Races over the distance of `activity`, with its `path` drawn as a guide. */
    startGhostRace({ id, type, stats }: ActivitySummary, path: readonly LatLng[]): Promise<void> {
        const startTimeMs = this.base.adapters.clock.now() + RACE_COUNTDOWN_MS;
        return this.tracker.startRace(
            { kind: "ghost", sourceId: id, type, distanceM: stats.distanceM, startTimeMs },
            encodePolyline(simplifyPath(path, MAX_GUIDE_POINT_COUNT)),
        );
    }
}
