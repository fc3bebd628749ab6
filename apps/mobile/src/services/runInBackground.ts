/** Lets `task` finish without a caller. Use it only for work that is retried or whose failure needs no action. */
export function runInBackground(taskName: string, task: Promise<unknown>): void {
    task.catch((error: unknown) => console.warn(`${taskName} failed: ${String(error)}`));
}
