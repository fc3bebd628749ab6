import { Logger as WorkerLogger, run } from "graphile-worker";
import type { PeriodicTask, ServerContext } from "./context";
import { createPool } from "./database/connection";

export type JobRunner = { stop(): Promise<void> };

/** Runs `tasks` concurrently, so that one that fails or stalls delays no other. */
export async function runTasks(context: ServerContext, tasks: Record<string, PeriodicTask>): Promise<void> {
    await Promise.all(
        Object.entries(tasks).map(([taskName, runTask]) =>
            runTask(context).catch((error: unknown) =>
                context.logger.error({ error, taskName }, "periodic task failed"),
            ),
        ),
    );
}

/** Calls `runPeriodicTasks` once a minute on one of the processes that share the database. */
export async function startJobRunner(
    { databaseUrl, logger }: ServerContext,
    runPeriodicTasks: () => Promise<void>,
): Promise<JobRunner> {
    const pgPool = createPool(databaseUrl, logger, 3);
    const runner = await run({
        pgPool,
        concurrency: 2,
        noHandleSignals: true,
        taskList: { runPeriodicTasks },
        crontab: "* * * * * runPeriodicTasks ?max=1",
        logger: new WorkerLogger(() => (level, message) => logger[level === "error" ? "error" : "debug"](message)),
    });
    return {
        async stop() {
            await runner.stop();
            await pgPool.end();
        },
    };
}
