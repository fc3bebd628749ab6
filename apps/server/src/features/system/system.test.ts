import { routeContracts } from "@lapwing/core";
import { startDevBackend } from "@lapwing/dev/server/startDevBackend";
import { signInAthlete, uploadActivity } from "@lapwing/dev/server/testClient";
import { test } from "@lapwing/dev/test/backendTest";
import { expect, onTestFinished } from "vitest";
import { createLogger } from "../../logger";

test("the OpenAPI document describes every route", async ({ ana }) => {
    const documentText = JSON.stringify(await ana.call("getOpenApiDocument", {}));
    for (const routeName of Object.keys(routeContracts)) expect(documentText).toContain(`"operationId":"${routeName}"`);
});

test("logs name the route, and hold no token, address or coordinate", async () => {
    let logText = "";
    const backend = await startDevBackend({ logger: createLogger("debug", { write: (line) => (logText += line) }) });
    onTestFinished(backend.close);
    const ana = await signInAthlete(backend, "Ana");
    await uploadActivity(ana, { startTimeMs: Date.now() });
    await ana.send("getHealth", { query: { lat: 51.3412 } });

    expect(logText).toContain('"route":"/activities","status":200');
    for (const secret of [ana.accessToken, ana.refreshToken, ana.email, "51.34"]) expect(logText).not.toContain(secret);
});
