import {
    SECOND_MS,
    socketContracts,
    type SocketRefusal,
    type SocketRequestName,
    type SocketResponse,
} from "@lapwing/core";
import { sql, type SqlBool } from "kysely";
import type { ServerContext } from "../context";
import { createDuelEventHandlers } from "../features/duels/duels.events";
import { DuelSweeper } from "../features/duels/DuelSweeper";
import { announcePushMessages } from "../features/push/push.service";
import { convertToHttpError } from "../http/errorHandler";
import { createValidationError } from "../http/HttpError";
import { startTaskLoop } from "./taskLoop";

const SWEEP_INTERVAL_MS = SECOND_MS;
const SESSION_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Serves the socket events, and starts the tasks that depend on which sockets this process holds. */
export function startSocketHandlers(context: ServerContext): { close(): Promise<void> } {
    const { realtime, rateLimiter, logger, httpServer } = context;
    const handlers = createDuelEventHandlers(context);

    function convertToRefusal(error: unknown): SocketRefusal {
        const { status, code, userMessage, fields } = convertToHttpError(error).options;
        if (status >= 500) logger.error({ error }, "socket event failed");
        return { status, error: { code, message: userMessage, fields } };
    }

    async function handleRequest(name: SocketRequestName, userId: string, payload: unknown): Promise<SocketResponse> {
        await rateLimiter.enforceLimit("requestsPerAthlete", userId);
        const contract = socketContracts[name];
        const input = contract.input.safeParse(payload);
        if (!input.success) throw createValidationError(input.error);
        // `handlers` is typed per event; this function needs only their common shape.
        const handle = handlers[name] as (userId: string, input: unknown) => Promise<unknown>;
        return { status: 200, output: contract.output.parse(await handle(userId, input.data)) };
    }

    realtime.io.use((socket, next) => {
        const { token } = socket.handshake.auth;
        context.accessTokens.verifyToken(typeof token === "string" ? token : "").then(
            ({ id, userId }) => {
                socket.data = { userId, sessionId: id, lastPacketUptimeMs: performance.now() };
                next();
            },
            (error: unknown) => next(Object.assign(new Error("handshake refused"), { data: convertToRefusal(error) })),
        );
    });
    realtime.io.on("connection", (socket) => {
        for (const name of Object.keys(socketContracts) as SocketRequestName[]) {
            socket.on(name, (payload: unknown, acknowledge: unknown) => {
                void handleRequest(name, socket.data.userId, payload)
                    .catch(convertToRefusal)
                    .then((response) => typeof acknowledge === "function" && acknowledge(response));
            });
        }
    });
    realtime.attachToServer(httpServer);

    const duelSweeper = new DuelSweeper(context);
    const taskLoops = [
        startTaskLoop(context, SWEEP_INTERVAL_MS, { sweepDuels: () => duelSweeper.sweepDuels(), announcePushMessages }),
        startTaskLoop(context, SESSION_CHECK_INTERVAL_MS, { closeRevokedSockets }),
    ];
    return {
        async close() {
            await Promise.all([...taskLoops.map((taskLoop) => taskLoop.stop()), realtime.close()]);
        },
    };
}

/** A socket outlives the access token that opened it, but not that token's session. */
async function closeRevokedSockets({ realtime, database }: ServerContext): Promise<void> {
    const sockets = [...realtime.io.sockets.sockets.values()];
    if (sockets.length === 0) return;
    const sessions = await database
        .selectFrom("sessions")
        .select("id")
        .where(sql<SqlBool>`id = ANY(${sockets.map(({ data }) => data.sessionId)}::uuid[])`)
        .execute();
    const sessionIds = new Set(sessions.map(({ id }) => id));
    for (const socket of sockets) {
        if (!sessionIds.has(socket.data.sessionId)) socket.disconnect(true);
    }
}
