import {
    SECOND_MS,
    socketContracts,
    type ServerEvents,
    type SocketInput,
    type SocketOutput,
    type SocketRefusal,
    type SocketRequestName,
    type SocketResponse,
} from "@lapwing/core";
import { io, type Socket } from "socket.io-client";
import { createStore } from "zustand/vanilla";
import { ApiError } from "../api/ApiError";

const RESPONSE_TIMEOUT_MS = 8 * SECOND_MS;

type PendingResponse = { deadlineUptimeMs: number; reject(): void };

/** One Socket.IO connection at a time. It relies on no timer, because Android stops them in the background. */
export class RealtimeSocket {
    readonly store = createStore(() => ({ isConnected: false }));
    private readonly listeners: { name: string; handleEvent(payload: unknown): void }[] = [];
    private readonly pendingResponses = new Set<PendingResponse>();
    private socket: Socket | null = null;

    constructor(private readonly url: string) {}

    addListener<Name extends keyof ServerEvents>(name: Name, handleEvent: (payload: ServerEvents[Name]) => void): void {
        this.listeners.push({ name, handleEvent });
    }

    /** @throws ApiError. */
    async open(accessToken: string): Promise<void> {
        this.close();
        const socket = (this.socket = io(this.url, {
            transports: ["websocket"],
            auth: { token: accessToken },
            forceNew: true,
            reconnection: false,
        }));
        for (const { name, handleEvent } of this.listeners) socket.on(name, handleEvent);
        socket.on("disconnect", () => this.close());
        await this.waitForResponse("connect", (resolve) => {
            socket.on("connect", () => {
                resolve({ status: 200, output: null });
                this.store.setState({ isConnected: true });
            });
            socket.on("connect_error", ({ data }: Error & { data?: SocketRefusal }) => {
                if (data) resolve(data);
                this.close();
            });
        });
    }

    /** Rejects every pending request. */
    close(): void {
        this.socket?.off().disconnect();
        this.socket = null;
        for (const { reject } of this.pendingResponses) reject();
        if (this.store.getState().isConnected) this.store.setState({ isConnected: false });
    }

    /** A connection that loses its signal stays open, so only a missing response reveals it. */
    closeIfUnresponsive(): void {
        if ([...this.pendingResponses].some(({ deadlineUptimeMs }) => performance.now() > deadlineUptimeMs))
            this.close();
    }

    /** @throws ApiError. */
    async sendRequest<Name extends SocketRequestName>(
        name: Name,
        input: SocketInput<Name>,
    ): Promise<SocketOutput<Name>> {
        const { socket } = this;
        if (!socket?.connected) throw new ApiError(name, null, null);
        const output = await this.waitForResponse(name, (resolve) => socket.emit<string>(name, input, resolve));
        return socketContracts[name].output.parse(output) as SocketOutput<Name>;
    }

    private async waitForResponse(
        name: string,
        sendPacket: (resolve: (response: SocketResponse) => void) => void,
    ): Promise<unknown> {
        let pendingResponse: PendingResponse;
        const response = await new Promise<SocketResponse>((resolve, reject) => {
            pendingResponse = {
                deadlineUptimeMs: performance.now() + RESPONSE_TIMEOUT_MS,
                reject: () => reject(new ApiError(name, null, null)),
            };
            this.pendingResponses.add(pendingResponse);
            sendPacket(resolve);
        }).finally(() => this.pendingResponses.delete(pendingResponse));
        if ("error" in response) throw new ApiError(name, response.status, response.error);
        return response.output;
    }
}
