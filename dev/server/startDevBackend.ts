import { mkdtemp, rm } from "node:fs/promises";
import { Server } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createMediaDirectory } from "@lapwing/server/adapters/mediaDirectory";
import type { ServerDependencies } from "@lapwing/server/context";
import { createServer, type LapwingServer } from "@lapwing/server/createServer";
import type { Database } from "@lapwing/server/database/connection";
import { DEFAULT_RATE_LIMITS, type RateLimits } from "@lapwing/server/http/rateLimiter";
import { createLogger } from "@lapwing/server/logger";
import { DevClock } from "../shared/DevClock";
import { createTemporaryDatabase } from "./databases";
import { FakeMailer, FakeSmsSender } from "./fakes/inboxes";
import { startFakeStripe, type FakeStripe } from "./fakes/stripe/startFakeStripe";
import { listenOnPort } from "./listen";

const UNLIMITED = { points: 1e9, durationS: 60, isPerProcess: true };

/** Every dev client has the loopback address, and seeding and benchmarks outpace a person. */
const DEV_RATE_LIMITS: RateLimits = {
    ...DEFAULT_RATE_LIMITS,
    requestsPerAthlete: UNLIMITED,
    publicRequestsPerClient: UNLIMITED,
    signInCodesPerEmail: UNLIMITED,
    signInCodesPerClient: UNLIMITED,
    signInAttemptsPerClient: UNLIMITED,
};

/** The real server on PostgreSQL, with fakes for mail, SMS and the card processor. */
export type DevBackend = LapwingServer & {
    apiUrl: string;
    database: Database;
    clock: DevClock;
    mailer: FakeMailer;
    smsSender: FakeSmsSender;
    stripe: FakeStripe;
};

type Options = Partial<Omit<ServerDependencies, "clock" | "rateLimits">> & {
    port?: number;
    host?: string;
    clock?: DevClock;
    rateLimits?: Partial<RateLimits>;
};

/** Without `databaseUrl` and `mediaDirectory`, it uses temporary ones that `close` removes. */
export async function startDevBackend({
    port,
    host,
    clock = new DevClock(),
    rateLimits,
    ...overrides
}: Options = {}): Promise<DevBackend> {
    const temporaryDatabase = overrides.databaseUrl ? undefined : await createTemporaryDatabase();
    const temporaryMediaPath = await mkdtemp(join(tmpdir(), "lapwing-media-"));
    const httpServer = new Server();
    const apiUrl = await listenOnPort(httpServer, port, host);
    const fakes = { clock, mailer: new FakeMailer(), smsSender: new FakeSmsSender() };
    const stripe = await startFakeStripe(apiUrl);
    const server = await createServer({
        ...fakes,
        httpServer,
        databaseUrl: temporaryDatabase?.url ?? "",
        jwtSecret: "dev-only-secret-of-at-least-32-characters",
        publicBaseUrl: apiUrl,
        logger: createLogger(process.env.LOG_LEVEL ?? "error"),
        paymentProcessor: stripe.processor,
        mediaDirectory: createMediaDirectory(temporaryMediaPath),
        rateLimits: { ...DEV_RATE_LIMITS, ...rateLimits },
        trustedProxies: "loopback",
        corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
        mediaResourcePolicy: "cross-origin",
        ...overrides,
    });
    return {
        ...server,
        ...fakes,
        apiUrl,
        stripe,
        database: server.context.database,
        async close() {
            await stripe.close();
            const closed = server.close();
            httpServer.closeAllConnections();
            await closed;
            await temporaryDatabase?.drop();
            await rm(temporaryMediaPath, { recursive: true });
        },
    };
}
