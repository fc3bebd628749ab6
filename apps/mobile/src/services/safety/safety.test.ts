import { DAY_MS, formatCoordinates, HOUR_MS, MINUTE_MS } from "@lapwing/core";
import type { DevBackend } from "@lapwing/dev/server/startDevBackend";
import { TOWN_CENTER } from "@lapwing/dev/shared/demoTown";
import type { PhoneState } from "@lapwing/dev/shared/FakePhone";
import { buildStraightPath } from "@lapwing/dev/shared/generateTrack";
import { test } from "@lapwing/dev/test/backendTest";
import { TestPhone } from "@lapwing/dev/test/TestPhone";
import { expect, vi } from "vitest";
import { AccountService } from "../account/account.service";
import { ContactsService } from "../contacts.service";
import { SafetyService } from "./safety.service";

const PHONES = ["+447400123456", "+4915123456789"];
const TOKYO = { lat: 35.68, lng: 139.77 };

const waitUntil = (isMet: () => unknown) => vi.waitUntil(isMet, { timeout: 20_000 });
const hasLinkEnded = async (url: string) => (await fetch(url)).status === 404;

async function launchApp(phone: TestPhone) {
    const contacts = new ContactsService(phone.base);
    const safety = new SafetyService(phone.base, contacts);
    const account = new AccountService(phone.base, phone.recorder);
    await phone.start(safety, account);
    await phone.base.location.stopUnusedUpdates();
    const composeSms = vi.mocked(phone.base.adapters.smsComposer.composeSms);
    const listStatuses = () => PHONES.map((number) => safety.liveShare.getShare()?.textStatusByPhone[number]);
    return { ...safety, phone, contacts, account, composeSms, listStatuses, device: phone.device.store };
}

async function signIn(backend: DevBackend, state?: Partial<PhoneState>) {
    const smsComposer = { composeSms: vi.fn().mockResolvedValue("queued") };
    const app = await launchApp(new TestPhone(backend, { adapters: { smsComposer } }));
    await app.phone.signIn();
    for (const phone of PHONES) await app.contacts.saveContact({ name: "Contact", phone });
    await app.contacts.syncContacts();
    app.device.setState(state ?? {});
    return app;
}

async function startSharing(backend: DevBackend, state?: Partial<PhoneState>) {
    const app = await signIn(backend, state);
    await app.location.refreshFix();
    await app.texts.alertContacts();
    await waitUntil(() => app.listStatuses().every((status) => status === "linkSent"));
    return { ...app, url: app.liveShare.getShare()!.url! };
}

test("one tap texts every contact through the server, even when the storage is full", async ({ backend }) => {
    const { url } = await startSharing(backend, { isStorageFull: true });
    expect(backend.smsSender.messages.map(({ to }) => to).sort()).toEqual(PHONES);
    expect(await (await fetch(url)).text()).toContain(formatCoordinates(TOWN_CENTER));
});

test.for([
    ["queued", "linkQueued"],
    ["unknown", "linkOpened"],
    ["cancelled", undefined],
] as const)("when the server cannot text, composer result %s gives %s", async ([result, expected], { backend }) => {
    const app = await signIn(backend);
    backend.smsSender.isFailing = true;
    app.composeSms.mockResolvedValue(result);
    await app.texts.alertContacts();
    const text = expect.stringContaining(app.liveShare.getShare()!.url!);
    expect(app.composeSms.mock.calls).toEqual([[{ phones: PHONES, text }]]);
    expect(app.listStatuses()).toEqual([expected, expected]);
});

test("the composer gets only the contact that the server failed to text", async ({ backend }) => {
    const app = await signIn(backend);
    vi.spyOn(backend.smsSender, "sendSms").mockImplementation(async ({ to }) => {
        if (to === PHONES[1]) throw new Error("refused");
    });
    await app.texts.alertContacts();
    expect(app.composeSms.mock.lastCall?.[0].phones).toEqual([PHONES[1]]);
    expect(app.listStatuses()).toEqual(["linkSent", "linkQueued"]);
});

test("offline it texts the coordinates and their time, and the link follows on request", async ({ backend }) => {
    const app = await signIn(backend, { isOnline: false });
    await app.texts.alertContacts();
    expect(app.composeSms.mock.lastCall?.[0].text).toMatch(
        /at \d+ \w{3} \d\d:\d\d GMT\S+ was 51\.34000, 12\.37200 \(within 5 m\)/,
    );
    expect(app.listStatuses()).toEqual(["coordinatesQueued", "coordinatesQueued"]);

    app.device.setState({ isScreenLocked: true, isOnline: true });
    await waitUntil(() => app.liveShare.getShare()?.url);
    expect(app.device.getState().notifications).toMatchObject([{ title: "Your live link is ready" }]);
    expect(backend.smsSender.messages).toEqual([]);
    app.device.setState({ isScreenLocked: false });
    await app.texts.alertContacts();
    expect(app.listStatuses()).toEqual(["linkSent", "linkSent"]);
});

test("signed out and without permission, it opens a text that says the position is unknown", async ({ backend }) => {
    const app = await signIn(backend, { locationLevel: "denied" });
    await app.phone.base.session.signOut();
    await app.texts.alertContacts();
    expect(app.composeSms.mock.calls).toEqual([[{ phones: [], text: expect.stringContaining("position is unknown") }]]);
    expect(app.liveShare.getShare()).toBeNull();
});

