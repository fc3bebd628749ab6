import { HOUR_MS, MINUTE_MS, offsetPosition } from "@lapwing/core";
import { expect, test } from "./support/fixtures";
import type { PhonePage } from "./support/PhonePage";
import { getSosSheet, readTelephony, setTelephony, TOKYO } from "./support/sos";

const CONTACTS = [
    { name: "Mum", phone: "+4915123456789" },
    { name: "Maximiliane Featherstonehaugh-Okonkwo", phone: "+447400123456" },
];
const LIVE_BUTTON = "SOS live, sharing your location";

async function openSosWithContacts(phone: PhonePage) {
    await phone.page.evaluate(async (contacts) => {
        for (const contact of contacts) await window.lapwingDev.services.contacts.saveContact(contact);
    }, CONTACTS);
    await phone.tapButton("SOS");
}

const getComposer = ({ page }: PhonePage) => page.getByRole("dialog", { name: "New message" });
const getContactRow = ({ page }: PhonePage) => page.getByRole("group", { name: "Mum" });

test("a contact watches the position move, across a restart, and the link end", async ({
    phone,
    backend,
    secondPhone,
}) => {
    await phone.signIn("Ana", { position: TOKYO });
    await openSosWithContacts(phone);
    await expect(phone.getButton("Call 119 · Ambulance")).toBeVisible();
    await phone.checkScreen("sos");
    await phone.tapButton("Share live location");
    await expect(phone.getText("Link sent")).toHaveCount(2);
    await phone.checkScreen("sos-sharing");

    const contactPage = secondPhone.page;
    const url = /http\S+/.exec(backend.smsSender.messages[0]!.text)![0];
    const requestedUrls = new Set<string>();
    contactPage.on("request", (request) => requestedUrls.add(request.url()));
    await contactPage.goto(url);
    await expect(contactPage.getByRole("heading", { name: "Ana may need help" })).toBeVisible();
    await expect(contactPage.getByText("35.68123, 139.76712")).toBeVisible();
    await expect(contactPage.getByRole("link", { name: "Call 119" })).toHaveAttribute("href", "tel:119");

    await phone.setState({ isScreenLocked: true });
    await phone.moveNorth(400);
    await expect(contactPage.getByText(/35\.68[34]\d\d, 139\.76712/)).toBeVisible();

    await phone.launchApp();
    await expect(phone.getButton(LIVE_BUTTON)).toBeVisible();
    await phone.checkScreen("home-sharing");
    await phone.playPath([offsetPosition(TOKYO, { x: 0, y: 400 }), offsetPosition(TOKYO, { x: 600, y: 450 })]);
    await expect(contactPage.getByRole("link", { name: "Google Maps" })).toHaveAttribute("href", /139\.77/);
    await expect(contactPage.locator(".trail")).toHaveAttribute("d", /(L.*){4}/);
    await secondPhone.checkScreen("live-page", "body");

    await phone.setState({ isOnline: false });
    await phone.advanceClock(10 * MINUTE_MS);
    await expect(contactPage.getByText(/Last update 1\d minutes ago/)).toBeVisible();
    await secondPhone.checkScreen("live-page-stale", "body");
    await contactPage.context().setOffline(true);
    await expect(contactPage.getByRole("alert")).toContainText("can't refresh");
    await contactPage.context().setOffline(false);

    await phone.tapButton(LIVE_BUTTON);
    await expect(phone.getText(/contacts see an old position/)).toBeVisible();
    await phone.tapButton("Stop sharing");
    await phone.page
        .getByRole("dialog", { name: "Stop sharing?" })
        .getByRole("button", { name: "Stop sharing" })
        .click();
    await expect(phone.getText(/the link still shows your last position/)).toBeVisible();
    await phone.setState({ isOnline: true });
    await expect(contactPage.getByRole("heading", { name: "This link has ended" })).toBeVisible();
    expect(await contactPage.content()).not.toMatch(/Ana|139\.7|Japan/);
    await secondPhone.checkScreen("live-page-ended", "body");
    expect([...requestedUrls]).toEqual([url]);
});

test("offline on Android it texts coordinates, claims no send, and offers the link once connected", async ({
    phone,
    backend,
}) => {
    await phone.signIn();
    await phone.setState({ isOnline: false });
    await setTelephony(phone, { hasComposerResult: false });
    await openSosWithContacts(phone);
    await phone.tapButton("Share live location");
    await expect(getComposer(phone)).toContainText(/\+4915123456789, \+447400123456.*\d\d:\d\d.*51\.34000, 12\.37200/);
    await phone.tapButton("Send message");
    await expect(getContactRow(phone)).toContainText("Text not confirmed");
    await phone.checkScreen("sos-offline");

    await phone.setState({ isOnline: true });
    await phone.tapButton("Send live link");
    await expect(phone.getText("Link sent")).toHaveCount(2);
    expect(backend.smsSender.messages).toHaveLength(2);
    await phone.advanceClock(HOUR_MS);
    await expect(phone.getButton("Share live location")).toBeVisible();
});

test("a server that does not answer leads to the composer, and a cancelled text stays unsent", async ({
    phone,
    page,
}) => {
    await phone.signIn("Ana", { locationLevel: "foreground" });
    await page.route("**/live-shares", () => undefined);
    await openSosWithContacts(phone);
    await phone.tapButton("Share live location");
    await expect(getComposer(phone)).toContainText("51.34000, 12.37200");
    await phone.tapButton("Cancel message");
    await expect(getContactRow(phone)).toContainText("Not sent");
    await expect(getSosSheet(phone)).toContainText("Live location stops when your screen locks");
    await phone.checkScreen("sos-not-sent");

    await phone.tapButton("Text Mum");
    await phone.tapButton("Send message");
    await expect(getContactRow(phone)).toContainText("handed to Messages");
    expect((await readTelephony(phone)).sentDrafts).toMatchObject([{ phones: ["+4915123456789"] }]);
});

test("without contacts it prompts to add one, and without a composer it offers the message to copy", async ({
    phone,
    backend,
}) => {
    await phone.signIn();
    await phone.tapButton("SOS");
    await expect(getSosSheet(phone)).toContainText("You have no emergency contacts yet");
    await phone.tapButton("Add contact");
    await phone.fillField("Name", "Mum");
    await phone.fillField("Phone number", "0151 23456789");
    await phone.tapButton("Save");

    backend.smsSender.isFailing = true;
    await setTelephony(phone, { hasTelephony: false });
    await phone.tapButton("Share live location");
    await phone.tapButton("Copy message");
    await expect.poll(async () => (await readTelephony(phone)).clipboardText).toContain("/live/");
    await expect(getContactRow(phone)).toContainText("Not sent");
});

test("signed out and without a fix, it opens a text that says the position is unknown", async ({ phone }) => {
    await phone.launchApp({ position: null, locationLevel: "always" });
    await phone.tapButton("SOS");
    await phone.tapButton("Share live location");
    await expect(getComposer(phone)).toContainText("My position is unknown");
});
