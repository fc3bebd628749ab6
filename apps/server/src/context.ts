import type { Server } from "node:http";
import type { Clock } from "@lapwing/core";
import type { Logger } from "pino";
import type { Mailer } from "./adapters/mailer";
import type { MediaDirectory } from "./adapters/mediaDirectory";
import type { PaymentProcessor } from "./adapters/paymentProcessor";
import type { SmsSender } from "./adapters/smsSender";
import type { Database } from "./database/connection";
import type { AccessTokens } from "./features/auth/accessTokens";
import type { RateLimiter, RateLimits } from "./http/rateLimiter";
import type { Realtime } from "./realtime/realtime";

/** What an entry point passes to `createServer`. */
export type ServerDependencies = {
    /** The entry point binds its port. */
    httpServer: Server;
    databaseUrl: string;
    jwtSecret: string;
    /** Without a trailing slash. */
    publicBaseUrl: string;
    clock: Clock;
    logger: Logger;
    mailer: Mailer;
    /** Null when the operator has not configured one. */
    smsSender: SmsSender | null;
    /** Null when the operator has not configured one. */
    paymentProcessor: PaymentProcessor | null;
    mediaDirectory: MediaDirectory;
    rateLimits: RateLimits;
    /** Express's `trust proxy` setting. */
    trustedProxies: string;
    corsOrigins: (string | RegExp)[];
    mediaResourcePolicy: "same-origin" | "cross-origin";
};

export type ServerContext = ServerDependencies & {
    database: Database;
    accessTokens: AccessTokens;
    rateLimiter: RateLimiter;
    realtime: Realtime;
};

/** Runs every minute. It must be idempotent, and safe when several processes run it at once. */
export type PeriodicTask = (context: ServerContext) => Promise<void>;
