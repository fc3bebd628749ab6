import type { LatLng } from "@lapwing/core";
import type { PlatformAdapters } from "@lapwing/mobile/src/adapters/PlatformAdapters";
import { ActivitiesService } from "@lapwing/mobile/src/services/activities/activities.service";
import { createBaseServices, type BaseServices } from "@lapwing/mobile/src/services/createBaseServices";
import { RecorderService } from "@lapwing/mobile/src/services/recording/recorder.service";
import { onTestFinished } from "vitest";
import type { DevBackend } from "../server/startDevBackend";
import { FakePhone, type PhoneState } from "../shared/FakePhone";
import { generateTrack } from "../shared/generateTrack";
import { createMemoryStorage } from "../shared/memoryStorage";
import { getTestEmail } from "../shared/testLogins";

type Backend = Pick<DevBackend, "apiUrl" | "clock" | "mailer">;
type Options = { adapters?: Partial<PlatformAdapters>; state?: Partial<PhoneState> };

/** One process of the app without React. Construct the service under test on `base`, then call `start`. */
export class TestPhone {
    readonly device: FakePhone;
    readonly base: BaseServices;
    readonly activities: ActivitiesService;
    readonly recorder: RecorderService;
    private readonly storages: Pick<PlatformAdapters, "storage" | "secureStorage">;

    constructor(
        private readonly backend: Backend,
        private readonly options: Options = {},
    ) {
        const {
            storage = createMemoryStorage(),
            secureStorage = createMemoryStorage(),
            ...otherAdapters
        } = options.adapters ?? {};
        this.storages = { storage, secureStorage };
        this.device = new FakePhone(backend.clock, { locationLevel: "always", ...options.state });
        const adapters = { ...this.device.createAdapters({ ...this.storages, MapView: () => null }), ...otherAdapters };
        this.base = createBaseServices(adapters as PlatformAdapters, backend.apiUrl);
        this.activities = new ActivitiesService(this.base);
        this.recorder = new RecorderService(this.base, this.activities);
        this.device.handleFixes = (fixes) => this.base.location.dispatchFixes(fixes);
        onTestFinished(() => this.device.store.setState({ isOnline: false }));
    }

    async start(...services: { start(): Promise<void> }[]) {
        const { stores, session, connection } = this.base;
        await stores.loadDeviceStores();
        await stores.loadUserStores(session.getUserId());
        for (const service of [this.recorder, ...services]) await service.start();
        connection.start();
        return this;
    }

    async signIn(displayName = "Ana") {
        const email = getTestEmail(displayName);
        await this.base.api.call("requestSignInCode", { body: { email } });
        await this.base.session.signIn(email, this.backend.mailer.getSignInCode(email));
        return this;
    }

    /** Returns a new, unstarted process on the same storage. This one goes offline. */
    relaunch(state?: Partial<PhoneState>) {
        const nextState = { ...this.device.store.getState(), ...state };
        this.device.store.setState({ isOnline: false });
        return new TestPhone(this.backend, {
            adapters: { ...this.options.adapters, ...this.storages },
            state: nextState,
        });
    }

    /** Delivers one fix per second along `path`, advancing the clock with each. */
    async playPath(path: readonly LatLng[], speedMps = 3) {
        const { clock } = this.backend;
        for (const fix of generateTrack({ path, speedMps, startTimeMs: clock.now() + 1000 })) {
            clock.setTime(fix.t);
            await this.device.emitFixes([fix]);
        }
    }
}