test("the position updates every 30 s with the screen locked, after a recording ends", async ({ backend }) => {
    const { phone, device } = await startSharing(backend);
    await phone.recorder.startRecording("run");
    await phone.recorder.discardRecording();
    device.setState({ isScreenLocked: true });
    await phone.playPath(buildStraightPath(600));
    const rows = await backend.database.selectFrom("liveSharePositions").selectAll().orderBy("recordedAt").execute();
    const intervalsS = rows
        .slice(2)
        .map((row, index) => Math.round((row.recordedAt - rows[index + 1].recordedAt) / 1e4) * 10);
    expect(intervalsS.slice(0, 4)).toEqual([30, 30, 30, 30]);
});

test("the last fix before a loss of signal is uploaded", async ({ backend }) => {
    const { phone, device, url } = await startSharing(backend);
    await phone.playPath(buildStraightPath(30));
    backend.clock.advanceTime(MINUTE_MS);
    const coordinates = formatCoordinates(device.getState().position!);
    await expect.poll(async () => (await fetch(url)).text(), { timeout: 20_000 }).toContain(coordinates);
});

test.for([
    ["a force close", { isLocationTaskRunning: false }],
    ["a headless launch", { isScreenLocked: true }],
] as const)("the share continues after %s", async ([, state], { backend }) => {
    const { phone, url } = await startSharing(backend);
    const app = await launchApp(phone.relaunch(state));
    await waitUntil(() => app.device.getState().isLocationTaskRunning);
    backend.clock.advanceTime(MINUTE_MS);
    await app.phone.playPath([TOKYO]);
    expect(await (await fetch(url)).text()).toContain(formatCoordinates(TOKYO));
    expect(app.listStatuses()).toEqual(["linkSent", "linkSent"]);
});

test("after 1 hour the share ends, releases GPS and tells the athlete", async ({ backend }) => {
    const { phone, device, liveShare } = await startSharing(backend);
    device.setState({ isScreenLocked: true });
    backend.clock.advanceTime(HOUR_MS);
    await phone.playPath([TOKYO]);
    expect(liveShare.getShare()).toBeNull();
    expect(device.getState()).toMatchObject({
        isLocationTaskRunning: false,
        notifications: [{ title: "Live location has ended" }],
    });
});

test("stopping ends the link and leaves a recording's GPS running", async ({ backend }) => {
    const { phone, device, liveShare, url } = await startSharing(backend);
    await phone.recorder.startRecording("run");
    liveShare.stopShare();
    await waitUntil(() => hasLinkEnded(url));
    expect(device.getState().isLocationTaskRunning).toBe(true);
});

test("a sign-out while offline ends the share, and the link after a relaunch online", async ({ backend }) => {
    const { phone, device, liveShare, url } = await startSharing(backend);
    device.setState({ isOnline: false });
    await phone.base.session.signOut();
    await waitUntil(() => !device.getState().isLocationTaskRunning);
    expect(liveShare.getShare()).toBeNull();
    expect(await hasLinkEnded(url)).toBe(false);

    const app = await launchApp(phone.relaunch({ isOnline: true }));
    await waitUntil(() => app.liveShare.store.getState().pendingStops.length === 0);
    expect(await hasLinkEnded(url)).toBe(true);
});

test("location updates start once the permission is granted", async ({ backend }) => {
    const { device } = await startSharing(backend, { locationLevel: "denied" });
    expect(device.getState().isLocationTaskRunning).toBe(false);
    device.setState({ isShowingSettings: true, locationLevel: "always" });
    device.setState({ isShowingSettings: false });
    await waitUntil(() => device.getState().isLocationTaskRunning);
});

test("the last fix and the override outlast a relaunch, and a move abroad clears the override", async ({ backend }) => {
    const first = await signIn(backend);
    await first.location.setCountryOverride("AU");
    await waitUntil(async () =>
        (await first.phone.base.adapters.storage.getItem("device/sosLocation"))?.includes("AU"),
    );
    backend.clock.advanceTime(2 * DAY_MS);

    const { location, device } = await launchApp(first.phone.relaunch({ position: null }));
    expect(location.getLastFix()).toMatchObject(TOWN_CENTER);
    expect(location.store.getState().override?.countryCode).toBe("AU");
    device.setState({ position: TOKYO });
    await location.refreshFix();
    expect(location.store.getState().override).toBeNull();
});

test("the composer waits while the athlete is in another app, such as the dialer", async ({ backend }) => {
    const app = await signIn(backend, { isOnline: false, isScreenLocked: true });
    const alert = app.texts.alertContacts();
    await waitUntil(() => app.location.getLastFix());
    expect(app.composeSms).not.toHaveBeenCalled();
    app.device.setState({ isScreenLocked: false });
    await alert;
    expect(app.composeSms).toHaveBeenCalledOnce();
});

test("a session that the server refuses still leads to a text with the coordinates", async ({ backend }) => {
    const app = await signIn(backend);
    await backend.database.deleteFrom("sessions").execute();
    backend.clock.advanceTime(DAY_MS);
    await app.texts.alertContacts();
    expect(app.composeSms.mock.calls).toEqual([
        [{ phones: PHONES, text: expect.stringContaining(formatCoordinates(TOWN_CENTER)) }],
    ]);
});

test("deleting the account ends the share and the link, and erases the last fix", async ({ backend }) => {
    const { account, liveShare, location, device, url } = await startSharing(backend);
    await account.deleteAccount();
    expect(await hasLinkEnded(url)).toBe(true);
    expect(liveShare.getShare()).toBeNull();
    expect(location.getLastFix()).toBeNull();
    await waitUntil(() => !device.getState().isLocationTaskRunning);
});
