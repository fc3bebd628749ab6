import { execSync, spawn, type ChildProcessByStdio } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

const SERVER_DIRECTORY = join(import.meta.dirname, "../../apps/server");
export const SERVER_BUNDLE_PATH = join(SERVER_DIRECTORY, "dist/main.js");

export type ServerProcess = {
    apiUrl: string;
    pid: number | undefined;
    /** Resolves to the exit code, which is null after SIGKILL. */
    stop(signal?: NodeJS.Signals): Promise<number | null>;
};

export function buildProductionServer(): void {
    execSync("npm run build", { cwd: SERVER_DIRECTORY, stdio: "pipe" });
}

/** Starts the built server outside the repository, with only `environment`. @throws its output when it exits early. */
export function startProductionServer(environment: Record<string, string>): Promise<ServerProcess> {
    return waitUntilListening(
        spawn(process.execPath, [SERVER_BUNDLE_PATH], {
            cwd: tmpdir(),
            env: { PORT: "0", ...environment } as unknown as NodeJS.ProcessEnv,
            stdio: ["ignore", "pipe", "inherit"],
        }),
    );
}

async function waitUntilListening(child: ChildProcessByStdio<null, Readable, null>): Promise<ServerProcess> {
    const exit = once(child, "exit") as Promise<[number | null]>;
    let output = "";
    let port: string | undefined;
    for await (const line of createInterface(child.stdout)) {
        output += line;
        port = /"port":(\d+).*"listening"/.exec(line)?.[1];
        if (port) break;
    }
    if (!port) throw new Error(`server exited with exitCode=${(await exit)[0]}: ${output}`);
    // An unread pipe would block the server's log writes.
    child.stdout.resume();
    return {
        apiUrl: `http://127.0.0.1:${port}`,
        pid: child.pid,
        async stop(signal) {
            child.kill(signal);
            return (await exit)[0];
        },
    };
}
