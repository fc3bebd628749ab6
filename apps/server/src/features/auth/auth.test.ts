import { DAY_MS, MINUTE_MS } from "@lapwing/core";
import { startDevBackend, type DevBackend } from "@lapwing/dev/server/startDevBackend";
import { createTestClient } from "@lapwing/dev/server/testClient";
import { test } from "@lapwing/dev/test/backendTest";
import { expect, onTestFinished } from "vitest";
import { DEFAULT_RATE_LIMITS } from "../../http/rateLimiter";

const EMAIL = "ana@example.com";

function requestCode({ apiUrl }: DevBackend, email = EMAIL) {
    return createTestClient(apiUrl).send("requestSignInCode", { body: { email } });
}

async function receiveCode(backend: DevBackend) {
    await requestCode(backend);
    return backend.mailer.getSignInCode(EMAIL);
}

function submitCode({ apiUrl }: DevBackend, code: string, email = EMAIL) {
    return createTestClient(apiUrl).send("signIn", { body: { email, code, countryCode: "US", timeZone: "UTC" } });
}

test("spaces, letter case and full-width digits lead to the same account", async ({ backend, ana }) => {
    await requestCode(backend, " Ana@Example.com ");
    const code = backend.mailer.getSignInCode(EMAIL).replace(/\d/g, (digit) => "０１２３４５６７８９"[Number(digit)]!);
    expect((await submitCode(backend, code, "ANA@example.COM")).body).toMatchObject({ profile: { id: ana.id } });
});

test("the response does not reveal whether an account exists", async ({ backend, ana }) => {
    expect(await requestCode(backend, "nobody@example.com")).toEqual(await requestCode(backend, ana.email));
});

test("a code is stored hashed and works once, even when submitted concurrently", async ({ backend }) => {
    const code = await receiveCode(backend);
    expect(JSON.stringify(await backend.database.selectFrom("signInCodes").selectAll().execute())).not.toContain(code);
    const responses = await Promise.all([1, 2, 3].map(() => submitCode(backend, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test("a code expires after 10 minutes", async ({ backend }) => {
    const code = await receiveCode(backend);
    backend.clock.advanceTime(10 * MINUTE_MS);
    expect((await submitCode(backend, code)).body.error.code).toBe("invalid_code");
});

test.for([
    [4, 200],
    [5, 400],
])("after %i wrong attempts the right code gets %i", async ([wrongCount, expectedStatus], { backend }) => {
    const code = await receiveCode(backend);
    await Promise.all(
        Array.from({ length: wrongCount! }, () => submitCode(backend, code === "000000" ? "000001" : "000000")),
    );
    expect((await submitCode(backend, code)).status).toBe(expectedStatus);
});

test("codes are rate-limited per address and per client", async () => {
    const backend = await startDevBackend({ rateLimits: DEFAULT_RATE_LIMITS });
    onTestFinished(backend.close);
    const countAccepted = async (emails: string[]) =>
        (await Promise.all(emails.map((email) => requestCode(backend, email)))).filter(({ status }) => status !== 429)
            .length;
    expect(await countAccepted(Array(10).fill(EMAIL))).toBe(5);
    expect(await countAccepted(Array.from({ length: 30 }, (_, index) => `athlete${index}@example.com`))).toBe(20);
});

test("a refresh token works after a month, and sign-out revokes both tokens", async ({ backend, ana }) => {
    backend.clock.advanceTime(31 * DAY_MS);
    expect((await createTestClient(backend.apiUrl, ana.accessToken).send("getProfile", {})).status).toBe(401);
    const body = { refreshToken: ana.refreshToken };
    const client = createTestClient(backend.apiUrl, (await ana.call("refreshAccessToken", { body })).accessToken);
    expect((await client.call("getProfile", {})).id).toBe(ana.id);

    await client.call("signOut", { body });
    expect((await client.send("getProfile", {})).status).toBe(401);
    expect((await client.send("refreshAccessToken", { body })).status).toBe(401);
});

test.for(["a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", "A <a@example.com>"])(
    "the address %j is refused",
    async (email, { backend }) => {
        expect((await requestCode(backend, email)).body.error.fields).toHaveProperty(["body.email"]);
        expect(backend.mailer.messages).toEqual([]);
    },
);
