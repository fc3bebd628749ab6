import { createHash, randomBytes } from "node:crypto";
import { DAY_MS, MINUTE_MS, type Tokens } from "@lapwing/core";
import { jwtVerify, SignJWT } from "jose";
import type { ServerContext } from "../../context";
import { createUnauthorizedError } from "../../http/HttpError";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
/** Counted from the last refresh. */
const SESSION_LIFETIME_MS = 365 * DAY_MS;
const JWT_ALGORITHM = "HS256";

type Session = { id: string; userId: string };

function hashRefreshToken(refreshToken: string): string {
    return createHash("sha256").update(refreshToken).digest("base64url");
}

function signAccessToken({ clock, jwtSecret }: ServerContext, session: Session): Promise<string> {
    return new SignJWT({ sid: session.id })
        .setProtectedHeader({ alg: JWT_ALGORITHM })
        .setSubject(session.userId)
        .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(Buffer.from(jwtSecret));
}

export async function createSession(context: ServerContext, userId: string): Promise<Tokens> {
    const refreshToken = randomBytes(32).toString("base64url");
    const session = await context.database
        .insertInto("sessions")
        .values({
            userId,
            refreshTokenHash: hashRefreshToken(refreshToken),
            expiresAt: new Date(context.clock.now() + SESSION_LIFETIME_MS),
        })
        .returning(["id", "userId"])
        .executeTakeFirstOrThrow();
    return { refreshToken, accessToken: await signAccessToken(context, session) };
}

/** Returns a new access token. The refresh token does not rotate, so a lost response cannot sign an athlete out. */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<string> {
    const nowMs = context.clock.now();
    const session = await context.database
        .updateTable("sessions")
        .set({ expiresAt: new Date(nowMs + SESSION_LIFETIME_MS) })
        .where("refreshTokenHash", "=", hashRefreshToken(refreshToken))
        .where("expiresAt", ">", new Date(nowMs))
        .returning(["id", "userId"])
        .executeTakeFirst();
    if (!session) throw createUnauthorizedError("refresh token is unknown, revoked or expired");
    return signAccessToken(context, session);
}

export async function revokeSession({ database }: ServerContext, refreshToken: string): Promise<void> {
    await database.deleteFrom("sessions").where("refreshTokenHash", "=", hashRefreshToken(refreshToken)).execute();
}

/** Verifies the token and that its session still exists, so that revocation is immediate. @throws HttpError 401. */
export async function authenticateToken(context: ServerContext, accessToken: string): Promise<Session> {
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, Buffer.from(context.jwtSecret), {
        algorithms: [JWT_ALGORITHM],
        currentDate: new Date(context.clock.now()),
    }).catch(() => {
        throw createUnauthorizedError("access token is missing, invalid or expired");
    });
    const session = await context.database
        .selectFrom("sessions")
        .select(["id", "userId"])
        .where("id", "=", payload.sid)
        .executeTakeFirst();
    if (!session) throw createUnauthorizedError(`sessionId=${payload.sid} is revoked`);
    return session;
}
