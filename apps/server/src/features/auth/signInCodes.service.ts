import { createHmac, randomInt } from "node:crypto";
import { MINUTE_MS, SIGN_IN_CODE_LENGTH } from "@lapwing/core";
import type { ServerContext } from "../../context";
import { HttpError } from "../../http/HttpError";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** The hash is keyed, because a million candidates are too few for a plain hash to hide. */
function hashCode(secret: string, email: string, code: string): string {
    return createHmac("sha256", secret).update(`sign-in-code:${email}:${code}`).digest("base64url");
}

/** Mails a new code, which replaces any earlier one for `email`. */
export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
    const { database, clock, mailer, jwtSecret } = context;
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
    const row = {
        codeHash: hashCode(jwtSecret, email, code),
        attemptCount: 0,
        expiresAt: new Date(clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    };
    await database
        .insertInto("signInCodes")
        .values({ email, ...row })
        .onConflict((conflict) => conflict.column("email").doUpdateSet(row))
        .execute();
    await mailer.sendMail({
        to: email,
        subject: `${code} is your Lapwing sign-in code`,
        text: `Your Lapwing sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this message.`,
    });
}

/** Counts an attempt, and deletes the code when it matches. @throws HttpError 400 otherwise. */
export async function consumeSignInCode(context: ServerContext, email: string, code: string): Promise<void> {
    const { database, clock, jwtSecret } = context;
    const attempt = await database
        .updateTable("signInCodes")
        .set((builder) => ({ attemptCount: builder("attemptCount", "+", 1) }))
        .where("email", "=", email)
        .where("attemptCount", "<", MAX_ATTEMPT_COUNT)
        .where("expiresAt", ">", new Date(clock.now()))
        .returning("email")
        .executeTakeFirst();
    const consumedCode =
        attempt &&
        (await database
            .deleteFrom("signInCodes")
            .where("email", "=", email)
            .where("codeHash", "=", hashCode(jwtSecret, email, code))
            .returning("email")
            .executeTakeFirst());
    if (consumedCode) return;
    throw new HttpError("sign-in code is wrong, expired or exhausted", {
        status: 400,
        code: "invalid_code",
        userMessage: "That code is wrong or has expired. Check it, or ask for a new one.",
    });
}
