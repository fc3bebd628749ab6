import { DAY_MS } from "@lapwing/core";
import { expect, test } from "./support/fixtures";
import { getSosSheet, readTelephony, setTelephony, TOKYO } from "./support/sos";

const REGION_CASES = [
    { regionCode: "IN", country: "India", number: "112", service: "Emergency" },
    { regionCode: "JP", country: "Japan", number: "119", service: "Ambulance" },
    { regionCode: "AU", country: "Australia", number: "000", service: "Emergency" },
    { regionCode: "US", country: "United States", number: "911", service: "Emergency" },
    { regionCode: "NO", country: "Norway", number: "113", service: "Ambulance" },
    { regionCode: null, country: "Country unknown", number: "112", service: "Emergency" },
];

for (const { regionCode, country, number, service } of REGION_CASES) {
    test(`AC-10 with region ${regionCode} and no fix, two taps dial ${number} from sign-in`, async ({ phone }) => {
        await phone.launchApp({ regionCode, position: null, locationLevel: "always", isOnline: false });
        await phone.tapButton("SOS");
        await expect(getSosSheet(phone)).toContainText(country);
        await expect(getSosSheet(phone)).toContainText("Position unknown");
        if (regionCode === "IN") await phone.checkScreen("sos-no-fix");
        await phone.tapButton(`Call ${number} · ${service}`);
        await expect.poll(() => readTelephony(phone)).toMatchObject({ dialedNumbers: [number] });
    });
}

test("a US phone standing in Tokyo offline gets 119 when the fix arrives, and keeps it on offer", async ({ phone }) => {
    await phone.launchApp({ regionCode: "US", position: null, locationLevel: "always", isOnline: false });
    await phone.tapButton("SOS");
    await expect(phone.getButton("Call 911 · Emergency")).toBeVisible();
    await phone.setState({ position: TOKYO });
    await expect(phone.getButton("Call 119 · Ambulance")).toBeVisible();
    await expect(phone.getButton("Call 110 · Police")).toBeVisible();
    await expect(getSosSheet(phone)).toContainText(/Japan.*From your location.*Accurate to 16 ft.*does not contact/);
    await phone.checkScreen("sos-tokyo");
    await phone.tapButton("Copy coordinates");
    await expect.poll(() => readTelephony(phone)).toMatchObject({ clipboardText: "35.68123, 139.76712" });

    await phone.setState({ position: null });
    await phone.launchApp();
    await phone.tapButton("SOS");
    await expect(phone.getButton("Call 119 · Ambulance")).toBeVisible();
    await phone.advanceClock(2.5 * DAY_MS);
    await expect(phone.getButton("Call 911 · Emergency")).toBeVisible();
    await expect(phone.getButton("Call 119 · Last located in Japan")).toBeVisible();
    await expect(getSosSheet(phone)).toContainText("2 days ago");
    await phone.checkScreen("sos-old-fix");
});

test("a border town offers its neighbours' numbers, with both main actions in view at 320 × 568", async ({
    phone,
    page,
}) => {
    await phone.signIn("Ana", { position: { lat: -25.597, lng: -54.585 } });
    await page.setViewportSize({ width: 320, height: 568 });
    await phone.tapButton("SOS");
    await expect(phone.getButton("Call 911 · Near the border with Paraguay")).toBeVisible();
    await expect(phone.getButton("Call 107 · Ambulance")).toBeInViewport({ ratio: 1 });
    await expect(phone.getButton("Share live location")).toBeInViewport({ ratio: 1 });
    await phone.checkScreen("sos-border");
    await phone.tapButton("Call 192 · Near the border with Brazil");
    await expect.poll(() => readTelephony(phone)).toMatchObject({ dialedNumbers: ["192"] });
});

test("a picked country lasts until the sheet closes, and a failed call leaves an instruction", async ({
    phone,
    page,
}) => {
    await phone.launchApp({ regionCode: "CH" });
    await setTelephony(phone, { hasTelephony: false });
    await phone.tapButton("SOS");
    await phone.tapButton("Change country");
    await phone.checkScreen("sos-country-picker");
    await page.getByLabel("Search countries").fill(" CÔTE d’ivoire");
    await phone.tapButton(/185/);
    await expect(getSosSheet(phone)).toContainText("Chosen by you");
    await phone.tapButton("Call 185 · Ambulance");
    await expect(phone.getText(/couldn't start the call.*dial 185/)).toBeVisible();
    await phone.checkScreen("sos-dial-failure");

    await phone.tapButton("Close");
    await phone.tapButton("SOS");
    await expect(phone.getButton("Call 1414 · Mountain rescue")).toBeVisible();
    await phone.checkScreen("sos-no-permission");
    await phone.tapButton("Allow location");
    await expect(getSosSheet(phone)).toContainText("Germany");
});

test("SOS opens from every tab and from Recording", async ({ phone }) => {
    await phone.signIn();
    const openAndCloseSheet = async () => {
        await phone.tapButton("SOS");
        await expect(phone.getButton("Call 112 · Ambulance")).toBeVisible();
        await phone.tapButton("Close");
    };
    for (const tab of ["History", "Race", "Community", "Profile", "Home"] as const) {
        await phone.openTab(tab);
        await openAndCloseSheet();
    }
    await phone.startRecording();
    await openAndCloseSheet();
});

test("Settings edits the contacts and the override offline, and travel ends the override", async ({ phone, page }) => {
    const ana = await phone.signIn();
    await phone.openTab("Profile");
    await phone.setState({ isOnline: false });
    await phone.tapButton(/^Settings/);
    await phone.tapButton(/^Emergency contacts/);
    for (const [name, number] of [
        ["Mum", "0151 23456789"],
        ["Sam", "+44 7400 123456"],
    ] as const) {
        await phone.tapButton("Add contact");
        await phone.fillField("Name", name);
        await phone.fillField("Phone number", number);
        await phone.tapButton("Save");
    }
    await phone.tapButton("Edit Mum");
    await phone.fillField("Name", "Mama");
    await phone.tapButton("Close");
    await phone.tapButton("Keep editing");
    await phone.tapButton("Save");
    await expect(phone.getButton("Edit Mama")).toBeVisible();
    await phone.checkScreen("emergency-contacts");
    await phone.tapButton("Remove Sam");
    await phone.tapButton("Remove");
    await phone.tapButton("Back");

    await phone.tapButton(/^Emergency country/);
    await page.getByLabel("Search countries").fill("norway");
    await phone.tapButton(/^Norway/);
    await expect(phone.getButton("Detect automatically")).toBeVisible();
    await phone.checkScreen("settings-safety");

    await phone.launchApp({ isOnline: true });
    await expect
        .poll(() => ana.call("listContacts", {}))
        .toMatchObject({ contacts: [{ name: "Mama", phone: "+4915123456789" }] });
    await phone.tapButton("SOS");
    await expect(getSosSheet(phone)).toContainText(/Call 113.*Chosen in Settings/);
    await expect(phone.getButton("Call 112 · Last located in Germany")).toBeVisible();
    await phone.tapButton("Close");
    await phone.setState({ position: TOKYO });
    await phone.tapButton("SOS");
    await expect(phone.getButton("Call 119 · Ambulance")).toBeVisible();
});
