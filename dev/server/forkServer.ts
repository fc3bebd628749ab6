import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { BUNDLE_OPTIONS } from "../../apps/server/bundleOptions";
import { build } from "esbuild";
import type { DevBackend } from "./startDevBackend";

const BUNDLE_PATH = join(import.meta.dirname, "dist/serverProcess.js");

export type ServerReport = { cpuMs: number; peakMemoryMb: number; sentMailCount: number };
type ForkedServer = { apiUrl: string; readReport(): Promise<ServerReport>; kill(): Promise<void> };

/**
 * Starts a second server in its own process, on the database of `backend`, and sends the webhooks there. It is bundled
 * as the production server is, so that its CPU time and memory include no TypeScript loader.
 */
export async function forkServer({ context, stripe }: DevBackend, port = "0"): Promise<ForkedServer> {
    await build({
        ...BUNDLE_OPTIONS,
        entryPoints: [join(import.meta.dirname, "serverProcess.ts")],
        outfile: BUNDLE_PATH,
    });
    const child = fork(BUNDLE_PATH, [context.databaseUrl, stripe.url, port], {
        execArgv: [],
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
