import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";
import { createMediaDirectory } from "@lapwing/server/adapters/mediaDirectory";
import { DEV_DATABASE_URL, runOnDevDatabase } from "./databases";
import { seedDemoData } from "./demo/seedDemoData";
import { restoreFakePayments } from "./restoreFakePayments";
import { startControlServer } from "./startControlServer";
import { startDevBackend } from "./startDevBackend";

const DEV_DIRECTORY = join(import.meta.dirname, "..");
const API_PORT = Number(process.env.DEV_API_PORT ?? 4000);
const APP_PORT = process.env.DEV_APP_PORT ?? "8081";

await runOnDevDatabase((client) => client.query("SELECT 1")).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});

const backend = await startDevBackend({
    port: API_PORT,
    host: process.env.DEV_HOST,
    databaseUrl: DEV_DATABASE_URL,
    mediaDirectory: createMediaDirectory(join(DEV_DIRECTORY, "media")),
});
await restoreFakePayments(backend);
await seedDemoData(backend);

// Fast playback moved the clock ahead in an earlier run. Going back would make new activities overlap old ones.
const { endedAt } = await backend.database
    .selectFrom("activities")
    .select(({ fn }) => fn.max("endedAt").as("endedAt"))
    .executeTakeFirstOrThrow();
backend.clock.setTime(Math.max(Date.now(), Number(endedAt)));

await backend.startJobs();
const controlServer = await startControlServer(backend, { port: API_PORT + 1 });

const { resolve } = createRequire(import.meta.url);
// Expo's hot reload calls Promise.withResolvers, which Node 20 lacks.
const expoCommand = ["--require", resolve("core-js/stable/promise/with-resolvers"), resolve("expo/bin/cli")];
const bundler = spawn(process.execPath, [...expoCommand, "start", "--web", "--localhost", "--port", APP_PORT], {
    cwd: DEV_DIRECTORY,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        BROWSER: "none",
        ...process.env,
        EXPO_PUBLIC_CONTROL_URL: controlServer.url,
    },
});
console.log(
    `\nLapwing: http://localhost:${APP_PORT}\nAPI:     ${backend.apiUrl}\nSign-in codes arrive in the Mail inbox beside the app.\n`,
);

for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => bundler.kill(signal));
const [exitCode] = await once(bundler, "exit");
await controlServer.close();
await backend.close();
process.exit(exitCode ?? 0);
