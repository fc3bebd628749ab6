import { parseDigits } from "libphonenumber-js/min";
import { z } from "zod";
import { defineContracts } from "../api/contract";
import { emptySchema } from "../api/schemas";
import { profileSchema } from "./profile.contracts";

export const SIGN_IN_CODE_LENGTH = 6;

const emailSchema = z
    .string()
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .max(254)
    .regex(
        /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u,
        "Invalid email address",
    );

/** Accepts spaces, hyphens, and full-width or Arabic digits. */
const signInCodeSchema = z.string().max(32).overwrite(parseDigits).length(SIGN_IN_CODE_LENGTH);

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });
export const tokensSchema = refreshTokenBodySchema.extend({ accessToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const authContracts = defineContracts({
    requestSignInCode: {
        method: "post",
        path: "/auth/code",
        summary: "Mail a sign-in code. The response is the same for known and unknown addresses",
        isPublic: true,
        body: z.object({ email: emailSchema }),
        response: emptySchema,
    },
    signIn: {
        method: "post",
        path: "/auth/sign-in",
        summary: "Exchange a sign-in code for tokens, creating the account if needed",
        isPublic: true,
        body: profileSchema
            .pick({ countryCode: true, timeZone: true })
            .extend({ email: emailSchema, code: signInCodeSchema }),
        response: tokensSchema.extend({ profile: profileSchema }),
    },
    refreshAccessToken: {
        method: "post",
        path: "/auth/refresh",
        summary: "Issue an access token and extend the session",
        isPublic: true,
        body: refreshTokenBodySchema,
        response: tokensSchema.pick({ accessToken: true }),
    },
    signOut: {
        method: "post",
        path: "/auth/sign-out",
        summary: "Revoke a session and its access tokens",
        isPublic: true,
        body: refreshTokenBodySchema,
        response: emptySchema,
    },
});
