import { createHash } from "node:crypto";
import type pg from "pg";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { HttpError } from "./HttpError";

const MINUTE_S = 60;
const HOUR_S = 60 * MINUTE_S;
const DAY_S = 24 * HOUR_S;

/** `points` per `durationS`. A limit is counted in PostgreSQL, for all processes, unless `isPerProcess`. */
type RateLimit = { points: number; durationS: number; isPerProcess?: boolean };

export const DEFAULT_RATE_LIMITS = {
    requestsPerAthlete: { points: 1200, durationS: MINUTE_S, isPerProcess: true },
    publicRequestsPerClient: { points: 6000, durationS: MINUTE_S, isPerProcess: true },
    signInCodesPerEmail: { points: 5, durationS: HOUR_S },
    signInCodesPerClient: { points: 30, durationS: HOUR_S },
    signInAttemptsPerClient: { points: 100, durationS: HOUR_S },
    liveSharesPerAthlete: { points: 60, durationS: HOUR_S },
    smsPerAthlete: { points: 25, durationS: DAY_S },
    ordersPerAthlete: { points: 30, durationS: HOUR_S },
    friendRequestsPerAthlete: { points: 100, durationS: DAY_S },
    duelInvitesPerAthlete: { points: 30, durationS: HOUR_S },
    segmentsPerAthlete: { points: 20, durationS: DAY_S },
    photoUploadsPerAthlete: { points: 60, durationS: HOUR_S },
    postsPerAthlete: { points: 30, durationS: HOUR_S },
    commentsPerAthlete: { points: 120, durationS: HOUR_S },
    reportsPerAthlete: { points: 30, durationS: DAY_S },
} satisfies Record<string, RateLimit>;

type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;

export type RateLimiter = {
    /** Consumes points and returns whether `key` is still within the limit. */
    consumePoints(name: RateLimitName, key: string, points?: number): Promise<boolean>;
    /** Consumes one point. @throws HttpError 429 past the limit. */
    enforceLimit(name: RateLimitName, key: string): Promise<void>;
};

export function createRateLimiter(pool: pg.Pool, limits: RateLimits): RateLimiter {
    const counters: Partial<Record<RateLimitName, RateLimiterMemory | RateLimiterPostgres>> = {};

    function createCounter(name: RateLimitName): RateLimiterMemory | RateLimiterPostgres {
        const { points, durationS, isPerProcess } = limits[name];
        const options = { keyPrefix: name, points, duration: durationS };
        return isPerProcess
            ? new RateLimiterMemory(options)
            : new RateLimiterPostgres({
                  ...options,
                  storeClient: pool,
                  storeType: "pool",
                  tableName: "rate_limits",
                  tableCreated: true,
              });
    }

    const consumePoints: RateLimiter["consumePoints"] = async (name, key, points = 1) => {
        // Keys are hashed so that the table holds no email or IP address.
        const keyHash = createHash("sha256").update(key).digest("base64url");
        try {
            await (counters[name] ??= createCounter(name)).consume(keyHash, points);
            return true;
        } catch (error) {
            if (error instanceof RateLimiterRes) return false;
            throw error;
        }
    };

    return {
        consumePoints,
        async enforceLimit(name, key) {
            if (await consumePoints(name, key)) return;
            throw new HttpError(`rate limit ${name} exceeded: points=${limits[name].points}`, {
                status: 429,
                code: "rate_limited",
                userMessage: "That's too many tries for now. Please wait a while and try again.",
            });
        },
    };
}
