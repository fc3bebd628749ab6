import type { Server as HttpServer } from "node:http";
import type { Duplex } from "node:stream";
import { SECOND_MS, type ServerEvents } from "@lapwing/core";
import type { Logger } from "pino";
import { Server, type DefaultEventsMap } from "socket.io";
import { attachClusterAdapter } from "./clusterAdapter";

const MAX_PACKET_BYTES = 4000;
const PING_TIMEOUT_MS = 10 * SECOND_MS;
/** Asks the other processes whether a user is connected to them. */
const PRESENCE_EVENT = "presence";
/** Hands the other processes a list of deliveries. */
const RELAY_EVENT = "relay";
/** This many progress events fit into one NOTIFY payload. */
const MAX_RELAYED_DELIVERY_COUNT = 40;

type Delivery = { userId: string; name: string; payload: unknown };
type SocketData = { userId: string; sessionId: string; lastPacketUptimeMs: number };

export type Realtime = {
    /** A middleware must authenticate each socket and set its `data`. */
    io: Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
    attachToServer(httpServer: HttpServer): void;
    /** Sends to the user's sockets on every process. An event can be lost, so it must not be the only record. */
    emitToUser<Name extends keyof ServerEvents>(userId: string, name: Name, payload: ServerEvents[Name]): void;
    /** Closes the sockets of a user on every process. */
    disconnectUser(userId: string): void;
    isUserOnline(userId: string): Promise<boolean>;
    /** Returns the time since this process received a packet from the user, or Infinity without a socket. */
    getLocalIdleTimeMs(userId: string): number;
    close(): Promise<void>;
};

export function createRealtime({ databaseUrl, logger }: { databaseUrl: string; logger: Logger }): Realtime {
    // Without HTTP long-polling, a load balancer needs no sticky sessions.
    const io: Realtime["io"] = new Server({
        transports: ["websocket"],
        serveClient: false,
        maxHttpBufferSize: MAX_PACKET_BYTES,
        pingTimeout: PING_TIMEOUT_MS,
    });
    const closeClusterAdapter = attachClusterAdapter(io, databaseUrl, logger);
    const connections = new Set<Duplex>();
    const unrelayedDeliveries: Delivery[] = [];

    function deliverLocally({ userId, name, payload }: Delivery): void {
        io.local.to(userId).emit(name, payload);
    }

    function relayDeliveries(): void {
        while (unrelayedDeliveries.length > 0)
            io.serverSideEmit(RELAY_EVENT, unrelayedDeliveries.splice(0, MAX_RELAYED_DELIVERY_COUNT));
    }

    function getLocalIdleTimeMs(userId: string): number {
        const socketIds = [...(io.sockets.adapter.rooms.get(userId) ?? [])];
        const packetTimesMs = socketIds.flatMap((id) => io.sockets.sockets.get(id)?.data.lastPacketUptimeMs ?? []);
        return Math.round(performance.now() - Math.max(...packetTimesMs));
    }
    const isConnectedLocally = (userId: string): boolean => io.sockets.adapter.rooms.has(userId);

    io.on("connection", (socket) => {
        void socket.join(socket.data.userId);
        socket.conn.on("packet", () => (socket.data.lastPacketUptimeMs = performance.now()));
    });
    io.on(RELAY_EVENT, (deliveries: Delivery[]) => deliveries.forEach(deliverLocally));
    io.on(PRESENCE_EVENT, (userId: string, respond: (isOnline: boolean) => void) =>
        respond(isConnectedLocally(userId)),
    );

    return {
        io,
        getLocalIdleTimeMs,
        attachToServer(httpServer) {
            io.attach(httpServer);
            httpServer.on("upgrade", (_request, connection) => {
                connections.add(connection);
                connection.on("close", () => connections.delete(connection));
            });
        },
        emitToUser(userId, name, payload) {
            // A plain broadcast costs one query per event, and delays even local sockets until that has returned.
            const delivery = { userId, name, payload };
            deliverLocally(delivery);
            if (unrelayedDeliveries.push(delivery) === 1) setImmediate(relayDeliveries);
        },
        disconnectUser: (userId) => io.in(userId).disconnectSockets(true),
        isUserOnline: async (userId) =>
            isConnectedLocally(userId) ||
            (await io.serverSideEmitWithAck(PRESENCE_EVENT, userId).catch((): boolean[] => [])).includes(true),
        async close() {
            const closed = io.close();
            // A WebSocket's closing handshake would wait 30 s for a phone that has lost its connection.
            for (const connection of connections) connection.destroy();
            await closed;
            await closeClusterAdapter();
        },
    };
}
