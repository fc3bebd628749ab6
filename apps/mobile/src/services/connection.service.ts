import { createStore } from "zustand/vanilla";
import type { PlatformAdapters } from "../adapters/PlatformAdapters";
import { runInBackground } from "./runInBackground";
import type { SessionService } from "./session.service";

/** Tracks connectivity, and runs the tasks that reconcile the phone with the server. */
export class ConnectionService {
    readonly store = createStore(() => ({ isOnline: true }));
    private readonly syncTasks = new Map<string, () => Promise<void>>();

    constructor(
        private readonly adapters: Pick<PlatformAdapters, "connectivity" | "lifecycle">,
        private readonly session: SessionService,
    ) {}

    /** `runTask` runs while a user is signed in and online: at launch, sign-in, reconnection and return to the app. */
    addSyncTask(taskName: string, runTask: () => Promise<void>): void {
        this.syncTasks.set(taskName, runTask);
    }

    start(): void {
        this.session.onUserChange(() => this.runSyncTasks());
        this.adapters.lifecycle.subscribe((isForeground) => isForeground && this.runSyncTasks());
        this.adapters.connectivity.subscribe((isOnline) => {
            this.store.setState({ isOnline });
            this.runSyncTasks();
        });
    }

    private runSyncTasks(): void {
        if (!this.store.getState().isOnline || !this.session.getUserId()) return;
        for (const [taskName, runTask] of this.syncTasks) runInBackground(taskName, runTask());
    }
}
