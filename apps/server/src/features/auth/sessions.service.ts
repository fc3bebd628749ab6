import { createHash, randomBytes } from "node:crypto";
import { DAY_MS, type Tokens } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { createUnauthorizedError } from "../../http/HttpError";

/** Counted from the last refresh. */
const SESSION_LIFETIME_MS = 365 * DAY_MS;

function hashRefreshToken(refreshToken: string): string {
    return createHash("sha256").update(refreshToken).digest("base64url");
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
    return { refreshToken, accessToken: await context.accessTokens.signToken(session) };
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
    return context.accessTokens.signToken(session);
}

export async function revokeSession({ database }: ServerContext, refreshToken: string): Promise<void> {
    await database.deleteFrom("sessions").where("refreshTokenHash", "=", hashRefreshToken(refreshToken)).execute();
}
