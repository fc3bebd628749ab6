import { subtle } from "node:crypto";
import { MINUTE_MS, type Clock } from "@lapwing/core";
import DataLoader from "dataloader";
import { sql } from "kysely";
import { jwtVerify, SignJWT } from "jose";
import type { Database } from "../../database/connection";
import { createUnauthorizedError } from "../../http/HttpError";

const TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const JWT_ALGORITHM = "HS256";

type Session = { id: string; userId: string };

export type AccessTokens = {
    signToken(session: Session): Promise<string>;
    /** Verifies the token and that its session still exists, so that revocation is immediate. @throws HttpError 401. */
    verifyToken(accessToken: string): Promise<Session>;
};

export async function createAccessTokens(database: Database, clock: Clock, secret: string): Promise<AccessTokens> {
    const key = await subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, [
        "sign",
        "verify",
    ]);
    // The requests of one event loop iteration share a query. Nothing is cached.
    const sessionLoader = new DataLoader<string, Session | undefined>(
        async (ids) => {
            const { rows } = await sql<Session>`SELECT id, user_id FROM sessions WHERE id = ANY(${ids})`.execute(
                database,
            );
            return ids.map((id) => rows.find((session) => session.id === id));
        },
        { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
    );
    return {
        signToken: (session) =>
            new SignJWT({ sid: session.id })
                .setProtectedHeader({ alg: JWT_ALGORITHM })
                .setSubject(session.userId)
                .setExpirationTime(new Date(clock.now() + TOKEN_LIFETIME_MS))
                .sign(key),
        async verifyToken(accessToken) {
            const options = { algorithms: [JWT_ALGORITHM], currentDate: new Date(clock.now()) };
            const { payload } = await jwtVerify<{ sid: string }>(accessToken, key, options).catch(() => {
                throw createUnauthorizedError("access token is missing, invalid or expired");
            });
            const session = await sessionLoader.load(payload.sid);
            if (!session) throw createUnauthorizedError(`sessionId=${payload.sid} is revoked`);
            return session;
        },
    };
}
