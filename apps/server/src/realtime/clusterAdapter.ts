import { createAdapter } from "@socket.io/postgres-adapter";
import type pg from "pg";
import type { Logger } from "pino";
import type { Server } from "socket.io";
import { createPool } from "../database/connection";

/** One connection listens, and the others publish. */
const CONNECTION_COUNT = 4;
const CLOSE_RETRY_INTERVAL_MS = 20;

/** Relays the events of `io` among processes through PostgreSQL. Call the returned function after `io.close()`. */
export function attachClusterAdapter(io: Server, databaseUrl: string, logger: Logger): () => Promise<void> {
    const pool = createPool(databaseUrl, logger, CONNECTION_COUNT);

    // The adapter replaces a dropped listener without releasing it, which would leak a pool slot each time.
    const acquiredClients = new Set<pg.PoolClient>();
    pool.on("acquire", (client) => acquiredClients.add(client));
    pool.on("release", (_error, client) => acquiredClients.delete(client));
    pool.on("connect", (client) => client.on("end", () => acquiredClients.has(client) && client.release(true)));

    io.adapter(
        createAdapter(pool, { errorHandler: (error) => pool.ending || logger.warn({ error }, "event relay failed") }),
    );

    return async () => {
        // The adapter releases its listener only if that has finished connecting when `close` is called.
        const closeAdapter = (): void => void io.sockets.adapter.close();
        const timer = setInterval(closeAdapter, CLOSE_RETRY_INTERVAL_MS);
        await pool.end().finally(() => clearInterval(timer));
        setImmediate(closeAdapter);
    };
}
