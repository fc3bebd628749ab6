import { SECOND_MS } from "@lapwing/core";
import { getRefusal } from "../api/ApiError";
import type { BaseServices } from "../createBaseServices";
import type { PushGateway } from "./pushGateway";
import type { RealtimeSocket } from "./RealtimeSocket";

const TICK_INTERVAL_MS = SECOND_MS;
const MIN_BACKOFF_MS = SECOND_MS;
/** Leaves several attempts within the minute after which a disconnected athlete loses a duel. */
const MAX_BACKOFF_MS = 8 * SECOND_MS;

/**
 * Keeps the socket connected while a user is signed in and online. Socket.IO's own reconnection needs timers, so
 * this one also ticks at each location event, which is all that runs in a pocket on Android.
 */
export class Reconnector {
    private timer: ReturnType<typeof setInterval> | undefined;
    private isConnecting = false;
    private failureCount = 0;
    private nextAttemptUptimeMs = 0;

    constructor(
        private readonly base: BaseServices,
        private readonly socket: RealtimeSocket,
        private readonly pushGateway: PushGateway,
        private readonly onTick: () => void,
    ) {}

    start(): void {
        const { connection, session, location } = this.base;
        connection.addSyncTask("connectSocket", async () => {
            this.timer ??= setInterval(() => this.runTick(), TICK_INTERVAL_MS);
            this.nextAttemptUptimeMs = 0;
            this.runTick();
        });
        connection.store.subscribe(({ isOnline }) => isOnline || this.stop());
        session.onUserChange(() => this.stop());
        location.addFixHandler(async () => this.runTick());
    }

    private stop(): void {
        clearInterval(this.timer);
        this.timer = undefined;
        this.socket.close();
    }

    private runTick(): void {
        this.socket.closeIfUnresponsive();
        const isDue = this.timer !== undefined && performance.now() >= this.nextAttemptUptimeMs;
        if (isDue && !this.isConnecting && !this.socket.store.getState().isConnected) void this.attemptConnection();
        this.onTick();
    }

    private async attemptConnection(): Promise<void> {
        const { session } = this.base;
        const userId = session.getUserId();
        const registerToken = async (token: string): Promise<void> => {
            if (this.timer !== undefined && session.getUserId() === userId) await this.pushGateway.register(token);
        };
        this.isConnecting = true;
        try {
            await registerToken(await session.getAccessToken()).catch(async (error: unknown) => {
                // A wrong phone clock hides a token's expiry.
                if (getRefusal(error)?.status !== 401) throw error;
                await registerToken(await session.refreshAccessToken());
            });
            this.failureCount = 0;
        } catch {
            // The jitter spreads out the phones that lost the same server.
            const backoffMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** this.failureCount++);
            this.nextAttemptUptimeMs = performance.now() + backoffMs * (1 - Math.random() / 2);
        } finally {
            this.isConnecting = false;
        }
    }
}
