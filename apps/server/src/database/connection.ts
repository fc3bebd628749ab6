import { SECOND_MS } from "@lapwing/core";
import { Kysely } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import { resultCasePlugin, SnakeCaseDialect } from "./identifierCase";
import type { Tables } from "./tables";

/** The pool, or a transaction on it. Identifiers are camelCase in queries and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 20 * SECOND_MS;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(connectionString: string, logger: Logger, maxConnectionCount = 10): pg.Pool {
    const pool = new pg.Pool({
        connectionString,
        types,
        max: maxConnectionCount,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // Without these handlers, a dropped connection (idle or checked out) is an uncaught exception.
    const logDisconnect = (error: Error): void => logger.warn({ error }, "database connection lost");
    pool.on("error", logDisconnect);
    pool.on("connect", (client) => client.on("error", logDisconnect));
    return pool;
}

export function createDatabase(pool: pg.Pool): Database {
    return new Kysely<Tables>({ dialect: new SnakeCaseDialect({ pool }), plugins: [resultCasePlugin] });
}
