import { fork } from "node:child_process";
import { once } from "node:events";
import type { DevBackend } from "./startDevBackend";

export type ServerReport = { cpuMs: number; peakMemoryMb: number; sentMailCount: number };
type ForkedServer = { apiUrl: string; readReport(): Promise<ServerReport>; kill(): Promise<void> };

/** Starts a second server in its own process, on the database of `backend`, and sends the webhooks there. */
export async function forkServer({ context, stripe }: DevBackend, port = "0"): Promise<ForkedServer> {
    const child = fork(new URL("serverProcess.ts", import.meta.url), [context.databaseUrl, stripe.url, port], {
        execArgv: ["--import", "tsx"],
        stdio: ["ignore", "ignore", "inherit", "ipc"],
    });
    const exit = once(child, "exit");
    const [apiUrl] = (await once(child, "message")) as [string];
    stripe.webhooks.apiUrl = apiUrl;
    return {
        apiUrl,
        async readReport() {
            child.send("report");
            return (await once(child, "message"))[0] as ServerReport;
        },
        async kill() {
            child.kill("SIGKILL");
            await exit;
        },
    };
}
