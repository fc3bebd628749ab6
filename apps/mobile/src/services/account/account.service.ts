import { Mutex } from "async-mutex";
import { z } from "zod";
import type { BaseServices } from "../createBaseServices";
import type { RecorderService } from "../recording/recorder.service";
import { runInBackground } from "../runInBackground";
import type { PersistedStore } from "../storage/StoreRegistry";

/**
 * Offline behaviour: deletion needs the server, and the phone is erased only once the session has ended.
 * The request is stored first, so a lost response or a crash erases the phone at the next 401 or launch.
 */
export class AccountService {
    private readonly deletionRequest: PersistedStore<{ userId: string | null }>;
    private readonly mutex = new Mutex();

    constructor(
        private readonly base: BaseServices,
        private readonly recorder: RecorderService,
    ) {
        this.deletionRequest = base.stores.createDeviceStore({
            name: "deletionRequest",
            schema: z.object({ userId: z.string().nullable() }),
            initialState: { userId: null },
        });
        base.connection.addSyncTask("clearFailedDeletion", () => this.clearFailedDeletion());
    }

    async start(): Promise<void> {
        const eraseInBackground = (): void => runInBackground("eraseDeletedAccount", this.eraseDeletedAccount());
        this.base.session.onUserChange(eraseInBackground);
        eraseInBackground();
    }

    async deleteAccount(): Promise<void> {
        const { api, session } = this.base;
        await this.mutex.runExclusive(async () => {
            await this.deletionRequest.update({ userId: session.requireUserId() });
            await api.call("deleteAccount", {});
            await session.signOut();
        });
        await this.eraseDeletedAccount();
    }

    /** Keeps the athlete's data, also after a deletion that failed. */
    async signOut(): Promise<void> {
        await this.deletionRequest.update({ userId: null });
        await this.base.session.signOut();
    }

    /** A session that the server still accepts proves that the deletion did not happen. */
    private clearFailedDeletion(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            if (this.deletionRequest.getState().userId === null) return;
            await this.base.api.call("getProfile", {});
            await this.deletionRequest.update({ userId: null });
        });
    }

    private eraseDeletedAccount(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const { session, stores, location } = this.base;
            const { userId } = this.deletionRequest.getState();
            if (userId === null || session.getUserId() !== null) return;
            if (this.recorder.store.getState().recording) await this.recorder.discardRecording();
            location.store.setState({ lastFix: null });
            await stores.eraseUserData(userId);
        });
    }
}
