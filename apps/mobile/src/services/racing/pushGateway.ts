import type { Duel, QueuedPushMessage } from "@lapwing/core";
import { Mutex } from "async-mutex";
import type { ApiClient } from "../api/apiClient";
import { runInBackground } from "../runInBackground";
import type { RealtimeSocket } from "./RealtimeSocket";

export type PushMessage = { kind: "duelInvite"; duel: Duel } | QueuedPushMessage;

type MessageHandler = (message: PushMessage) => Promise<void>;

export type PushGateway = {
    /** Starts the delivery of messages to this phone, for the user of the access token. */
    register(token: string): Promise<void>;
    /** A queued message is delivered again unless every handler resolves. */
    onMessage(handler: MessageHandler): void;
};

/** Listens on the app's own socket, so it needs no vendor and reaches the app only while that is running. */
export function createSocketPushGateway(socket: RealtimeSocket, api: ApiClient): PushGateway {
    const handlers: MessageHandler[] = [];
    const mutex = new Mutex();
    const dispatchMessage = (message: PushMessage): Promise<unknown> =>
        Promise.all(handlers.map((handleMessage) => handleMessage(message)));

    function fetchQueuedMessages(): void {
        const delivery = mutex.runExclusive(async () => {
            for (const message of await api.call("listPushMessages", {})) {
                // A sign-out closes the socket. The message then stays queued for its own user.
                if (!socket.store.getState().isConnected) return;
                await dispatchMessage(message);
                await api.call("deletePushMessage", { params: { id: message.id } });
            }
        });
        runInBackground("fetchQueuedMessages", delivery);
    }

    socket.addListener("push:queued", fetchQueuedMessages);
    socket.addListener("duel:invite", (duel) =>
        runInBackground("dispatchMessage", dispatchMessage({ kind: "duelInvite", duel })),
    );
    return {
        register: (token) => socket.open(token).then(fetchQueuedMessages),
        onMessage: (handler) => void handlers.push(handler),
    };
}
