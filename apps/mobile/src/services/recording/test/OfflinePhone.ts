import { quantizePoints, type TrackPoint } from "@lapwing/core";
import { FakeMailer } from "@lapwing/dev/server/fakes/inboxes";
import { addPositionNoise } from "@lapwing/dev/shared/addPositionNoise";
import { DEMO_ROUTES } from "@lapwing/dev/shared/demoTown";
import { DevClock } from "@lapwing/dev/shared/DevClock";
import { generateTrack } from "@lapwing/dev/shared/generateTrack";
import { createMemoryStorage } from "@lapwing/dev/shared/memoryStorage";
import { signInWithoutServer } from "@lapwing/dev/test/signInWithoutServer";
import { TestPhone } from "@lapwing/dev/test/TestPhone";

const START_TIME_MS = Date.UTC(2027, 0, 4, 8);

/** One fix per second, for about two hours. */
export const FIXES = quantizePoints(
    addPositionNoise(
        generateTrack({ path: DEMO_ROUTES.ringRoad.path, speedMps: 3, startTimeMs: START_TIME_MS + 1000 }),
        {
            deviationM: 3,
            correlation: 0.95,
            seed: "recorder",
        },
    ),
);

class FrozenClock extends DevClock {
    private timeMs = START_TIME_MS;

    override now() {
        return this.timeMs;
    }

    override setTime(timeMs: number) {
        this.timeMs = timeMs;
    }
}

/** A signed-in phone without a server, whose process can be killed at any change to the storage. */
export class OfflinePhone {
    readonly values = new Map<string, string>();
    readonly clock = new FrozenClock();
    app!: TestPhone;
    writeCount = 0;
    /** The write with this index, and every later one of the process, never happens. */
    killIndex = Infinity;
    onKill = () => {};

    async launchApp() {
        const storage = createMemoryStorage(this.values);
        const runWrite = (write: () => Promise<void>) =>
            this.writeCount++ < this.killIndex ? write() : new Promise<void>(() => this.onKill());
        const killableStorage = {
            ...storage,
            setItem: (key: string, value: string) => runWrite(() => storage.setItem(key, value)),
            removeItem: (key: string) => runWrite(() => storage.removeItem(key)),
        };
        const isFirstLaunch = this.values.size === 0;
        const backend = { apiUrl: "", clock: this.clock, mailer: new FakeMailer() };
        this.killIndex = Infinity;
        this.app = await new TestPhone(backend, {
            adapters: { storage: killableStorage },
            state: { isOnline: false },
        }).start();
        if (isFirstLaunch) await signInWithoutServer(this.app.base);
        this.writeCount = 0;
        return this;
    }

    /** Runs `action` until the write with `killIndex`, then relaunches. Returns whether the action completed. */
    async runUntilKill(killIndex: number, action: () => Promise<unknown>) {
        this.killIndex = this.writeCount + killIndex;
        const kill = new Promise<boolean>((resolve) => (this.onKill = () => resolve(false)));
        const isComplete = await Promise.race([kill, action().then(() => true)]);
        await this.launchApp();
        return isComplete;
    }

    deliverFixes(fixes: TrackPoint[]) {
        this.clock.setTime(Math.max(this.clock.now(), ...fixes.map((fix) => fix.t)));
        return this.app.base.location.dispatchFixes(fixes);
    }

    async startRun(fixCount: number) {
        await this.app.recorder.startRecording("run");
        await this.deliverFixes(FIXES.slice(0, fixCount));
        return this;
    }

    async finishRecording() {
        const activityId = await this.app.recorder.finishRecording();
        return (await this.app.activities.getRepository().readActivity(activityId))!;
    }

    getRecording() {
        return this.app.recorder.store.getState().recording;
    }

    listHistory() {
        return this.app.activities.getRepository().history.listActivitiesSince(0);
    }

    listKeys(pattern: RegExp) {
        return [...this.values.keys()].filter((key) => pattern.test(key));
    }
}

export async function launchWithRun(fixCount: number) {
    return (await new OfflinePhone().launchApp()).startRun(fixCount);
}
