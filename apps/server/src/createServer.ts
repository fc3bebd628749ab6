import type { ServerContext, ServerDependencies } from "./context";
import { createDatabase, createPool } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { createAccessTokens } from "./features/auth/accessTokens";
import { createRouteHandlers, periodicTasks } from "./features/registry";
import { createHttpApp } from "./http/createHttpApp";
import { createRateLimiter } from "./http/rateLimiter";
import { runTasks, startJobRunner, type JobRunner } from "./jobRunner";
import { createRealtime } from "./realtime/realtime";
import { startSocketHandlers } from "./realtime/socketHandlers";

export type LapwingServer = {
    context: ServerContext;
    /** Schedules the periodic tasks. */
    startJobs(): Promise<void>;
    /** Runs each periodic task once. */
    runPeriodicTasks(): Promise<void>;
    /** Waits for running requests and jobs, then closes every connection. */
    close(): Promise<void>;
};

/** Migrates the database and attaches the API to `dependencies.httpServer`. */
export async function createServer(dependencies: ServerDependencies): Promise<LapwingServer> {
    const { httpServer, databaseUrl, jwtSecret, clock, logger, rateLimits } = dependencies;
    const pool = createPool(databaseUrl, logger);
    const database = createDatabase(pool);
    await migrateDatabase(database);

    const context: ServerContext = {
        ...dependencies,
        database,
        accessTokens: await createAccessTokens(database, clock, jwtSecret),
        rateLimiter: createRateLimiter(pool, rateLimits),
        realtime: createRealtime({ databaseUrl, logger }),
    };
    const app = createHttpApp(context, createRouteHandlers(context));
    httpServer.on("request", app);
    const socketHandlers = startSocketHandlers(context);

    const runPeriodicTasks = (): Promise<void> => runTasks(context, periodicTasks);
    let jobRunner: JobRunner | undefined;
    return {
        context,
        runPeriodicTasks,
        async startJobs() {
            jobRunner = await startJobRunner(context, runPeriodicTasks);
        },
        async close() {
            const httpClosed = new Promise((resolve) => httpServer.close(resolve));
            await Promise.all([httpClosed, socketHandlers.close(), jobRunner?.stop()]);
            await database.destroy();
        },
    };
}
