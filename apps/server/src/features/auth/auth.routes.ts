import type { authContracts } from "@lapwing/core";
import type { ServerContext } from "../../context";
import type { RouteHandlers } from "../../http/routeHandlers";
import { findOrCreateUser } from "../profile/users.repository";
import { createSession, refreshSession, revokeSession } from "./sessions.service";
import { consumeSignInCode, sendSignInCode } from "./signInCodes.service";

export function createAuthRoutes(context: ServerContext): RouteHandlers<typeof authContracts> {
    const { database, clock, rateLimiter } = context;
    return {
        async requestSignInCode({ body, clientAddress }) {
            await rateLimiter.enforceLimit("signInCodesPerClient", clientAddress);
            await rateLimiter.enforceLimit("signInCodesPerEmail", body.email);
            await sendSignInCode(context, body.email);
            return {};
        },
        async signIn({ body: { code, ...account }, clientAddress }) {
            await rateLimiter.enforceLimit("signInAttemptsPerClient", clientAddress);
            await consumeSignInCode(context, account.email, code);
            const profile = await findOrCreateUser(database, account, clock.now());
            return { ...(await createSession(context, profile.id)), profile };
        },
        refreshAccessToken: async ({ body }) => ({ accessToken: await refreshSession(context, body.refreshToken) }),
        async signOut({ body }) {
            await revokeSession(context, body.refreshToken);
            return {};
        },
    };
}
