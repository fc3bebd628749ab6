import type { PeriodicTask, ServerContext } from "../context";
import { runTasks, type JobRunner } from "../jobRunner";

/** Runs `tasks` in this process every `intervalMs`, skipping a turn while the previous one is still running. */
export function startTaskLoop(
    context: ServerContext,
    intervalMs: number,
    tasks: Record<string, PeriodicTask>,
): JobRunner {
    let currentRun: Promise<void> | null = null;
    const timer = setInterval(() => {
        currentRun ??= runTasks(context, tasks).finally(() => (currentRun = null));
    }, intervalMs);
    return {
        async stop() {
            clearInterval(timer);
            await currentRun;
        },
    };
}
