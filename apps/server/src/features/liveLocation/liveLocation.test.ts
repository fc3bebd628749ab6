import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lapwing/core";
import { startDevBackend } from "@lapwing/dev/server/startDevBackend";
import { createTestClient, signInAthlete, type TestAthlete } from "@lapwing/dev/server/testClient";
import { test } from "@lapwing/dev/test/backendTest";
import { expect, onTestFinished } from "vitest";

const TOKYO = { lat: 35.68123, lng: 139.76712, accuracyM: 8, ageMs: 0 };
const PHONES = [0, 1, 2, 3, 4].map((index) => `+44740012345${index}`);

async function startShare(athlete: TestAthlete, position: typeof TOKYO | null = TOKYO) {
    const body = { id: randomUUID(), stopKey: randomUUID(), position };
    const { url } = await athlete.call("startLiveShare", { body });
    const params = { id: body.id };
    return {
        body,
        params,
        url,
        readPage: async () => (await fetch(url)).text(),
        textPhones: async (phones = PHONES) =>
            (await athlete.call("textLiveLink", { params, body: { phones } })).sentPhones,
    };
}

function saveContacts(athlete: TestAthlete, phones = PHONES) {
    const contacts = phones.map((phone) => ({ id: randomUUID(), name: "Contact", phone }));
    return athlete.call("replaceContacts", { body: { contacts } });
}

test("the page shows the name as text, the position and the local number under a strict policy", async ({ ana }) => {
    await ana.call("updateProfile", { body: { displayName: "<i>Ana</i>" } });
    const { url } = await startShare(ana);
    expect(url).toMatch(/\/live\/[0-9a-f]{32}$/);
    const response = await fetch(`${url}).`);
    const html = await response.text();
    for (const text of ["&lt;i&gt;Ana", "35.68123, 139.76712", "Accurate to 8 m", "Japan", "tel:119"]) {
        expect(html).toContain(text);
    }
    expect(response.headers.get("Content-Security-Policy")).toMatch(/^default-src 'none'(?!.*unsafe)/);
    expect(response.headers.get("Referrer-Policy")).toBe("no-referrer");
    expect(response.headers.get("Cache-Control")).toBe("no-store");
});

test("the page says when the position is missing or stale, and keeps the newest", async ({ ana, backend }) => {
    const { params, readPage } = await startShare(ana, null);
    expect(await readPage()).toContain("No position yet");
    await ana.call("addLivePosition", { params, body: { ...TOKYO, ageMs: 3.5 * DAY_MS } });
    expect(await readPage()).toContain("Last update 3 days ago");
    await ana.call("addLivePosition", { params, body: TOKYO });
    await ana.call("addLivePosition", { params, body: { ...TOKYO, lat: 1, ageMs: HOUR_MS } });
    expect(await readPage()).toMatch(/Live · updated[^]*35\.68123/);
    backend.clock.advanceTime(5 * MINUTE_MS);
    expect(await readPage()).toContain("Last update 5 minutes ago");
});

test("a repeated start returns the same link, and another athlete can use nothing of it", async ({ ana, ben }) => {
    const { body, params, url } = await startShare(ana);
    expect((await ana.call("startLiveShare", { body })).url).toBe(url);
    expect((await ben.send("startLiveShare", { body })).status).toBe(404);
    expect((await ben.send("addLivePosition", { params, body: TOKYO })).status).toBe(404);
    expect((await ben.send("textLiveLink", { params, body: { phones: PHONES } })).status).toBe(404);
    await ben.call("endLiveShare", { body: { stopKey: body.id } });
    expect((await fetch(url)).status).toBe(200);
});

test.for(["stop", "expiry", "deletion"])(
    "after %s a link reads like an unknown one",
    async (cause, { ana, backend }) => {
        const { body, url, readPage } = await startShare(ana);
        if (cause === "stop") await createTestClient(backend.apiUrl).call("endLiveShare", { body });
        if (cause === "expiry") backend.clock.advanceTime(HOUR_MS);
        if (cause === "deletion") await backend.database.updateTable("users").set({ deletedAt: new Date() }).execute();
        expect((await fetch(url)).status).toBe(404);
        expect(await readPage()).toBe(await (await fetch(`${backend.apiUrl}/live/%00`)).text());
    },
);

test("the periodic task deletes the positions of expired shares only", async ({ ana, backend }) => {
    await startShare(ana);
    backend.clock.advanceTime(HOUR_MS);
    const { params } = await startShare(ana);
    await backend.runPeriodicTasks();
    const rows = await backend.database.selectFrom("liveSharePositions").select("shareId").execute();
    expect(rows).toEqual([{ shareId: params.id }]);
});

test("only requested, saved contacts are texted, once each", async ({ ana, backend }) => {
    await saveContacts(ana, [PHONES[0], PHONES[0], PHONES[1]]);
    const { url, textPhones } = await startShare(ana);
    const phones = [PHONES[0], PHONES[2]];
    await Promise.all([textPhones(phones), textPhones(phones)]);
    expect(await textPhones(phones)).toEqual([PHONES[0]]);
    expect(backend.smsSender.messages).toEqual([
        { to: PHONES[0], text: `SOS from Ana. I may need help. See my live location: ${url}` },
    ]);
});

test("a failed message is not reported as sent, and can be retried", async ({ ana, backend }) => {
    await saveContacts(ana);
    const { textPhones } = await startShare(ana);
    backend.smsSender.isFailing = true;
    expect(await textPhones()).toEqual([]);
    backend.smsSender.isFailing = false;
    expect(await textPhones()).toEqual(PHONES);
});

test("past the daily limit the link still works and nothing is texted", async ({ ana, backend }) => {
    await saveContacts(ana);
    for (let index = 0; index < 5; index++) await (await startShare(ana)).textPhones();
    const { url, textPhones } = await startShare(ana);
    expect(await textPhones()).toEqual([]);
    expect(backend.smsSender.messages).toHaveLength(25);
    expect((await fetch(url)).status).toBe(200);
});

test("without a sender nothing is reported as sent", async () => {
    const backend = await startDevBackend({ smsSender: null });
    onTestFinished(() => backend.close());
    const ana = await signInAthlete(backend, "Ana");
    await saveContacts(ana);
    expect(await (await startShare(ana)).textPhones()).toEqual([]);
});
